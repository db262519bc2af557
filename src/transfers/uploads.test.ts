import { advanceTime, createDeferred } from '../../dev/testing/async';
import { createApiError, createRoom } from '../../dev/testing/fixtures';
import { startTestApp } from '../../dev/testing/startTestApp';
import type { StubRequest } from '../../dev/testing/stubRouter';
import { LIMITS } from '../api/limits';
import type { PickedFile } from '../native/mediaPicker';
import { entryRemoved, queueMessage } from '../outbox/outboxSlice';
import { PUBLISH_DELAY_MS } from './shareContext';
import { STALL_TIMEOUT_MS } from './transferClient';

const UPLOAD_ROUTE = 'POST /attachments';
const SEND_ROUTE = 'POST /rooms/{roomId}/messages';

jest.useFakeTimers();

async function startApp() {
  const app = await startTestApp({
    rooms: [createRoom({ id: 'r1' }), createRoom({ id: 'r2', name: 'Yard' })],
  });
  const { backend, nativeModules } = app;
  const handleUpload = jest.fn(async (request: StubRequest): Promise<unknown> =>
    backend.defaultRoutes[UPLOAD_ROUTE](request)
  );
  backend.setRoute(UPLOAD_ROUTE, request =>
    request.body.file ? handleUpload(request) : backend.defaultRoutes[UPLOAD_ROUTE](request)
  );
  const photo: PickedFile = {
    ...nativeModules.files.createSource('slab.jpg', 'image/jpeg', 'pixels'),
    kind: 'image',
  };
  await advanceTime();

  async function sendFiles(roomIds = ['r1'], files = [photo]) {
    const destinations = roomIds.map(roomId => ({ roomId, clientMessageId: `photo-${roomId}` }));
    await app.services.session
      .getEngine()
      .transfers.queueFiles({ destinations, files, text: 'caption' });
    await advanceTime();
  }

  return {
    app,
    photo,
    handleUpload,
    sendFiles,
    getStoredTexts: (roomId = 'r1') => backend.data.getMessages(roomId).map(({ text }) => text),
    listStagedFiles: () => nativeModules.files.list('staging'),
  };
}

test('text sent during an upload arrives first', async () => {
  const { app, handleUpload, sendFiles, getStoredTexts } = await startApp();
  const response = createDeferred<unknown>();
  handleUpload.mockReturnValueOnce(response.promise);
  await sendFiles();

  app.services.store.dispatch(queueMessage('r1', 'text'));
  await advanceTime();
  response.resolve({ id: 'a1' });
  await advanceTime();

  expect(getStoredTexts()).toEqual(['text', 'caption']);
});

test('one file sent to two rooms is uploaded once', async () => {
  const { handleUpload, sendFiles, getStoredTexts } = await startApp();

  await sendFiles(['r1', 'r2']);

  expect([getStoredTexts('r1'), getStoredTexts('r2')]).toEqual([['caption'], ['caption']]);
  expect(handleUpload).toHaveBeenCalledTimes(1);
});

test('a video is sent with its poster', async () => {
  const { app, photo, sendFiles } = await startApp();
  const video = app.nativeModules.files.createSource('pour.mp4', 'video/mp4', 'frames');

  await sendFiles(['r1'], [{ ...video, kind: 'video', posterUri: photo.uri }]);

  expect(app.backend.getRequests(SEND_ROUTE)[0]?.body.attachmentOptions).toEqual([
    { name: 'pour.mp4', posterId: expect.any(String), asFile: false },
  ]);
});

test('a sent photo leaves the staging area for the media cache', async () => {
  const { app, sendFiles, listStagedFiles } = await startApp();

  await sendFiles();

  const id = app.backend.data.getMessages('r1')[0]?.attachments?.[0]?.id ?? '';
  const { mediaCache } = app.services.session.getEngine().transfers;
  expect(await listStagedFiles()).toEqual([]);
  expect(await mediaCache.findFile({ id, variant: 'thumbnail' })).toBeDefined();
});

test('a photo queued offline is sent after a restart', async () => {
  const { app, sendFiles, getStoredTexts } = await startApp();
  app.nativeModules.network.setOnline(false);
  await sendFiles();

  await app.restart();
  await advanceTime();
  app.nativeModules.network.setOnline(true);
  await advanceTime();

  expect(getStoredTexts()).toEqual(['caption']);
});

test('a cancelled upload sends nothing and leaves no staged file', async () => {
  const { app, handleUpload, sendFiles, getStoredTexts, listStagedFiles } = await startApp();
  const response = createDeferred<unknown>();
  handleUpload.mockReturnValueOnce(response.promise);
  await sendFiles();

  app.services.store.dispatch(entryRemoved('photo-r1'));
  response.resolve({ id: 'a1' });
  await advanceTime();

  expect(getStoredTexts()).toEqual([]);
  expect(await listStagedFiles()).toEqual([]);
});

test('cancelling in one room leaves the same file to the other room', async () => {
  const { app, handleUpload, sendFiles, getStoredTexts } = await startApp();
  handleUpload.mockReturnValueOnce(createDeferred().promise);
  await sendFiles(['r1', 'r2']);

  app.services.store.dispatch(entryRemoved('photo-r1'));
  await advanceTime();

  expect([getStoredTexts('r1'), getStoredTexts('r2')]).toEqual([[], ['caption']]);
});

test('a stalled upload is repeated', async () => {
  const { handleUpload, sendFiles, getStoredTexts } = await startApp();
  handleUpload.mockReturnValueOnce(createDeferred().promise);
  await sendFiles();

  await advanceTime(STALL_TIMEOUT_MS + 1000);

  expect(getStoredTexts()).toEqual(['caption']);
});

test('an expired attachment is uploaded again', async () => {
  const { app, handleUpload, sendFiles, getStoredTexts } = await startApp();
  const handleSend = jest.fn(async (request: StubRequest) =>
    app.backend.defaultRoutes[SEND_ROUTE](request)
  );
  app.backend.setRoute(
    SEND_ROUTE,
    handleSend.mockRejectedValueOnce(createApiError('attachment_expired'))
  );

  await sendFiles();

  expect(handleUpload).toHaveBeenCalledTimes(2);
  expect(getStoredTexts()).toEqual(['caption']);
});

test('a full server refuses the entry and keeps its file for a retry', async () => {
  const { app, handleUpload, sendFiles, listStagedFiles } = await startApp();
  handleUpload.mockRejectedValueOnce(createApiError('storage_full'));

  await sendFiles();

  expect(app.services.store.getState().outbox).toMatchObject([{ errorCode: 'storage_full' }]);
  expect(await listStagedFiles()).toHaveLength(1);
});

test.each([
  ['file_too_large', { bytes: LIMITS.fileMaxBytes + 1 }],
  ['file_empty', { bytes: 0 }],
  ['video_too_long', { durationSec: LIMITS.videoMaxSeconds + 1 }],
])('%s is raised before any request', async (code, overrides) => {
  const { app, photo, sendFiles } = await startApp();

  await expect(sendFiles(['r1'], [{ ...photo, ...overrides }])).rejects.toMatchObject({ code });

  expect(app.backend.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('a failure to stage one file leaves no copy of the others', async () => {
  const { photo, sendFiles, listStagedFiles } = await startApp();

  const result = sendFiles(['r1'], [photo, { ...photo, uri: 'file:///revoked' }]);

  await expect(result).rejects.toMatchObject({ code: 'device_storage_failed' });
  await advanceTime();
  expect(await listStagedFiles()).toEqual([]);
});

test('signing out removes staged and cached files', async () => {
  const { app, sendFiles, listStagedFiles } = await startApp();
  await sendFiles(['r1']);
  app.nativeModules.network.setOnline(false);
  await sendFiles(['r2']);

  await app.services.session.signOut();

  expect([await listStagedFiles(), await app.nativeModules.files.list('cache')]).toEqual([[], []]);
});

test('a share with destinations is sent under its own message id and acknowledged', async () => {
  const { app, photo } = await startApp();
  const { shareTarget } = app.nativeModules;

  shareTarget.receive({
    files: [
      {
        uri: photo.uri,
        name: photo.name,
        kind: 'image',
        mimeType: photo.mime,
        sizeBytes: photo.bytes,
      },
    ],
    destinations: [{ roomId: 'r2', clientMessageId: 'from-extension' }],
  });
  await advanceTime();

  expect(app.backend.data.getMessages('r2')).toMatchObject([
    { clientMessageId: 'from-extension', kind: 'media' },
  ]);
  expect(await shareTarget.getPendingShares()).toEqual([]);
});

test('dismissing a share offers the next one', async () => {
  const { app } = await startApp();
  const { id } = app.nativeModules.shareTarget.receive({ text: 'first' });
  app.nativeModules.shareTarget.receive({ text: 'second' });
  await advanceTime();

  app.services.session.getEngine().shareReceiver.dismissShare(id);
  await advanceTime();

  expect(app.services.store.getState().transfers.incomingShare?.text).toBe('second');
});

test('the chat list is published for the share extension', async () => {
  const { app } = await startApp();

  await advanceTime(PUBLISH_DELAY_MS);

  expect(app.nativeModules.shareTarget.context?.chats.map(({ title }) => title)).toEqual([
    'Tower B',
    'Yard',
  ]);
});
