import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { sizes, spacing, useTheme } from '../theme';

interface OlderMessagesStatusProps {
  hasOlder: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}

/** The space above the oldest loaded message. Its height is constant, so that rows do not shift. */
export function OlderMessagesStatus({ hasOlder, hasFailed, onRetry }: OlderMessagesStatusProps) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={styles.status}>
      {hasOlder && hasFailed && (
        <>
          <Text role="alert" variant="secondary" color="textMuted" style={styles.message}>
            {t('chat.room.olderFailed')}
          </Text>
          <Button variant="text" label={t('common.retry')} onPress={onRetry} />
        </>
      )}
      {hasOlder && !hasFailed && (
        <ActivityIndicator aria-label={t('chat.room.loadingOlder')} color={colors.textMuted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  message: { flexShrink: 1 },
});
