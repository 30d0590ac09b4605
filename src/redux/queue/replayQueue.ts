import type { QueueEntry } from '../../domain/queuedAction';
import { api, type Action, type ActionResult } from '../../services/api';
import { isRefusal, toApiError, type ApiError } from '../../services/apiError';
import { getErrorMessage } from '../../services/errorMessages';
import { saveCache } from '../cache/thunks';
import { fetchSnapshots } from '../permits/thunks';
import { selectSessionGeneration } from '../session/selectors';
import type { AppThunk } from '../types';
import { selectPendingEntries } from './selectors';
import { entryRefused, entryRemoved } from './slice';
import { getQueueStore } from './thunks';

export type SendOutcome =
  | { status: 'accepted'; result: ActionResult }
  | { status: 'refused'; error: ApiError }
  | { status: 'notRecorded'; error: ApiError };

/** The server's answers, by `actionId`. */
export type ReplayOutcomes = Map<string, SendOutcome>;

/** Sends `action` once. */
export function sendAction(
  permitId: string,
  action: Action,
): AppThunk<Promise<SendOutcome>> {
  return async dispatch => {
    const response = await dispatch(
      api.endpoints.recordAction.initiate(
        { id: permitId, action },
        { track: false },
      ),
    );
    if (response.data) {
      return { status: 'accepted', result: response.data };
    }
    const error = toApiError(response.error);
    return { status: isRefusal(error) ? 'refused' : 'notRecorded', error };
  };
}

function replayEntry(entry: QueueEntry): AppThunk<Promise<SendOutcome>> {
  return async (dispatch, getState) => {
    const { action, permitId } = entry;
    const queueStore = dispatch(getQueueStore());
    // Once the sheet has stopped waiting, the user has acted without an answer.
    const isRecordedOffline = !getState().queue.awaitedActionIds.includes(
      action.actionId,
    );
    const outcome = await dispatch(
      sendAction(permitId, { ...action, isRecordedOffline }),
    );

    if (outcome.status === 'accepted') {
      dispatch(entryRemoved(action.actionId));
      // The file stays until the cache holds the action's effect. Replaying it
      // after a crash returns the first outcome.
      dispatch(saveCache())
        .then(() => queueStore.removeEntry(entry))
        .catch(console.warn);
    } else if (outcome.status === 'refused') {
      const { code, isRecorded = false } = outcome.error;
      const reason = getErrorMessage(outcome.error);
      const conflict = { ...entry, refusal: { code, reason, isRecorded } };
      await queueStore.writeEntry(conflict).catch(console.warn);
      if (isRecorded) {
        // Reads the stored failure or padlock before the overlay stops showing
        // it. After an error, the next sync reads it.
        await dispatch(fetchSnapshots([permitId])).catch(() => undefined);
      }
      dispatch(entryRefused(conflict));
    }
    return outcome;
  };
}

/**
 * Sends the pending actions in order, one at a time. A refusal becomes a
 * conflict and replay continues; any other error ends it. Never rejects.
 */
export function replayQueue(): AppThunk<Promise<ReplayOutcomes>> {
  return (dispatch, getState, { runReplay }) =>
    runReplay(async () => {
      const generation = selectSessionGeneration(getState());
      const outcomes: ReplayOutcomes = new Map();
      for (const entry of selectPendingEntries(getState())) {
        const outcome = await dispatch(replayEntry(entry));
        const isSignedOut = selectSessionGeneration(getState()) !== generation;
        if (isSignedOut || outcome.status === 'notRecorded') {
          break;
        }
        outcomes.set(entry.action.actionId, outcome);
      }
      return outcomes;
    });
}
