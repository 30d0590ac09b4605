import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation, type ConfirmationOptions } from './useConfirmation';

/**
 * Requests confirmation before the screen is removed while `isDirty`. Returns a function
 * that disables the guard; call it after a save and before navigating.
 */
export function useUnsavedChangesGuard(
  isDirty: boolean,
  wording?: ConfirmationOptions,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await requestConfirmation({
        title: t('components.unsavedChanges.title'),
        message: t('components.unsavedChanges.message'),
        confirmLabel: t('components.unsavedChanges.discard'),
        cancelLabel: t('components.unsavedChanges.keepEditing'),
        isDestructive: true,
        ...wording,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
