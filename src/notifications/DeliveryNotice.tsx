import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { useNotificationPermission } from '../push/useNotificationPermission';
import { NoticeCard } from './NoticeCard';
import { useBatteryExemption } from './useBatteryExemption';

/** Explains the first phone setting that keeps notifications from arriving. */
export function DeliveryNotice() {
  const { t } = useTranslation();
  const { status, openSettings } = useNotificationPermission();
  const exemption = useBatteryExemption();

  if (status === 'denied' || status === 'blocked') {
    return (
      <NoticeCard
        icon={BellOff}
        title={t('notifications.offTitle')}
        message={t('notifications.offMessage')}
      >
        <Button variant="text" label={t('notifications.settings')} onPress={openSettings} />
      </NoticeCard>
    );
  }
  if (status !== 'granted' || !exemption.isOffered) return null;
  return (
    <NoticeCard
      icon={BatteryWarning}
      title={t('notifications.batteryTitle')}
      message={t('notifications.batteryMessage')}
    >
      <Button variant="text" label={t('notifications.notNow')} onPress={exemption.dismissOffer} />
      <Button variant="text" label={t('notifications.allow')} onPress={exemption.request} />
    </NoticeCard>
  );
}
