import { act } from '@testing-library/react-native';

import { advanceTime, createDeferred } from '../../dev/testing/async';
import { createAttachment, createMessage, createRoom } from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import { startTestApp } from '../../dev/testing/startTestApp';
import { THUMBNAIL_CONCURRENCY } from './mediaCache';
import { useAttachmentFile } from './useAttachmentFile';

const DOWNLOAD_ROUTE = 'GET /attachments/{attachmentId}';
const SOURCE = { id: 'a1', variant: 'thumbnail' } as const;

jest.useFakeTimers();

test('two callers share one authorised download', async () => {
  const handleDownload = jest.fn(() => 'pixels');
  const { result } = await renderHookWithApp(
    () => [useAttachmentFile(SOURCE).uri, useAttachmentFile(SOURCE).uri],
    {
      routes: { [DOWNLOAD_ROUTE]: handleDownload },
    }
  );

  await flushUpdates();

  expect(result.current).toEqual([expect.any(String), result.current[0]]);
  expect(handleDownload.mock.calls).toMatchObject([[{ authorization: 'Bearer test-token' }]]);
});

test('a download that failed offline is repeated on reconnect', async () => {
  const { result, setOnline } = await renderHookWithApp(() => useAttachmentFile(SOURCE), {
    isOnline: false,
  });
  await flushUpdates();
  expect(result.current.error?.code).toBe('network_unavailable');

  await setOnline(true);
  await flushUpdates();

  expect(result.current).toMatchObject({ uri: expect.any(String), error: null });
});

test('a disabled source is downloaded only on request, with progress', async () => {
  const { result, backend } = await renderHookWithApp(
    () => useAttachmentFile({ id: 'a1' }, { enabled: false }),
    {
      routes: { [DOWNLOAD_ROUTE]: () => createDeferred().promise },
    }
  );
  await flushUpdates();
  expect(backend.getRequests(DOWNLOAD_ROUTE)).toEqual([]);

  act(() => void result.current.download().catch(() => undefined));
  await flushUpdates();

  expect(result.current).toMatchObject({ isDownloading: true, progress: 0.5 });
});

test('a file seen once opens offline after a restart', async () => {
  const app = await startTestApp();
  const loadFile = () =>
    app.services.session.getEngine().transfers.mediaCache.loadFile(SOURCE, () => true);
  const expectedFile = await loadFile();

  app.nativeModules.network.setOnline(false);
  await app.restart();

  expect(await loadFile()).toEqual(expectedFile);
});

test('concurrent thumbnail downloads are limited', async () => {
  const { services, backend } = await startTestApp({
    routes: { [DOWNLOAD_ROUTE]: () => createDeferred().promise },
  });
  const { mediaCache } = services.session.getEngine().transfers;

  void Promise.allSettled(
    [...'abcdefgh'].map(id => mediaCache.loadFile({ ...SOURCE, id }, () => true))
  );
  await advanceTime();

  expect(backend.getRequests(DOWNLOAD_ROUTE)).toHaveLength(THUMBNAIL_CONCURRENCY);
});

test('the photo of a message deleted for everyone leaves the disk', async () => {
  const { services, backend, nativeModules } = await startTestApp({
    rooms: [createRoom()],
    messages: { r1: [createMessage({ kind: 'media', attachments: [createAttachment()] })] },
  });
  await services.session.getEngine().transfers.mediaCache.loadFile(SOURCE, () => true);
  await advanceTime();

  backend.emit(
    backend.data.updateMessage(
      'r1',
      'r1-m1',
      { attachments: undefined, deletedForAll: true },
      'message:delete'
    )
  );
  await advanceTime();

  expect(await nativeModules.files.list('cache')).toEqual([]);
});

test('the photo of a deleted message that no list holds leaves the disk', async () => {
  const { services, backend, nativeModules } = await startTestApp({ rooms: [createRoom()] });
  await services.session.getEngine().transfers.mediaCache.loadFile(SOURCE, () => true);
  await advanceTime();

  backend.emit(
    backend.data.addRoomChange('r1', {
      type: 'message:delete',
      entityId: 'old-message',
      deletedAttachmentIds: [SOURCE.id],
    })
  );
  await advanceTime();

  expect(await nativeModules.files.list('cache')).toEqual([]);
});
