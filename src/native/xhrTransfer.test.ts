import { STALL_TIMEOUT_MS, uploadWithXhr } from './xhrTransfer';

class StubXhr {
  static latest: StubXhr;
  upload = { onprogress: (progress: { loaded: number; total: number }): unknown => progress };
  body?: FormData;
  status = 0;
  responseText = '';
  open = jest.fn();
  setRequestHeader = jest.fn();
  onload = jest.fn();
  onerror = jest.fn();
  onabort = jest.fn();
  abort = jest.fn(() => this.onabort());

  constructor() {
    StubXhr.latest = this;
  }

  send(body: FormData) {
    this.body = body;
  }
}

function startUpload(options: { signal?: AbortSignal; onProgress?: () => void } = {}) {
  const fields = { name: 'แบบ.pdf', sha256: 'digest' };
  const result = uploadWithXhr(
    { url: 'http://server.test/attachments', headers: {}, path: 'staging/a', fields, ...options },
    { uri: 'file:///a', name: 'file', type: 'application/octet-stream' }
  );
  return { result, xhr: StubXhr.latest };
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, { XMLHttpRequest: StubXhr });
});

afterEach(() => jest.useRealTimers());

test('sends the parts in the order sha256, name, file', () => {
  const append = jest.spyOn(FormData.prototype, 'append');

  startUpload();

  expect(append.mock.calls.map(([name]) => name)).toEqual(['sha256', 'name', 'file']);
});

test('resolves the status and body of a refusal', async () => {
  const { result, xhr } = startUpload();

  Object.assign(xhr, { status: 413, responseText: 'refusal' }).onload();

  await expect(result).resolves.toEqual({ status: 413, body: 'refusal' });
});

test('reports progress as a fraction', () => {
  const onProgress = jest.fn();

  startUpload({ onProgress }).xhr.upload.onprogress({ loaded: 1, total: 4 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('rejects a lost connection as a network error', async () => {
  const { result, xhr } = startUpload();

  xhr.onerror();

  await expect(result).rejects.toMatchObject({ code: 'network' });
});

test('rejects an aborted upload as cancelled', async () => {
  const controller = new AbortController();
  const { result } = startUpload({ signal: controller.signal });

  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});

test('rejects a stalled upload as a network error', async () => {
  const { result } = startUpload();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ code: 'network' });
});

test('continues a slow upload while it progresses', () => {
  const { xhr } = startUpload();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
  xhr.upload.onprogress({ loaded: 1, total: 4 });
  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);

  expect(xhr.abort).not.toHaveBeenCalled();
});
