import { BackHandler, type NativeEventSubscription } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Makes the Escape key act as Android's back button. react-native-web's own
 * `BackHandler` only logs an error for each subscription.
 */
export function installBackButton(): void {
  const listeners = new Set<BackListener>();

  BackHandler.addEventListener = (
    _eventName,
    listener,
  ): NativeEventSubscription => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };

  window.addEventListener('keydown', ({ key, timeStamp }) => {
    if (key === 'Escape') {
      // As on Android, the newest listener runs first, and returning true consumes the event.
      [...listeners]
        .reverse()
        .some(listener => listener({ type: 'hardwareBackPress', timeStamp }));
    }
  });
}
