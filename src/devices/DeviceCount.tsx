import { Text } from '../components/Text';
import { useDevices } from '../session/useDevices';

/** Polls the device list for as long as it is mounted. */
export function DeviceCount() {
  return (
    <Text variant="secondary" color="textMuted">
      {useDevices().data?.length}
    </Text>
  );
}
