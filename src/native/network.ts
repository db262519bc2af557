export type NetworkListener = (isOnline: boolean) => void;

export interface NetworkMonitor {
  /**
   * Calls `listener` with the current state, possibly asynchronously, and then on every change.
   * Returns the function that unsubscribes it.
   */
  subscribe(listener: NetworkListener): () => void;
}
