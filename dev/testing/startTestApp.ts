import type { Language } from '../../src/api/types';
import { startServices, type Services } from '../../src/services/services';
import { preferencesChanged } from '../../src/state/preferencesSlice';
import { createFakeNativeModules } from '../fakes';
import { createStubBackend } from './stubBackend';
import type { StubSeed } from './stubData';
import type { Routes } from './stubRouter';

export interface TestAppOptions extends StubSeed {
  language?: Language;
  isOnline?: boolean;
  routes?: Routes;
  offlineGracePeriodMs?: number;
}

const startedServices: Services[] = [];

afterEach(() => startedServices.splice(0).forEach(services => services.stop()));

/** Starts the real data layer on fake native modules and a stub backend, signed in by default. */
export async function startTestApp(options: TestAppOptions = {}) {
  const { user, language = 'en', isOnline = true, routes, offlineGracePeriodMs = 0 } = options;
  const nativeModules = createFakeNativeModules();
  const backend = createStubBackend(options, routes);
  backend.data.account.user = { ...backend.data.account.user, language };

  let isReachable = true;
  nativeModules.network.subscribe(isNetworkOnline => {
    isReachable = isNetworkOnline;
  });

  function fetchIfReachable(request: Request) {
    return isReachable
      ? backend.fetch(request)
      : Promise.reject(new TypeError('Network request failed'));
  }
  nativeModules.files.fetch = fetchIfReachable;

  async function start() {
    const services = await startServices({
      nativeModules,
      serverUrl: 'http://server.test',
      fetch: fetchIfReachable,
      createSocket: backend.createSocket,
      offlineGracePeriodMs,
    });
    startedServices.push(services);
    return services;
  }

  const services = await start();
  services.store.dispatch(preferencesChanged({ language }));
  nativeModules.network.setOnline(isOnline);
  if (user !== null) {
    await services.session.startSession({ token: 'test-token', user: backend.data.account.user });
  }

  const app = {
    services,
    backend,
    nativeModules,
    /** Ends the process without warning, and starts a new one on the same storage. */
    async restart() {
      app.services.stop();
      app.services = await start();
    },
  };
  return app;
}
