import type { ComponentType } from 'react';

export interface QrScannerProps {
  /** False releases the camera and stops `onScan`. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Receives the text of a visible QR code, repeatedly for as long as it stays in view. */
  onScan: (text: string) => void;
  /** Called when the camera has started. */
  onReady: (camera: { hasTorch: boolean }) => void;
  /** Called when the device has no rear camera or the camera fails. A remount tries again. */
  onError: () => void;
}

/** Fills its parent with the rear camera's picture. Mount it once `camera` is granted. */
export type QrScanner = ComponentType<QrScannerProps>;
