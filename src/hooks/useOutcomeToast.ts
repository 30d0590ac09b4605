import { getErrorMessage } from '../services/errorMessages';
import { useToast } from './useToast';

type ShowOutcome = (error: unknown, successMessage: string) => void;

/** Returns a function that shows a request's `error` in a toast or, without one, `successMessage`. */
export function useOutcomeToast(): ShowOutcome {
  const showToast = useToast();

  return (error, successMessage) =>
    showToast(
      error
        ? { message: getErrorMessage(error), tone: 'danger' }
        : { message: successMessage },
    );
}
