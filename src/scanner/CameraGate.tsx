import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { useNativeModules } from '../native/NativeModulesContext';
import { spacing } from '../theme';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

interface CameraGateProps {
  onScan: (text: string) => void;
  /** Shown below the viewfinder. */
  children: ReactNode;
}

/** Shows the viewfinder, or why the camera cannot be used and how to fix that. */
export function CameraGate({ onScan, children }: CameraGateProps) {
  const { t } = useTranslation();
  const { QrScanner } = useNativeModules();
  const { status, requestPermission, openSettings } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);

  function retryCamera() {
    setHasFailed(false);
    requestPermission();
  }

  if (!status) return null;
  if (!QrScanner || hasFailed || status === 'unavailable') {
    return (
      <EmptyState
        icon={CameraOff}
        tone="danger"
        title={t('invites.scanner.failedTitle')}
        message={t('invites.scanner.failedMessage')}
        action={{ label: t('common.retry'), onPress: retryCamera }}
      />
    );
  }
  if (status !== 'granted') {
    return (
      <EmptyState
        icon={Camera}
        tone="warning"
        title={t('invites.scanner.permissionTitle')}
        message={t('invites.scanner.permissionMessage')}
        action={
          status === 'blocked'
            ? { label: t('invites.scanner.openSettings'), onPress: openSettings }
            : { label: t('invites.scanner.allow'), onPress: requestPermission }
        }
      />
    );
  }
  return (
    <View style={styles.content}>
      <Viewfinder Scanner={QrScanner} onScan={onScan} onError={() => setHasFailed(true)} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.lg, padding: spacing.lg },
});
