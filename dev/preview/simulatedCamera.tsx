import { createPortal } from 'react-dom';

import { createFakeQrScanner, type FakeCamera } from '../fakes/qrScanner';

function CodeForm({ camera }: { camera: FakeCamera }) {
  const scanCode = (form: FormData) => camera.scan(String(form.get('code')).trim());
  return createPortal(
    <form className="camera-form" action={scanCode}>
      <input name="code" aria-label="Text of a QR code" placeholder="nangan://…" required />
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
