import type { QueueEntry } from '../../domain/queuedAction';
import type { Permit } from '../../services/api';
import type { ApiError } from '../../services/apiError';
import type { AppThunk } from '../types';
import { selectConflict } from './selectors';
import { submitAction } from './submitAction';
import { acknowledgeConflict } from './thunks';

/**
 * Records that the padlock of `conflict` has come off, then acknowledges the
 * conflict. Resolves to the error, if any; the conflict then stays.
 */
export function removeRejectedLock(
  conflict: QueueEntry,
  permit: Permit,
  lockId: string,
): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState) => {
    const outcome = await dispatch(
      submitAction({
        type: 'remove',
        permitId: permit.id,
        pointId: conflict.energyPointId,
        lockId,
        basePermitVersion: permit.version,
        expectedPermitState: permit.state,
      }),
    );
    if ('error' in outcome) {
      return outcome.error;
    }
    // The conflict is absent if the session ended during the request.
    if (selectConflict(getState(), conflict.action.actionId)) {
      await dispatch(acknowledgeConflict(conflict));
    }
    return undefined;
  };
}
