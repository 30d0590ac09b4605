import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import type { NetworkStatus } from '../NetworkStatus';

// The reachability check requests a third-party URL, and a plant network may
// reach the server without reaching the internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    // isConnected is false for a network of unknown type, which may reach the server.
    return NetInfo.addEventListener(state =>
      listener(state.type !== NetInfoStateType.none),
    );
  },
};
