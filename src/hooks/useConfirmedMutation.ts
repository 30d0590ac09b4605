import { getErrorMessage } from '../services/errorMessages';
import { useConfirmation, type ConfirmationOptions } from './useConfirmation';
import { useToast } from './useToast';

export interface ConfirmedMutation extends ConfirmationOptions {
  sendRequest: () => Promise<{ error?: unknown }>;
  successMessage: string;
}

/**
 * Returns a function that confirms a destructive request, sends it and reports the
 * outcome in a toast. It resolves to whether the request succeeded.
 */
export function useConfirmedMutation(): (
  mutation: ConfirmedMutation,
) => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  return async function runMutation({
    sendRequest,
    successMessage,
    ...confirmation
  }) {
    if (
      !(await requestConfirmation({ isDestructive: true, ...confirmation }))
    ) {
      return false;
    }
    const { error } = await sendRequest();
    showToast(
      error
        ? { message: getErrorMessage(error), tone: 'danger' }
        : { message: successMessage },
    );
    return !error;
  };
}
