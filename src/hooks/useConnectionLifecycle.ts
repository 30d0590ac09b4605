import { useAppState } from '@react-native-community/hooks';
import { useEffect } from 'react';
import { useDependencies } from '../device/DependenciesContext';
import { useAppDispatch } from '../redux/hooks';
import { restoreSession } from '../redux/session/thunks';
import {
  clockTicked,
  foregroundChanged,
  networkChanged,
} from '../redux/sync/slice';

const CLOCK_TICK_INTERVAL_MS = 30_000;

/** Restores the session, and reports app, network and clock state to the store. */
export function useConnectionLifecycle(): void {
  const dispatch = useAppDispatch();
  const { networkStatus } = useDependencies();
  // iOS is `inactive` while its NFC sheet is open, and must stay connected.
  const isForeground = useAppState() !== 'background';

  useEffect(
    () =>
      networkStatus.subscribe(isConnected =>
        dispatch(networkChanged(isConnected)),
      ),
    [dispatch, networkStatus],
  );

  useEffect(() => {
    const tickClock = (): unknown => dispatch(clockTicked(Date.now()));
    tickClock();
    dispatch(foregroundChanged(isForeground));
    const interval = setInterval(tickClock, CLOCK_TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [dispatch, isForeground]);

  useEffect(() => {
    void dispatch(restoreSession());
    // When Android recreates the activity, App mounts again in the same process, with a new
    // store. This one must stop using the shared clients.
    return () => void dispatch(foregroundChanged(false));
  }, [dispatch]);
}
