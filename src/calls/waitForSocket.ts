import type { Channel } from '../realtime/channel';

const SOCKET_TIMEOUT_MS = 5000;

/**
 * Resolves once the socket is connected, or after `SOCKET_TIMEOUT_MS`. The socket is replaced on
 * each return to the foreground, as after the microphone prompt.
 */
export function waitForSocket(channel: Channel): Promise<void> {
  if (channel.isConnected()) return Promise.resolve();
  return new Promise(resolve => {
    const timer = setTimeout(stopWaiting, SOCKET_TIMEOUT_MS);
    const unsubscribe = channel.subscribeToConnection(stopWaiting);

    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
