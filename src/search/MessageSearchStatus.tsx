import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ApiError } from '../api/errors';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ListSkeleton } from '../components/ListSkeleton';
import { Text } from '../components/Text';
import { getErrorMessage } from '../i18n/errors';
import { RoomErrorState } from '../rooms/RoomErrorState';
import { spacing, useTheme } from '../theme';

interface SearchStatusProps {
  isLoading: boolean;
  error: ApiError | null;
  onRetry: () => void;
}

/** Fills the screen while a search has no rows. */
export function SearchPlaceholder({ isLoading, error, onRetry }: SearchStatusProps) {
  const { t } = useTranslation();
  if (error?.code === 'network_unavailable') {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('messageSearch.offlineTitle')}
        message={t('messageSearch.offlineMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  if (error) return <RoomErrorState error={error} onRetry={onRetry} />;
  if (isLoading) return <ListSkeleton />;
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('messageSearch.emptyTitle')}
      message={t('messageSearch.emptyMessage')}
    />
  );
}

/** Follows the rows, while messages are loading, have failed to load or do not match. */
export function SearchFooter({ isLoading, error, onRetry }: SearchStatusProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function getMessage() {
    if (!error) return t('messageSearch.noMessages');
    const isOffline = error.code === 'network_unavailable';
    return isOffline ? t('messageSearch.offlineMessage') : getErrorMessage(error, t);
  }

  return (
    <View style={styles.footer}>
      {isLoading && !error ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} />
      ) : (
        <Text variant="secondary" color="textMuted" align="center">
          {getMessage()}
        </Text>
      )}
      {error && <Button variant="text" label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
});
