import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef } from 'react-native-vision-camera';

import type { QrScannerProps } from '../qrScanner';
import { useQrOutput } from './useQrOutput';

export function QrScanner({ isActive, isTorchOn, onScan, onReady, onError }: QrScannerProps) {
  const cameraRef = useRef<CameraRef>(null);
  // Setting the torch mode fails on a camera that is stopped or has no torch.
  const [isTorchAvailable, setIsTorchAvailable] = useState(false);
  const torchMode = isTorchOn ? 'on' : 'off';

  const scannerOutput = useQrOutput(text => {
    if (isActive && text) {
      onScan(text);
    }
  });

  function handleStarted() {
    const hasTorch = cameraRef.current?.controller?.device.hasTorch ?? false;
    setIsTorchAvailable(hasTorch);
    onReady({ hasTorch });
  }

  function handleError(error: Error) {
    console.warn('the camera failed', error);
    onError();
  }

  return (
    <Camera
      ref={cameraRef}
      device="back"
      isActive={isActive}
      outputs={[scannerOutput]}
      torchMode={isActive && isTorchAvailable ? torchMode : undefined}
      onStarted={handleStarted}
      onStopped={() => setIsTorchAvailable(false)}
      onError={handleError}
      enableNativeTapToFocusGesture
      style={styles.camera}
    />
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
});
