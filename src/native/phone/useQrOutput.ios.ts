import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

/** A new array on each render would reconfigure the camera session. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Returns the camera output that reads QR codes on iOS, through the system's own detector. */
export function useQrOutput(onScan: (text: string | undefined) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects => onScan(objects.find(isScannedCode)?.value),
  });
}
