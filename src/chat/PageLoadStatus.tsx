import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { sizes, spacing, useTheme } from '../theme';

interface PageLoadStatusProps {
  direction: 'older' | 'newer';
  hasMore: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}

/** The space beyond the loaded messages. Its height is constant, so that rows do not shift. */
export const PageLoadStatus = memo(function PageLoadStatus({
  direction,
  hasMore,
  hasFailed,
  onRetry,
}: PageLoadStatusProps) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const loadingLabel = t(
    direction === 'older' ? 'chat.room.loadingOlder' : 'chat.room.loadingNewer'
  );
  return (
    <View style={styles.status}>
      {hasMore && hasFailed && (
        <>
          <Text role="alert" variant="secondary" color="textMuted" style={styles.message}>
            {t(`chat.room.${direction}Failed`)}
          </Text>
          <Button variant="text" label={t('common.retry')} onPress={onRetry} />
        </>
      )}
      {hasMore && !hasFailed && (
        <ActivityIndicator aria-label={loadingLabel} color={colors.textMuted} />
      )}
    </View>
  );
});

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
