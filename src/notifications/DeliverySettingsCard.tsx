import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { useNotificationPermission } from '../push/useNotificationPermission';
import { useBatteryExemption } from './useBatteryExemption';

export function DeliverySettingsCard() {
  const { t } = useTranslation();
  const { status, openSettings } = useNotificationPermission();
  const exemption = useBatteryExemption();
  if (status === 'unavailable') return null;
  return (
    <Card divided>
      <ListRow
        chevron
        icon={Bell}
        title={t('notifications.title')}
        value={status && t(status === 'granted' ? 'notifications.on' : 'notifications.off')}
        onPress={openSettings}
      />
      {exemption.isMissing && (
        <ListRow
          chevron
          icon={BatteryWarning}
          title={t('notifications.batteryTitle')}
          subtitle={t('notifications.batteryHint')}
          onPress={exemption.request}
        />
      )}
    </Card>
  );
}
