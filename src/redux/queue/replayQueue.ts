import type { QueueEntry } from '../../domain/queuedAction';
import {
  api,
  type Action,
  type ActionResult,
  type Permit,
} from '../../services/api';
import {
  isConnectionError,
  isRefusal,
  toApiError,
  type ApiError,
} from '../../services/apiError';
import { getErrorMessage } from '../../services/errorMessages';
import { saveCache } from '../cache/thunks';
import { fetchSnapshots } from '../permits/thunks';
import { selectSessionGeneration } from '../session/selectors';
import type { AppThunk } from '../types';
import { selectIsActionAwaited, selectPendingEntries } from './selectors';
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

function buildConflict(
  entry: QueueEntry,
  error: ApiError,
  permit?: Permit,
): QueueEntry {
  const { code, isRecorded = false } = error;
  const stateChange =
    code === 'permit_state_changed' && permit
      ? { state: permit.state, at: permit.stateChangedAt }
      : undefined;
  const reason = getErrorMessage(error);
  return { ...entry, refusal: { code, reason, isRecorded, stateChange } };
}

/**
 * A conflict is not overlaid, so the cache must first hold the failure or
 * padlock that the server stored. If the connection fails before that, a
 * failure stays pending, and so red; its next replay returns the same refusal.
 */
function storeConflict(
  entry: QueueEntry,
  refusal: ApiError,
): AppThunk<Promise<SendOutcome>> {
  return async (dispatch, getState) => {
    const queueStore = dispatch(getQueueStore());
    let permit: Permit | undefined;
    try {
      await dispatch(fetchSnapshots([entry.permitId]));
      permit = getState().permits.permits[entry.permitId];
      await dispatch(saveCache());
    } catch (fetchError) {
      const error = toApiError(fetchError);
      if (entry.isFailure && isConnectionError(error)) {
        return { status: 'notRecorded', error };
      }
    }
    const conflict = buildConflict(entry, refusal, permit);
    await queueStore.writeEntry(conflict).catch(console.warn);
    dispatch(entryRefused(conflict));
    return { status: 'refused', error: refusal };
  };
}

/**
 * The file stays until the cache holds the action's effect. Replaying it after
 * a restart returns the first outcome.
 */
function removeAcceptedFile(entry: QueueEntry): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const queueStore = dispatch(getQueueStore());
    await dispatch(saveCache());
    if (!getState().offlineUse.hasCacheSaveFailed) {
      await queueStore.removeEntry(entry).catch(console.warn);
    }
  };
}

function replayEntry(entry: QueueEntry): AppThunk<Promise<SendOutcome>> {
  return async (dispatch, getState) => {
    const { action, permitId } = entry;
    const generation = selectSessionGeneration(getState());
    // Once the sheet has stopped waiting, the user has acted without an answer.
    const isRecordedOffline = !selectIsActionAwaited(
      getState(),
      action.actionId,
    );
    const outcome = await dispatch(
      sendAction(permitId, { ...action, isRecordedOffline }),
    );
    if (selectSessionGeneration(getState()) !== generation) {
      return { status: 'notRecorded', error: { code: 'cancelled' } };
    }

    if (outcome.status === 'accepted') {
      dispatch(entryRemoved(action.actionId));
      void dispatch(removeAcceptedFile(entry));
    }
    if (outcome.status !== 'refused') {
      return outcome;
    }
    if (isRecordedOffline || outcome.error.isRecorded) {
      return dispatch(storeConflict(entry, outcome.error));
    }
    if (selectIsActionAwaited(getState(), action.actionId)) {
      // The sheet shows the refusal and removes the file.
      dispatch(entryRefused(buildConflict(entry, outcome.error)));
      return outcome;
    }
    // The sheet stopped waiting during the request. The server stores the
    // padlock or failure only when it receives isRecordedOffline.
    return dispatch(replayEntry(entry));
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
