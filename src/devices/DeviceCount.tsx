import { useDevices } from '../account/useDevices';
import { Text } from '../components/Text';

/** Polls the device list for as long as it is mounted. */
export function DeviceCount() {
  return (
    <Text variant="secondary" color="textMuted">
      {useDevices().data?.length}
    </Text>
  );
}
