import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../NetworkStatus';

// The reachability check requests a third-party URL, and a plant network may
// reach the server without reaching the internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    // isConnected is null while unknown; requests are attempted in that state.
    return NetInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );
  },
};
