export type NetworkListener = (isOnline: boolean) => void;

export interface NetworkMonitor {
  /**
   * Calls `listener` with the current state, possibly asynchronously, and then whenever the device
   * goes online, goes offline or changes its network type, such as from Wi-Fi to cellular.
   * Returns the function that unsubscribes it.
   */
  subscribe(listener: NetworkListener): () => void;
}
