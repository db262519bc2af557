import { advanceTime } from '../../dev/testing/async';
import { createMessages, createNotification, createRoom } from '../../dev/testing/fixtures';
import { startTestApp } from '../../dev/testing/startTestApp';
import type { Notification } from '../api/types';
import { markRoomRead } from '../rooms/readMarkers';
import { preferencesChanged } from '../state/preferencesSlice';
import { roomOpened } from './pushSlice';

const CONFIRM_ROUTE = 'PUT /messages/{messageId}/confirmation';
const IMPORTANT = createNotification({ kind: 'important', seq: 1 });

jest.useFakeTimers();

/** Starts with three unread messages, the first of which awaits confirmation. */
async function startApp() {
  const app = await startTestApp({
    rooms: [createRoom({ unreadCount: 3, unconfirmedMessageIds: ['r1-m1'] })],
    messages: { r1: createMessages(3) },
  });
  await advanceTime();
  const { notifications } = app.nativeModules;
  return {
    app,
    notifications,
    async notify(...received: Notification[]) {
      received.forEach(app.backend.notify);
      await advanceTime();
    },
    getDisplayedSeqs: () => notifications.displayed.map(({ seq }) => seq),
  };
}

test('an id is shown once, also across a restart', async () => {
  const { app, notifications, notify } = await startApp();
  await notify(IMPORTANT, IMPORTANT);

  await app.restart();
  await notify(IMPORTANT);

  expect(notifications.history).toMatchObject([{ channel: 'important', hasConfirmAction: true }]);
});

test.each([
  { kind: 'missed_call', expectedChannels: ['important'] },
  { kind: 'game', expectedChannels: ['messages'] },
  { kind: 'call', expectedChannels: [] },
] as const)(
  'a $kind notification is shown on $expectedChannels',
  async ({ kind, expectedChannels }) => {
    const { notifications, notify } = await startApp();

    await notify(createNotification({ kind }));

    expect(notifications.displayed.map(({ channel }) => channel)).toEqual(expectedChannels);
  }
);

test('a task alerts on the important channel, without a Confirm action', async () => {
  const { notifications, notify } = await startApp();

  await notify(createNotification({ kind: 'task' }));

  expect(notifications.displayed).toMatchObject([
    { channel: 'important', hasConfirmAction: false },
  ]);
});

test('the open room notifies only in the background', async () => {
  const { app, notify, getDisplayedSeqs } = await startApp();
  app.services.store.dispatch(roomOpened('r1'));

  await notify(createNotification({ seq: 2 }));
  await app.services.handleBackground();
  await notify(createNotification({ seq: 3 }));

  expect(getDisplayedSeqs()).toEqual([3]);
});

test('a withdrawal of read messages keeps later and unconfirmed ones', async () => {
  const { notify, getDisplayedSeqs } = await startApp();

  await notify(
    IMPORTANT,
    createNotification({ seq: 2 }),
    createNotification({ seq: 3 }),
    createNotification({ kind: 'withdraw', seq: 2, messageId: undefined })
  );

  expect(getDisplayedSeqs()).toEqual([1, 3]);
});

test('a withdrawal of one message removes its notification', async () => {
  const { notify, getDisplayedSeqs } = await startApp();

  await notify(
    IMPORTANT,
    createNotification({ seq: 2 }),
    createNotification({ kind: 'withdraw', seq: 1 })
  );

  expect(getDisplayedSeqs()).toEqual([2]);
});

test('catching up removes what another device read and confirmed', async () => {
  const { app, notify, getDisplayedSeqs } = await startApp();
  await notify(IMPORTANT, createNotification({ seq: 2 }), createNotification({ seq: 3 }));
  app.backend.data.setMembership('r1', createRoom({ seq: 3, lastReadSeq: 2, unreadCount: 1 }));

  app.services.handleForeground();
  await advanceTime();

  expect(getDisplayedSeqs()).toEqual([3]);
});

test('reading a room offline removes its notifications', async () => {
  const { app, notify, getDisplayedSeqs } = await startApp();
  await notify(createNotification({ seq: 3 }));
  app.nativeModules.network.setOnline(false);

  markRoomRead(app.services.store, app.services.cache, 'r1');
  await advanceTime();

  expect(getDisplayedSeqs()).toEqual([]);
});

test('leaving a room removes its notifications', async () => {
  const { app, notify, getDisplayedSeqs } = await startApp();
  await notify(IMPORTANT);

  app.backend.emit(app.backend.data.setMembership('r1'));
  await advanceTime();

  expect(getDisplayedSeqs()).toEqual([]);
});

test('Confirm on a notification is sent before its handler resolves', async () => {
  const { app, notifications } = await startApp();

  await notifications.respond('confirm', IMPORTANT);

  expect(app.backend.getRequests(CONFIRM_ROUTE)).toMatchObject([
    { params: { messageId: 'r1-m1' } },
  ]);
});

test('an offline Confirm is sent later with the time of the tap', async () => {
  const { app, notifications } = await startApp();
  app.nativeModules.network.setOnline(false);
  const confirmedAt = new Date().toISOString();
  await notifications.respond('confirm', IMPORTANT);

  await app.restart();
  await advanceTime(3_600_000);
  app.nativeModules.network.setOnline(true);
  await advanceTime();

  expect(app.backend.getRequests(CONFIRM_ROUTE)).toMatchObject([{ body: { confirmedAt } }]);
});

test('a tap that starts the app becomes the navigation target', async () => {
  const { app, notifications } = await startApp();
  app.services.stop();
  const response = notifications.respond('open', IMPORTANT);

  await app.restart();
  await response;

  expect(app.services.store.getState().push.tappedTarget).toMatchObject({ roomId: 'r1', seq: 1 });
});

test('the push token is registered once', async () => {
  const { app, notifications } = await startApp();
  notifications.pushToken = 'device-token';

  app.services.handleForeground();
  await advanceTime();
  app.services.handleForeground();
  await advanceTime();

  expect(app.backend.getRequests('PUT /me/push-token')).toMatchObject([
    { body: { token: 'device-token' } },
  ]);
});

test('the channels and the service notice follow the language', async () => {
  const { app, notifications } = await startApp();

  app.services.store.dispatch(preferencesChanged({ language: 'th' }));
  await advanceTime();

  expect(notifications.labels?.channelNames.messages).toBe('ข้อความ');
  expect(app.nativeModules.foregroundService.notice?.title).toBe('Nangan กำลังทำงาน');
});

test('signing out removes the notifications and stops the service', async () => {
  const { app, notify, getDisplayedSeqs } = await startApp();
  await notify(IMPORTANT);

  await app.services.session.signOut();

  expect(getDisplayedSeqs()).toEqual([]);
  expect(app.nativeModules.foregroundService.notice).toBeNull();
});

test('a return to the foreground checks the permission without prompting again', async () => {
  const { app } = await startApp();
  await app.services.handleBackground();
  app.nativeModules.permissions.statuses.notifications = 'denied';

  app.services.handleForeground();
  await advanceTime();

  expect(app.services.store.getState().push.permissionStatus).toBe('denied');
});
