import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../api/errors';
import { getErrorMessage } from '../i18n/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOffline = getErrorCode(error) === 'network_unavailable';
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CloudAlert}
      tone={isOffline ? 'warning' : 'danger'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error, t)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
