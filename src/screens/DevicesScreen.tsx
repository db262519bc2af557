import { useTranslation } from 'react-i18next';

import { useDevices } from '../account/useDevices';
import { Button } from '../components/Button';
import { ErrorState } from '../components/ErrorState';
import { FormLayout } from '../components/FormLayout';
import { ListSkeleton } from '../components/ListSkeleton';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { DeviceList } from '../devices/DeviceList';
import type { RootScreenProps } from '../navigation/routes';
import { useScanAction } from '../scanner/useScanAction';
import { PERSON_AVATAR_SIZE } from '../users/PersonRow';

export function DevicesScreen({ navigation }: RootScreenProps<'Devices'>) {
  const { t } = useTranslation();
  const { data: devices, error, refetch } = useDevices();
  const linkAction = useScanAction('desktop');
  return (
    <Screen>
      <ScreenHeader title={t('devices.title')} onBack={navigation.goBack} />
      <ConnectionBanners />
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!error && !devices && <ListSkeleton avatarSize={PERSON_AVATAR_SIZE} />}
      {devices && (
        <FormLayout footer={linkAction && <Button {...linkAction} />}>
          <DeviceList devices={devices} />
        </FormLayout>
      )}
    </Screen>
  );
}
