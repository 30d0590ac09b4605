import { useConfirmation, type ConfirmationOptions } from './useConfirmation';
import { useOutcomeToast } from './useOutcomeToast';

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
  const showOutcome = useOutcomeToast();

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
    showOutcome(error, successMessage);
    return !error;
  };
}
