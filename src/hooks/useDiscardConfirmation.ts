import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';
import type { ConfirmationOptions } from './useConfirmation';

/** Returns a function that resolves to whether the user agrees to discard unsaved input. */
export function useDiscardConfirmation(
  wording?: ConfirmationOptions,
): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return () =>
    requestConfirmation({
      title: t('components.unsavedChanges.title'),
      message: t('components.unsavedChanges.message'),
      confirmLabel: t('components.unsavedChanges.discard'),
      cancelLabel: t('components.unsavedChanges.keepEditing'),
      isDestructive: true,
      ...wording,
    });
}
