import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import type { Tone } from './tones';
import { useIsShortScreen } from './useIsShortScreen';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  secondaryAction?: { label: string; icon?: LucideIcon; onPress: () => void };
}

/** Fills the remaining space of a screen. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps) {
  const isShortScreen = useIsShortScreen();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <IconCircle icon={icon} size={isShortScreen ? 72 : 120} tone={tone} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && (
        <Button
          variant="secondary"
          {...secondaryAction}
          style={[styles.action, styles.secondaryAction]}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  title: { marginTop: spacing.lg },
  message: { maxWidth: 268 },
  action: { width: '100%', maxWidth: 300, marginTop: spacing.lg },
  secondaryAction: { marginTop: spacing.xs },
});
