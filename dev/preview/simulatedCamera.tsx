import decodeQrCode from 'jsqr';
import type { ClipboardEvent } from 'react';
import { createPortal } from 'react-dom';

import { createFakeQrScanner, type FakeCamera } from '../fakes/qrScanner';

async function decodePicture(picture: Blob): Promise<string | undefined> {
  const bitmap = await createImageBitmap(picture);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.drawImage(bitmap, 0, 0);
  return decodeQrCode(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

function CodeForm({ camera }: { camera: FakeCamera }) {
  const scanText = (form: FormData) => camera.scan(String(form.get('code')).trim());

  async function scanPicture({ clipboardData, currentTarget }: ClipboardEvent<HTMLInputElement>) {
    const picture = clipboardData.files[0];
    if (!picture) return;
    const text = await decodePicture(picture);
    if (text) {
      camera.scan(text);
    } else {
      currentTarget.placeholder = 'That picture has no QR code';
    }
  }

  return createPortal(
    <form className="camera-form" action={scanText}>
      <input
        name="code"
        aria-label="QR code"
        placeholder="Paste a screenshot or a link"
        onPaste={scanPicture}
        required
      />
      <button>Scan</button>
    </form>,
    document.body
  );
}

/** Creates a scanner whose codes come from `camera.scan` or, if `showsForm`, from a text field. */
export function createSimulatedCamera(showsForm: boolean) {
  return createFakeQrScanner(camera => (
    <div className="camera-picture">{showsForm && <CodeForm camera={camera} />}</div>
  ));
}
