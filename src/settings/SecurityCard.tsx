import { useIsFocused, useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { DeviceCount } from '../devices/DeviceCount';
import { useScanAction } from '../scanner/useScanAction';

export function SecurityCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const linkAction = useScanAction('desktop');
  return (
    <Card divided>
      <ListRow
        chevron
        icon={Smartphone}
        title={t('devices.title')}
        trailing={isFocused && <DeviceCount />}
        onPress={() => navigation.navigate('Devices')}
      />
      {linkAction && (
        <ListRow
          chevron
          icon={linkAction.icon}
          title={linkAction.label}
          onPress={linkAction.onPress}
        />
      )}
      <ListRow
        chevron
        icon={Ban}
        title={t('safety.blockedUsers.title')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
    </Card>
  );
}
