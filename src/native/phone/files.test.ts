import * as fs from '@dr.pogodin/react-native-fs';

import { externalApps, sanitizeFileName } from './externalApps';
import { files, removeExportedFiles } from './files';

const mockPaths = new Set<string>();
const mockViewDocument = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  TemporaryDirectoryPath: '/tmp',
  exists: async (path: string) => mockPaths.has(path),
  unlink: async (path: string) => mockPaths.delete(path),
  mkdir: async () => undefined,
  copyFile: jest.fn(async (_source, target) => mockPaths.add(target)),
  moveFile: async (source: string, target: string) =>
    mockPaths.delete(source) && mockPaths.add(target),
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({
  viewDocument: (options: object) => mockViewDocument(options),
}));
jest.mock('react-native-share', () => ({}));

const JOB_ID = 7;

/** Starts a download whose native job creates its file and then settles as `promise` does. */
function startDownload(promise: Promise<object>, signal?: AbortSignal) {
  jest.mocked(fs.downloadFile).mockImplementation(({ toFile }) => {
    mockPaths.add(toFile);
    return { jobId: JOB_ID, promise: promise as Promise<fs.DownloadResultT> };
  });
  return files.download({ url: 'http://server.test/a', headers: {}, path: 'cache/a', signal });
}

beforeEach(() => mockPaths.clear());

describe('stage', () => {
  test.each([
    ['file:///tmp/site%20plan.pdf', '/tmp/site plan.pdf'],
    ['content://documents/primary%3Aplan.pdf', 'content://documents/primary%3Aplan.pdf'],
  ])('reads %s from %s', async (uri, expectedSource) => {
    await files.stage(uri, 'staging/a');

    expect(fs.copyFile).toHaveBeenLastCalledWith(expectedSource, '/documents/staging/a');
  });

  test.each([
    { code: 'RNFS', message: 'write failed: ENOSPC (No space left on device)' },
    { code: 'NSCocoaErrorDomain:640', message: 'มีพื้นที่ไม่เพียงพอ' },
  ])('reports $code as full storage and leaves no partial file', async error => {
    jest.mocked(fs.copyFile).mockImplementationOnce(async (_source, target) => {
      mockPaths.add(target);
      throw error;
    });

    await expect(files.stage('file:///a', 'staging/a')).rejects.toMatchObject({
      code: 'storage_full',
    });
    expect([...mockPaths]).toEqual([]);
  });
});

describe('download', () => {
  test('stores a complete response', async () => {
    await startDownload(Promise.resolve({ statusCode: 200 }));

    expect([...mockPaths]).toEqual(['/caches/media/a']);
  });

  test('resolves the status of a refusal and stores nothing', async () => {
    const response = await startDownload(Promise.resolve({ statusCode: 404 }));

    expect(response.status).toBe(404);
    expect([...mockPaths]).toEqual([]);
  });

  test('leaves no partial file after a lost connection', async () => {
    const result = startDownload(Promise.reject(new Error('unexpected end of stream')));

    await expect(result).rejects.toMatchObject({ code: 'network' });
    expect([...mockPaths]).toEqual([]);
  });

  test('rejects an interruption that iOS reports as resumable', async () => {
    const result = startDownload(new Promise(() => undefined));

    jest.mocked(fs.downloadFile).mock.lastCall![0].resumable!({ jobId: JOB_ID });

    await expect(result).rejects.toMatchObject({ code: 'network' });
  });

  test('cancels without waiting for the native job', async () => {
    const controller = new AbortController();
    const result = startDownload(new Promise(() => undefined), controller.signal);

    controller.abort();

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(fs.stopDownload).toHaveBeenCalledWith(JOB_ID);
  });
});

test('rejects the URI of a missing file', async () => {
  await expect(files.getUri('cache/a')).rejects.toMatchObject({ code: 'not_found' });
});

test('opens a document under its display name', async () => {
  mockPaths.add('/caches/media/a');

  await externalApps.openFile({ path: 'cache/a', name: 'site plan.pdf', mime: 'application/pdf' });

  expect(mockViewDocument.mock.lastCall[0].uri).toBe('file:///tmp/exports/cache/a/site%20plan.pdf');
});

test.each([
  ['แบบชั้น 2.pdf', 'แบบชั้น 2.pdf'],
  ['../../token', '_._.._token'],
  ['..', '_.'],
  ['', '_'],
  [`${'ก'.repeat(200)}.pdf`, `${'ก'.repeat(56)}.pdf`],
])('sanitizes file name %#', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

test('removing a file also removes its exported copy', async () => {
  mockPaths.add('/caches/media/a').add('/tmp/exports/cache/a');

  await files.remove('cache/a');

  expect([...mockPaths]).toEqual([]);
});

test('removing the exported copies keeps their sources', async () => {
  mockPaths.add('/caches/media/a').add('/tmp/exports');

  await removeExportedFiles();

  expect([...mockPaths]).toEqual(['/caches/media/a']);
});
