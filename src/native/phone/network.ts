import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../network';

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's probe polls a third-party host, which says nothing about our server and fails on a
  // weak signal. The socket's state tells the app whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let previousConnection: string | undefined;
      // NetInfo also reports changes of detail, such as the signal strength.
      return NetInfo.addEventListener(({ type, isConnected }) => {
        // An unknown state (null) counts as online, so that requests are attempted.
        const isOnline = isConnected !== false;
        const connection = isOnline ? type : 'none';
        if (connection !== previousConnection) {
          previousConnection = connection;
          listener(isOnline);
        }
      });
    },
  };
}
