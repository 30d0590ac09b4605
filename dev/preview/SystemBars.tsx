import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { useNow } from '../../src/hooks/useNow';
import { formatTime } from '../../src/i18n/format';
import type { SimulatedNetworkStatus } from '../standIns/SimulatedNetworkStatus';
import { useIsConnected } from './useIsConnected';

interface SystemBarsProps {
  networkStatus: SimulatedNetworkStatus;
}

export function SystemBars({ networkStatus }: SystemBarsProps): ReactElement {
  const now = useNow();
  const isConnected = useIsConnected(networkStatus);

  return (
    <div aria-hidden>
      <div className="status-bar">
        <time>{formatTime(now)}</time>
        {isConnected && <Ionicons name="cellular" size={16} color="white" />}
        <Ionicons
          name={isConnected ? 'wifi' : 'airplane'}
          size={18}
          color="white"
        />
        <Ionicons name="battery-full" size={24} color="white" />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
