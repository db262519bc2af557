import { advanceTime } from '../../dev/testing/async';
import { startTestApp } from '../../dev/testing/startTestApp';

const offlineGracePeriodMs = 2000;

jest.useFakeTimers();

test('a lost socket counts as offline only after the grace period', async () => {
  const { backend, services } = await startTestApp({ offlineGracePeriodMs });
  backend.dropSocket();

  await advanceTime(offlineGracePeriodMs - 1);
  expect(services.store.getState().device.isOffline).toBe(false);

  await advanceTime(1);
  expect(services.store.getState().device.isOffline).toBe(true);
});

test('a reconnect within the grace period never counts as offline', async () => {
  const { nativeModules, services } = await startTestApp({ offlineGracePeriodMs });
  nativeModules.network.setOnline(false);
  await advanceTime(offlineGracePeriodMs - 1);

  nativeModules.network.setOnline(true);
  await advanceTime(offlineGracePeriodMs);

  expect(services.store.getState().device.isOffline).toBe(false);
});

test('having no socket while signed out does not count as offline', async () => {
  const { services } = await startTestApp({ user: null, offlineGracePeriodMs });

  await advanceTime(offlineGracePeriodMs);

  expect(services.store.getState().device.isOffline).toBe(false);
});
