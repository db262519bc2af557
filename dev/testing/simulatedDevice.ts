import { setTimeout as delay } from 'node:timers/promises';

import { createApi } from '../../src/api/api';
import type { Schemas } from '../../src/api/types';
import { createSocket } from '../../src/realtime/socket';
import { startServices } from '../../src/services/services';
import { createFakeNativeModules } from '../fakes';

export type SimulatedDevice = Awaited<ReturnType<typeof startSimulatedDevice>>;

/** Runs the real data layer against a real server, over a connection with adjustable faults. */
export async function startSimulatedDevice(serverUrl: string, session: Schemas['Session']) {
  const nativeModules = createFakeNativeModules();
  const faults = { responseDelayMs: 0, responseDropCount: 0, eventDropCount: 0 };

  async function fetchWithFaults(request: Request) {
    const response = await fetch(request);
    await delay(faults.responseDelayMs);
    if (faults.responseDropCount > 0) {
      faults.responseDropCount -= 1;
      throw new TypeError(`the response to ${request.url} was dropped`);
    }
    return response;
  }

  nativeModules.files.fetch = fetchWithFaults;

  function start() {
    return startServices({
      nativeModules,
      serverUrl,
      fetch: fetchWithFaults,
      createSocket: options =>
        createSocket({
          ...options,
          onChange(change) {
            if (faults.eventDropCount > 0) {
              faults.eventDropCount -= 1;
            } else {
              options.onChange(change);
            }
          },
        }),
    });
  }

  const device = {
    userId: session.user.id,
    /** Reaches the server without faults and without touching the cache. */
    directApi: createApi({ serverUrl, fetch, token: session.token }),
    nativeModules,
    network: nativeModules.network,
    faults,
    /** Whether the device can have missed something that only a reconnect finds. */
    needsReconnect: false,
    services: await start(),
    /** Ends the process without warning, and starts a new one on the same storage. */
    async restart() {
      device.services.stop();
      await delay(0);
      device.services = await start();
    },
  };
  await device.services.session.startSession(session);
  return device;
}
