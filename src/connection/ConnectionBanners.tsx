import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/Banner';
import { useUnsentCount } from '../outbox/useOutbox';
import { useIsOffline } from '../realtime/useIsOffline';
import { useHasStorageFailure } from '../state/useStorageFailure';

/** The offline and storage-failure strips, placed below a screen's header. */
export function ConnectionBanners() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasStorageFailure = useHasStorageFailure();
  const unsentCount = useUnsentCount();
  const offlineMessage =
    unsentCount > 0 ? t('common.offlineWithUnsent', { count: unsentCount }) : t('common.offline');
  return (
    <>
      {isOffline && <Banner icon={WifiOff} message={offlineMessage} />}
      {hasStorageFailure && (
        <Banner icon={HardDrive} tone="danger" message={t('common.storageFailure')} />
      )}
    </>
  );
}
