import { createFakeStorage } from '../../../dev/fakes/storage';
import { createFakeTokenStore } from '../../../dev/fakes/tokenStore';
import { scopeToInstallation } from './installationScope';

test('keeps the token across a restart', async () => {
  const keychain = createFakeTokenStore();
  const storage = createFakeStorage();
  await scopeToInstallation(keychain, storage).setToken('token-1');

  const token = await scopeToInstallation(keychain, storage).getToken();

  expect(token).toBe('token-1');
});

test('discards the token after a reinstall', async () => {
  const keychain = createFakeTokenStore();
  await scopeToInstallation(keychain, createFakeStorage()).setToken('token-1');

  const token = await scopeToInstallation(keychain, createFakeStorage()).getToken();

  expect(token).toBeNull();
  expect(await keychain.getToken()).toBeNull();
});
