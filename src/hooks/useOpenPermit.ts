import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { AppNavigation } from '../navigation/types';

/**
 * Returns a function that opens a permit from whichever screen is on top. It closes the action
 * sheet first: iOS would present the permit as a modal, above its own sheets and toasts.
 */
export function useOpenPermit(): (permitId: string) => void {
  const navigation = useNavigation<AppNavigation>();

  return useCallback(
    permitId => {
      // Outside a screen, the state is undefined until the first navigation.
      const routes = navigation.getState()?.routes ?? [];
      const sheetIndex = routes.findIndex(({ name }) => name === 'PointAction');
      if (sheetIndex >= 0) {
        navigation.dispatch(StackActions.pop(routes.length - sheetIndex));
      }
      navigation.navigate('PermitDetail', { permitId }, { pop: true });
    },
    [navigation],
  );
}
