import type { ApiError } from '../../services/apiError';
import type { RootState } from '../types';

/** `connecting` lasts a few seconds at most, and needs no banner. */
export type ConnectionStatus = 'live' | 'connecting' | 'paused' | 'offline';

/** The device has a network, and the server answered the last request. */
export const selectIsOnline = ({ sync }: RootState): boolean =>
  sync.isNetworkConnected && sync.isServerReachable;

export const selectShouldConnect = ({ session, sync }: RootState): boolean =>
  session.status === 'signedIn' && sync.isForeground && sync.isNetworkConnected;

/** In milliseconds since the epoch. Undefined until the first download ends. */
export const selectSyncedAt = (state: RootState): number | undefined =>
  state.sync.checkpoint?.syncedAt;

export const selectSyncError = (state: RootState): ApiError | undefined =>
  state.sync.error;

export function selectConnectionStatus(state: RootState): ConnectionStatus {
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (state.live.isSynced) {
    return 'live';
  }
  return state.live.isConnecting ? 'connecting' : 'paused';
}
