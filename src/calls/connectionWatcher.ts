import type { NetworkMonitor } from '../native/network';
import type { Channel } from '../realtime/channel';
import type { AppStore } from '../services/store';
import { watchState } from '../state/watchState';
import { isLive } from './callSlice';

/** Longer than the server's 30 seconds, which start again when the server restarts. */
export const DISCONNECTION_TIMEOUT_MS = 45_000;

interface ConnectionWatcherOptions {
  network: NetworkMonitor;
  channel: Channel;
  store: AppStore;
  onNetworkChange(): void;
  onSocketConnect(): void;
  /** The socket has been away for too long, or the one link of a direct call has failed. */
  onConnectionLoss(): void;
}

/** Reports the connection events that affect a call. Returns the function that stops it. */
export function watchConnection(options: ConnectionWatcherOptions) {
  const { network, channel, store, onNetworkChange, onSocketConnect, onConnectionLoss } = options;
  let lossTimer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribers = [
    network.subscribe(onNetworkChange),
    channel.subscribeToConnection(isConnected => isConnected && onSocketConnect()),
    watchState(
      store,
      ({ call, device }) => isLive(call.current) && !device.isSocketConnected,
      isDisconnected => {
        clearTimeout(lossTimer);
        if (isDisconnected) lossTimer = setTimeout(onConnectionLoss, DISCONNECTION_TIMEOUT_MS);
      }
    ),
    watchState(
      store,
      ({ call: { current } }) =>
        isLive(current) &&
        current.otherUserId !== undefined &&
        Object.values(current.linkStatuses).includes('failed'),
      hasFailed => hasFailed && onConnectionLoss()
    ),
    () => clearTimeout(lossTimer),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
