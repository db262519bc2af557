import { advanceTime } from '../../dev/testing/async';
import { createUser } from '../../dev/testing/fixtures';
import { startTestApp } from '../../dev/testing/startTestApp';
import { queueMessage } from '../outbox/outboxSlice';
import { writeChunked } from './chunkedStorage';

jest.useFakeTimers();

/** Stores the message `old`, and restarts offline with the value of `key` unreadable. */
async function restartWithUnreadableKey(key: string) {
  const app = await startTestApp({ isOnline: false });
  const { storage } = app.nativeModules;

  async function queueText(text: string) {
    app.services.store.dispatch(queueMessage('r1', text));
    await advanceTime();
  }

  await queueText('old');
  const { getItem } = storage;
  const getItemSpy = jest
    .spyOn(storage, 'getItem')
    .mockImplementation(itemKey =>
      itemKey.startsWith(`${key}/`) ? Promise.reject(new Error('I/O error')) : getItem(itemKey)
    );
  await app.restart();

  return {
    app,
    queueText,
    restoreStorage: () => getItemSpy.mockRestore(),
    getOutbox: () => app.services.store.getState().outbox,
  };
}

test('the first write after a failed read merges with the stored outbox', async () => {
  const { app, queueText, restoreStorage, getOutbox } = await restartWithUnreadableKey('outbox');
  restoreStorage();

  await queueText('new');
  await app.restart();

  expect(getOutbox()).toMatchObject([{ text: 'old' }, { text: 'new' }]);
});

test('an outbox that stays unreadable is not overwritten', async () => {
  const { app, queueText, restoreStorage, getOutbox } = await restartWithUnreadableKey('outbox');

  await queueText('new');
  restoreStorage();
  await app.restart();

  expect(getOutbox()).toMatchObject([{ text: 'old' }]);
});

test('signing out wipes an unreadable outbox', async () => {
  const { app, restoreStorage, getOutbox } = await restartWithUnreadableKey('outbox');

  await app.services.session.signOut();
  restoreStorage();
  await app.restart();

  expect(getOutbox()).toEqual([]);
});

test('a corrupt outbox does not block later writes', async () => {
  const app = await startTestApp({ isOnline: false });
  await writeChunked(app.nativeModules.storage, 'outbox', '{');
  await app.restart();

  app.services.store.dispatch(queueMessage('r1', 'new'));
  await advanceTime();
  await app.restart();

  expect(app.services.store.getState().outbox).toMatchObject([{ text: 'new' }]);
});

test.each([
  ['me', 1],
  ['other', 0],
])(
  'after an unreadable stored user, user %p signs in to %d queued messages',
  async (id, expectedCount) => {
    const { app, restoreStorage, getOutbox } = await restartWithUnreadableKey('user');
    restoreStorage();

    await app.services.session.startSession({ token: 'new', user: createUser({ id }) });

    expect(getOutbox()).toHaveLength(expectedCount);
  }
);
