import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

/** A new array on each render would reconfigure the camera session. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Returns the camera output that reads QR codes on Android, through ML Kit. */
export function useQrOutput(onScan: (text: string | undefined) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => onScan(barcodes[0]?.rawValue),
    onError: error => console.warn('a camera frame was not scanned', error),
  });
}
