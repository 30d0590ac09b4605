import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useAppStore } from '../redux/hooks';

const UNFOCUSED_UPDATE_DELAY_MS = 1_000;

interface ScreenStoreProviderProps {
  children: ReactNode;
}

/**
 * Navigators keep visited screens mounted, and a live update would render them all. Without focus,
 * a screen is notified of store changes once a second. It is not paused, because it shows behind
 * a sheet and during a back gesture. Any render reads the current state.
 */
function ScreenStoreProvider({
  children,
}: ScreenStoreProviderProps): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();

  const screenStore = useMemo(() => {
    function subscribe(listener: () => void): () => void {
      let timer: ReturnType<typeof setTimeout> | undefined;

      function notifyListener(): void {
        clearTimeout(timer);
        timer = undefined;
        listener();
      }

      const removeFocusListener = navigation.addListener(
        'focus',
        notifyListener,
      );
      const unsubscribe = store.subscribe(() => {
        if (navigation.isFocused()) {
          notifyListener();
        } else {
          timer ??= setTimeout(notifyListener, UNFOCUSED_UPDATE_DELAY_MS);
        }
      });
      return () => {
        clearTimeout(timer);
        removeFocusListener();
        unsubscribe();
      };
    }
    return { ...store, subscribe };
  }, [store, navigation]);

  return <Provider store={screenStore}>{children}</Provider>;
}

/** A navigator's `screenLayout`. Do not nest it: the delays would add up. */
export function renderScreenLayout({
  children,
}: ScreenStoreProviderProps): ReactElement {
  return <ScreenStoreProvider>{children}</ScreenStoreProvider>;
}
