import { advanceTime, createDeferred } from '../../dev/testing/async';
import { createMember, createMessage, createProfile, createRoom } from '../../dev/testing/fixtures';
import { startTestApp } from '../../dev/testing/startTestApp';
import { createChecklistItem, createTask } from '../../dev/testing/workFixtures';
import type { PickedFile } from '../native/mediaPicker';
import {
  createApprovalEntry,
  createHandoverEntry,
  createStepEntry,
  createTickEntry,
  type WorkEntry,
} from './workEntries';

const TICK_ROUTE = 'PUT /checklist-items/{itemId}/tick';
const item = createChecklistItem();
const tickFields = { roomId: 'r1', itemId: item.id, title: item.text, runId: 'run-1', done: true };

jest.useFakeTimers();

async function startOfflineApp() {
  const app = await startTestApp({
    rooms: [createRoom()],
    members: { r1: [createMember()] },
    checklists: { r1: [item] },
    tasks: [createTask()],
    blocked: [createProfile()],
  });
  await advanceTime(1000);
  app.nativeModules.network.setOnline(false);
  const photo: PickedFile = {
    ...app.nativeModules.files.createSource('slab.jpg', 'image/jpeg', 'pixels'),
    kind: 'image',
  };

  return {
    app,
    photo,
    queueEntry: (entry: WorkEntry, files?: PickedFile[]) =>
      app.services.session.getEngine().transfers.queueEntry(entry, files),
    async restartOnline() {
      await app.restart();
      app.nativeModules.network.setOnline(true);
      await advanceTime(1000);
    },
  };
}

test('tasks, blocks and the checklist of an unopened room outlast an offline restart', async () => {
  const { app } = await startOfflineApp();

  await app.restart();

  const { cache } = app.services;
  expect(cache.getOverview()).toMatchObject({ tasks: [{ type: 'handover' }], blockedIds: ['u2'] });
  expect(cache.getCollection('r1', 'checklist')?.items).toEqual([item]);
});

test('the members of an unopened room outlast an offline restart', async () => {
  const { app } = await startOfflineApp();

  await app.restart();

  expect(app.services.cache.getCollection('r1', 'members')?.members).toEqual([createMember()]);
});

const step = createStepEntry({ roomId: 'r1', messageId: 'm1', title: 'Pump', action: 'complete' });
const tick = createTickEntry(tickFields);
const handover = createHandoverEntry('r1', 'me', { title: 'Pump', details: '', assigneeId: 'u2' });
const approval = createApprovalEntry('r1', {
  subject: 'Overtime',
  description: '',
  approverIds: ['u2'],
});
const attachmentIds = [expect.any(String)];

test.each([
  {
    route: 'POST /rooms/r1/handovers',
    entry: handover,
    expected: { clientMessageId: handover.id, title: 'Pump', attachmentIds },
  },
  {
    route: 'POST /rooms/r1/approvals',
    entry: approval,
    expected: { clientMessageId: approval.id, approverIds: ['u2'], attachmentIds },
  },
  {
    route: 'POST /handovers/m1/steps',
    entry: step,
    expected: { clientStepId: step.id, tappedAt: step.tappedAt, attachmentIds },
  },
  {
    route: TICK_ROUTE,
    entry: tick,
    expected: {
      clientTickId: tick.id,
      runId: 'run-1',
      tappedAt: tick.tappedAt,
      photoId: expect.any(String),
    },
  },
])('$route is sent with its photo after a restart', async ({ route, entry, expected }) => {
  const { app, photo, queueEntry, restartOnline } = await startOfflineApp();
  app.backend.setRoute(route, () => createMessage());
  await queueEntry(entry, [photo]);

  await restartOnline();

  expect(app.backend.getRequests(route)).toMatchObject([{ body: expected }]);
  expect(app.services.store.getState().outbox).toEqual([]);
});

test('an untick does not overtake the tick whose photo is uploading', async () => {
  const { app, photo, queueEntry, restartOnline } = await startOfflineApp();
  const upload = createDeferred();
  app.backend.setRoute('POST /attachments', request =>
    upload.promise.then(() => app.backend.defaultRoutes['POST /attachments'](request))
  );
  app.backend.setRoute(TICK_ROUTE, () => item);
  await queueEntry(tick, [photo]);
  await queueEntry(createTickEntry({ ...tickFields, done: false }));
  await restartOnline();

  upload.resolve();
  await advanceTime(1000);

  expect(app.backend.getRequests(TICK_ROUTE).map(({ body }) => body.done)).toEqual([true, false]);
});

test('a reconnect fetches no checklist for rooms that became recent', async () => {
  const rooms = Array.from({ length: 50 }, (_, index) => createRoom({ id: `r${index}` }));
  const { backend, nativeModules } = await startTestApp({ rooms });
  await advanceTime();
  nativeModules.network.setOnline(false);
  for (const roomId of ['r47', 'r48', 'r49']) {
    backend.data.addMessage(roomId, { createdAt: '2030-01-01T00:00:00Z' });
  }
  const requestCount = backend.getRequestCount();

  nativeModules.network.setOnline(true);
  await advanceTime();

  expect(backend.getRequestCount() - requestCount).toBe(4);
});
