export type NetworkListener = (isConnected: boolean) => void;

export interface NetworkStatus {
  /**
   * Calls `listener` with the current status and on every change. Returns the
   * function that unsubscribes.
   */
  subscribe(listener: NetworkListener): () => void;
}
