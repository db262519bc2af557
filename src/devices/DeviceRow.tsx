import LogOut from 'lucide-react-native/icons/log-out';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import type { Device } from '../api/types';
import { IconButton } from '../components/IconButton';
import { IconCircle } from '../components/IconCircle';
import { ListRow } from '../components/ListRow';
import { useToday } from '../components/useToday';
import { formatDayLabel, formatTime } from '../i18n/dateFormats';
import { PERSON_AVATAR_SIZE } from '../users/PersonRow';

const PHONE_PLATFORMS = ['android', 'ios'];

interface DeviceRowProps {
  device: Device;
  onSignOut: (device: Device) => void;
}

export function DeviceRow({ device, onSignOut }: DeviceRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const lastActiveAt = new Date(device.lastActiveAt);
  const lastActive = t('devices.lastActive', {
    day: formatDayLabel(lastActiveAt, today, t),
    time: formatTime(lastActiveAt),
  });
  return (
    <ListRow
      title={device.name}
      subtitle={device.current ? t('devices.activeNow') : lastActive}
      leading={
        <IconCircle
          icon={PHONE_PLATFORMS.includes(device.platform) ? Smartphone : Monitor}
          size={PERSON_AVATAR_SIZE}
          tone={device.current ? 'success' : 'accent'}
        />
      }
      trailing={
        !device.current && (
          <IconButton
            icon={LogOut}
            color="danger"
            label={t('devices.signOut.action', { name: device.name })}
            onPress={() => onSignOut(device)}
          />
        )
      }
    />
  );
}
