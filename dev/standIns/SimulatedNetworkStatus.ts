import type {
  NetworkListener,
  NetworkStatus,
} from '../../src/device/NetworkStatus';

export class SimulatedNetworkStatus implements NetworkStatus {
  isConnected = true;
  private readonly listeners = new Set<NetworkListener>();

  subscribe(listener: NetworkListener): () => void {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach(listener => listener(isConnected));
  }
}
