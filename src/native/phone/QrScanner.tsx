import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type { QrScannerProps } from '../qrScanner';

/** A new array on each render would reconfigure the camera session. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function QrScanner({ isActive, isTorchOn, onScan, onReady, onError }: QrScannerProps) {
  const cameraRef = useRef<CameraRef>(null);
  // Setting the torch mode fails on a camera that is stopped or has no torch.
  const [isTorchAvailable, setIsTorchAvailable] = useState(false);
  const torchMode = isTorchOn ? 'on' : 'off';

  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const text = barcodes[0]?.rawValue;
      if (isActive && text) {
        onScan(text);
      }
    },
    onError: error => console.warn('a camera frame was not scanned', error),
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
