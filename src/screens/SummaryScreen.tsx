import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import type { RootScreenProps } from '../navigation/routes';
import { ContentFallback } from '../rooms/ContentFallback';
import { RoomToolFrame } from '../rooms/RoomToolFrame';
import { SummaryForm } from '../summary/SummaryForm';
import { useSummaryStatus } from '../work/useSummary';

export function SummaryScreen({ route }: RootScreenProps<'Summary'>) {
  const { roomId } = route.params;
  const { t } = useTranslation();
  const query = useSummaryStatus(roomId);
  const { data: status, error, refetch } = query;
  const retryAfterSeconds = status?.retryAfterSeconds;

  useEffect(() => {
    if (!retryAfterSeconds) return undefined;
    const quotaTimer = setTimeout(refetch, retryAfterSeconds * 1000);
    return () => clearTimeout(quotaTimer);
  }, [retryAfterSeconds, refetch]);

  function renderContent() {
    if (error?.code === 'network_unavailable') {
      return (
        <EmptyState
          icon={WifiOff}
          tone="neutral"
          title={t('summary.offline.title')}
          message={t('summary.offline.message')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      );
    }
    if (!status) return <ContentFallback query={query} />;
    if (!status.isConfigured) {
      return (
        <EmptyState
          icon={Sparkles}
          tone="neutral"
          title={t('summary.notConfigured.title')}
          message={t('summary.notConfigured.message')}
        />
      );
    }
    return <SummaryForm roomId={roomId} status={status} />;
  }

  return (
    <RoomToolFrame roomId={roomId} title={t('summary.title')}>
      {renderContent()}
    </RoomToolFrame>
  );
}
