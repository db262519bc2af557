import Ban from 'lucide-react-native/icons/ban';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createThemedStyles, radii, sizes, spacing } from '../theme';

interface CollapsedMessageProps {
  isImportant: boolean;
  children: ReactNode;
}

/** Hides a blocked user's message until it is pressed. Key it by the message, since rows recycle. */
export function CollapsedMessage({ isImportant, children }: CollapsedMessageProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = t(isImportant ? 'safety.collapsed.important' : 'safety.collapsed.message');
  const color = isImportant ? 'warning' : 'textMuted';

  if (isExpanded) {
    return (
      <>
        {children}
        <Button
          variant="link"
          label={t('safety.collapsed.hide')}
          onPress={() => setIsExpanded(false)}
        />
      </>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${t('safety.collapsed.show')}`}
      onPress={() => setIsExpanded(true)}
      style={({ pressed }) => [styles.placeholder, pressed && styles.pressed]}
    >
      <View>
        <Icon icon={isImportant ? Siren : Ban} color={color} size={sizes.smallIcon} />
      </View>
      <Text variant="secondary" color={color} style={styles.label}>
        {label}
      </Text>
      <Text variant="secondary" weight="semiBold" color="accent" style={styles.action}>
        {t('safety.collapsed.show')}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  pressed: { backgroundColor: colors.pressed },
  label: { flexShrink: 1 },
  action: { flexShrink: 0 },
}));
