import { advanceTime } from '../../dev/testing/async';
import { createApiError, createMessages, createRoom, createUser } from '../../dev/testing/fixtures';
import { startTestApp } from '../../dev/testing/startTestApp';
import { queueMessage } from '../outbox/outboxSlice';
import { draftChanged } from '../state/draftsSlice';
import { preferencesChanged } from '../state/preferencesSlice';
import { selectSessionStatus } from '../state/sessionSlice';

type TestApp = Awaited<ReturnType<typeof startTestApp>>;

const credentials = { email: 'somchai@example.com', password: 'correct horse' };

jest.useFakeTimers();

function getStatus({ services }: TestApp) {
  return selectSessionStatus(services.store.getState());
}

async function readStorage({ nativeModules: { storage } }: TestApp) {
  const keys = await storage.getAllKeys();
  return (await Promise.all(keys.map(key => storage.getItem(key)))).join();
}

/** Starts an offline app whose cache, drafts and outbox each hold the word `secret`. */
async function startAppWithData() {
  const app = await startTestApp({
    rooms: [createRoom()],
    messages: { r1: createMessages(1, { text: 'secret' }) },
  });
  await advanceTime();
  app.nativeModules.network.setOnline(false);
  app.services.store.dispatch(draftChanged({ roomId: 'r1', text: 'secret' }));
  app.services.store.dispatch(queueMessage('r1', 'secret'));
  await advanceTime(1000);
  return app;
}

test('the session resumes after a start with no network', async () => {
  const app = await startAppWithData();

  await app.restart();

  expect(getStatus(app)).toBe('signedIn');
});

test('a session survives a restart at the moment that it shows', async () => {
  const app = await startTestApp({ user: null });
  const { storage } = app.nativeModules;
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    new Promise(resolve => setTimeout(() => resolve(setItem(key, value)), 10));
  void app.services.session.startSession({ token: 'test-token', user: createUser() });
  while (getStatus(app) !== 'signedIn') {
    await advanceTime(10);
  }

  await app.restart();

  expect(getStatus(app)).toBe('signedIn');
});

test('signing out offline wipes the token, cache, drafts and outbox', async () => {
  const app = await startAppWithData();

  await app.services.session.signOut();
  await advanceTime(1000);

  expect(await readStorage(app)).not.toMatch(/secret|Somchai/);
  expect(await app.nativeModules.tokenStore.getToken()).toBeNull();
  expect(app.services.cache.getOverview()).toBeUndefined();
});

test('signing out revokes the token on the server', async () => {
  const app = await startTestApp();

  await app.services.session.signOut();
  await advanceTime();

  expect(app.backend.getRequests('POST /auth/logout')).toHaveLength(1);
});

test('an offline sign-out revokes the token once the connection returns', async () => {
  const app = await startAppWithData();
  await app.services.session.signOut();
  await advanceTime();

  app.nativeModules.network.setOnline(true);
  await advanceTime();

  expect(app.backend.getRequests('POST /auth/logout')).toHaveLength(1);
});

test('an offline sign-out revokes the token after a restart, and then forgets it', async () => {
  const app = await startAppWithData();
  await app.services.session.signOut();
  await advanceTime();
  app.services.stop();
  app.nativeModules.network.setOnline(true);

  await app.restart();
  await advanceTime();

  expect(app.backend.getRequests('POST /auth/logout')).toHaveLength(1);
  expect(await app.nativeModules.signedOutTokenStore.getToken()).toBeNull();
});

test('deleting the account wipes the data and is not reported as a revocation', async () => {
  const app = await startAppWithData();
  app.nativeModules.network.setOnline(true);
  app.backend.setRoute('POST /me/deletion', async () => {
    app.backend.setRoute('GET /me', () => Promise.reject(createApiError('unauthorized')));
    await Promise.allSettled([app.services.session.getEngine().api.account.get()]);
  });

  await app.services.session.deleteAccount({ confirmation: 'DELETE' });

  expect(app.services.store.getState().session).toMatchObject({ user: null, wasRevoked: false });
  expect(await readStorage(app)).not.toContain('secret');
});

test('preferences outlast a sign-out and a restart', async () => {
  const app = await startTestApp();
  app.services.store.dispatch(preferencesChanged({ language: 'th', theme: 'dark' }));

  await app.services.session.signOut();
  await app.restart();

  expect(app.services.store.getState().preferences).toEqual({ language: 'th', theme: 'dark' });
});

test('a 401 signs out and wipes the data', async () => {
  const app = await startAppWithData();
  app.backend.setRoute('GET /rooms', () => Promise.reject(createApiError('unauthorized')));

  app.nativeModules.network.setOnline(true);
  await advanceTime(1000);

  expect(app.services.store.getState().session).toEqual({
    user: null,
    isActive: false,
    wasRevoked: true,
  });
  expect(await readStorage(app)).not.toContain('secret');
});

test('a token without a stored account is discarded', async () => {
  const app = await startTestApp({ user: null });
  await app.nativeModules.tokenStore.setToken('left by an earlier install');

  await app.restart();

  expect(getStatus(app)).toBe('signedOut');
  expect(await app.nativeModules.tokenStore.getToken()).toBeNull();
});

test.each([
  ['me', 1],
  ['other', 0],
])(
  'after an unreadable keychain, user %p signs in to %d queued messages',
  async (id, expectedCount) => {
    const app = await startAppWithData();
    jest.spyOn(app.nativeModules.tokenStore, 'getToken').mockRejectedValue(new Error('locked'));
    await app.restart();

    await app.services.session.startSession({ token: 'new', user: createUser({ id }) });

    expect(app.services.store.getState().outbox).toHaveLength(expectedCount);
  }
);

test('sign-in fails with a code when the token cannot be stored', async () => {
  const app = await startTestApp({ user: null });
  jest.spyOn(app.nativeModules.tokenStore, 'setToken').mockRejectedValue(new Error('locked'));

  await expect(app.services.session.signIn(credentials)).rejects.toMatchObject({
    code: 'device_storage_failed',
  });
});

test('sign-in sends the language that was chosen while signed out', async () => {
  const app = await startTestApp({ user: null });
  app.services.store.dispatch(preferencesChanged({ language: 'th' }));

  await app.services.session.signIn(credentials);
  await advanceTime();

  expect(app.services.store.getState().session.user?.language).toBe('th');
});

test('the socket connects only when onboarding ends', async () => {
  const app = await startTestApp({ user: createUser({ displayName: '' }) });
  await advanceTime();
  expect(app.backend.getConnectCount()).toBe(0);

  app.services.session.getEngine().applyAccount(createUser({ version: 2 }));

  expect(app.backend.getConnectCount()).toBe(1);
});

test('a return to the foreground during onboarding finds the verified email', async () => {
  const app = await startTestApp({ user: createUser({ phone: undefined, emailVerified: false }) });
  await advanceTime();
  app.backend.data.account.user = createUser({ phone: undefined, version: 2 });

  app.services.handleForeground();
  await advanceTime();

  expect(app.services.store.getState().session.user?.emailVerified).toBe(true);
});

test.each([
  ['a return to the foreground', (app: TestApp) => app.services.handleForeground()],
  ['a change of network', (app: TestApp) => app.nativeModules.network.setOnline(true)],
])('%s replaces the socket', async (_name, trigger) => {
  const app = await startTestApp();

  trigger(app);

  expect(app.backend.getConnectCount()).toBe(2);
});
