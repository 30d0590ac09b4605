import { SimulatedNetworkStatus } from './SimulatedNetworkStatus';

const STORAGE_KEY = 'isConnected';

/**
 * Returns a network status that survives a reload. While it is disconnected,
 * every XMLHttpRequest fails with a network error, as in aeroplane mode.
 */
export function installSimulatedNetwork(): SimulatedNetworkStatus {
  const networkStatus = new SimulatedNetworkStatus();
  networkStatus.setConnected(sessionStorage.getItem(STORAGE_KEY) !== 'false');
  networkStatus.subscribe(isConnected =>
    sessionStorage.setItem(STORAGE_KEY, String(isConnected)),
  );
  window.addEventListener('online', () => networkStatus.setConnected(true));
  window.addEventListener('offline', () => networkStatus.setConnected(false));

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method: string, url: string): void {
      // The browser reports an unknown URL scheme as a network error.
      super.open(method, networkStatus.isConnected ? url : 'offline:');
    }
  };
  return networkStatus;
}
