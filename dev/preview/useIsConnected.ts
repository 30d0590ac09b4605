import { useEffect, useState } from 'react';
import type { SimulatedNetworkStatus } from '../standIns/SimulatedNetworkStatus';

export function useIsConnected(networkStatus: SimulatedNetworkStatus): boolean {
  const [isConnected, setIsConnected] = useState(networkStatus.isConnected);
  useEffect(() => networkStatus.subscribe(setIsConnected), [networkStatus]);
  return isConnected;
}
