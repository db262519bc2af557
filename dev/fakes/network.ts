import type { NetworkListener, NetworkMonitor } from '../../src/native/network';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

/** Creates a monitor that is online until `setOnline(false)`. */
export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const listeners = new Set<NetworkListener>();
  let isCurrentlyOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}
