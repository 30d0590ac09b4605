import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { type ConfirmationOptions } from './useConfirmation';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * Requests confirmation before the screen is removed while `isDirty`. Returns a function
 * that disables the guard; call it after a save and before navigating.
 */
export function useUnsavedChangesGuard(
  isDirty: boolean,
  wording?: ConfirmationOptions,
): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(wording);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
