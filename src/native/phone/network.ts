import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../network';

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's probe polls a third-party host, which says nothing about our server and fails on a
  // weak signal. The socket's state tells the app whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      // An unknown state (null) counts as online, so that requests are attempted.
      return NetInfo.addEventListener(state => listener(state.isConnected !== false));
    },
  };
}
