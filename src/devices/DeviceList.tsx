import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useTranslation } from 'react-i18next';

import { useRevokeDevice } from '../account/useDevices';
import type { Device } from '../api/types';
import { Card } from '../components/Card';
import { IconCircle } from '../components/IconCircle';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { useToast } from '../components/Toast';
import { useConfirmDialog } from '../components/useConfirmDialog';
import { IdentitySummary, SUMMARY_AVATAR_SIZE } from '../users/IdentitySummary';
import { DeviceRow } from './DeviceRow';

interface DeviceListProps {
  devices: Device[];
}

export function DeviceList({ devices }: DeviceListProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const revocation = useRevokeDevice();
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();
  const otherDevices = devices.filter(device => !device.current);

  function confirmSignOut({ id, name }: Device) {
    requestConfirmation({
      title: t('devices.signOut.title', { name }),
      message: t('devices.signOut.message'),
      confirmLabel: t('devices.signOut.confirm'),
      destructive: true,
      async onConfirm() {
        await revocation.mutateAsync(id);
        showToast(t('devices.signOut.done', { name }));
      },
    });
  }

  function renderRow(device: Device) {
    return <DeviceRow key={device.id} device={device} onSignOut={confirmSignOut} />;
  }

  return (
    <>
      <Section title={t('devices.current')}>
        <Card divided>{devices.filter(device => device.current).map(renderRow)}</Card>
      </Section>
      <Section title={t('devices.others')}>
        {otherDevices.length === 0 ? (
          <Card>
            <IdentitySummary
              avatar={<IconCircle icon={MonitorSmartphone} size={SUMMARY_AVATAR_SIZE} />}
              name={t('devices.emptyTitle')}
              caption={t('devices.emptyMessage')}
            />
          </Card>
        ) : (
          <>
            <Card divided>{otherDevices.map(renderRow)}</Card>
            <Text variant="secondary" color="textMuted">
              {t('devices.hint')}
            </Text>
          </>
        )}
      </Section>
      {confirmationDialog}
    </>
  );
}
