import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/Banner';
import { useWaitingCount } from '../outbox/useOutbox';
import { useIsOffline } from '../realtime/useIsOffline';
import { useHasStorageFailure } from '../state/useStorageFailure';

export interface ConnectionBannersProps {
  /** Replaces the offline text that counts the outbox's entries as messages. */
  describeUnsent?: (count: number) => string;
}

/** The offline and storage-failure strips, placed below a screen's header. */
export function ConnectionBanners({ describeUnsent }: ConnectionBannersProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasStorageFailure = useHasStorageFailure();
  const unsentCount = useWaitingCount();
  const unsentMessage =
    describeUnsent?.(unsentCount) ?? t('common.offlineWithUnsent', { count: unsentCount });
  const offlineMessage = unsentCount > 0 ? unsentMessage : t('common.offline');
  return (
    <>
      {isOffline && <Banner icon={WifiOff} message={offlineMessage} />}
      {hasStorageFailure && (
        <Banner icon={HardDrive} tone="danger" message={t('common.storageFailure')} />
      )}
    </>
  );
}
