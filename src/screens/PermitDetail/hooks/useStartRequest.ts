import { useStartPermitMutation, type Permit } from '../../../services/api';
import { isRefusal, toApiError } from '../../../services/apiError';
import { getErrorMessage } from '../../../services/errorMessages';

interface StartRequest {
  /** Resolves to whether the server confirmed the start. */
  sendStart: () => Promise<boolean>;
  isSending: boolean;
  isOutcomeUnknown: boolean;
  refusalMessage?: string;
}

/** The request's state is shared by all callers, so an unknown outcome outlives the Start sheet. */
export function useStartRequest(permit: Permit): StartRequest {
  const [startPermit, { error, isLoading }] = useStartPermitMutation({
    fixedCacheKey: `start:${permit.id}:${permit.stateChangedAt}`,
  });
  const isRefused = isRefusal(toApiError(error));

  async function sendStart(): Promise<boolean> {
    const result = await startPermit({
      id: permit.id,
      startInput: { isCrewContacted: true },
    });
    return !result.error;
  }

  return {
    sendStart,
    isSending: isLoading,
    isOutcomeUnknown: error !== undefined && !isRefused,
    refusalMessage: isRefused ? getErrorMessage(error) : undefined,
  };
}
