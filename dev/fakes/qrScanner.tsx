import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';

import type { QrScanner, QrScannerProps } from '../../src/native/qrScanner';

export interface FakeCamera {
  /** Whether a scanner is mounted and active. */
  isScanning: boolean;
  isTorchOn: boolean;
  /** Makes each scanner that starts report an error. */
  isBroken: boolean;
  /** Passes `text` to the active scanner, if there is one. */
  scan(text: string): void;
}

/** Creates a scanner and the camera that controls it. `renderPicture` fills the scanner. */
export function createFakeQrScanner(renderPicture?: (camera: FakeCamera) => ReactNode) {
  let scanListener: ((text: string) => void) | undefined;
  const camera: FakeCamera = {
    isScanning: false,
    isTorchOn: false,
    isBroken: false,
    scan: text => scanListener?.(text),
  };

  function startScanning(listener: (text: string) => void, isTorchOn: boolean) {
    scanListener = listener;
    Object.assign(camera, { isScanning: true, isTorchOn });
    return () => {
      scanListener = undefined;
      Object.assign(camera, { isScanning: false, isTorchOn: false });
    };
  }

  function FakeQrScanner({ isActive, isTorchOn, onScan, onReady, onError }: QrScannerProps) {
    const reportScan = useEffectEvent(onScan);
    const reportStart = useEffectEvent(() =>
      camera.isBroken ? onError() : onReady({ hasTorch: true })
    );
    useEffect(() => reportStart(), []);
    useEffect(
      () => (isActive ? startScanning(text => reportScan(text), isTorchOn) : undefined),
      [isActive, isTorchOn]
    );
    return <View style={{ flex: 1 }}>{renderPicture?.(camera)}</View>;
  }

  return { camera, QrScanner: FakeQrScanner satisfies QrScanner };
}
