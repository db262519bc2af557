import { advanceTime } from '../../dev/testing/async';
import { createMessages, createNotification, createRoom } from '../../dev/testing/fixtures';
import { startTestApp } from '../../dev/testing/startTestApp';
import { createTask } from '../../dev/testing/workFixtures';
import { queueConfirmation } from '../outbox/outboxSlice';

jest.useFakeTimers();

/** Starts with an unconfirmed message that only its task lists. */
async function startApp() {
  const app = await startTestApp({
    rooms: [createRoom()],
    messages: { r1: createMessages(1) },
    tasks: [createTask({ type: 'important' })],
  });
  await advanceTime();
  return app;
}

test('catching up keeps the reminder of a hidden message', async () => {
  const { backend, services, nativeModules } = await startApp();
  backend.notify(createNotification({ kind: 'reminder', seq: 1 }));
  await advanceTime();

  services.handleForeground();
  await advanceTime();

  expect(nativeModules.notifications.displayed).toHaveLength(1);
});

test('confirming a hidden message removes its task without a socket event', async () => {
  const { backend, services } = await startApp();
  backend.setRoute('PUT /messages/{messageId}/confirmation', () => {
    backend.data.addUserChange({ type: 'task:update', entityId: 'r1-m1', tasks: [] });
  });

  services.store.dispatch(queueConfirmation('r1', 'r1-m1'));
  await advanceTime();

  expect(services.cache.getOverview()?.tasks).toEqual([]);
});
