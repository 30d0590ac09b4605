import { v7 as createUuid } from 'uuid';
import { isPassingReading, type PointView } from '../../domain/permitView';
import {
  isQueueable,
  type QueuedAction,
  type QueueEntry,
} from '../../domain/queuedAction';
import type { Action } from '../../services/api';
import { saveCache } from '../cache/thunks';
import { selectPermitView } from '../permits/selectors';
import { selectSessionGeneration } from '../session/selectors';
import { selectIsOnline } from '../sync/selectors';
import type { AppThunk } from '../types';
import {
  replayQueue,
  sendAction,
  type ReplayOutcomes,
  type SendOutcome,
} from './replayQueue';
import { selectPendingEntries } from './selectors';
import { entryAppended, submissionSettled } from './slice';
import { acknowledgeConflict, getQueueStore } from './thunks';

export type ActionInput = { permitId: string } & Omit<
  QueuedAction,
  'actionId' | 'deviceTime'
> &
  Pick<Action, 'overrideReason' | 'confirmationReason'>;

export type ActionOutcome =
  SendOutcome | { status: 'queued'; actionId: string };

/** How long a sheet waits for the server before it reports "pending sync". */
const OUTCOME_TIMEOUT_MS = 3_000;

function isFailingReading({ test }: PointView, action: QueuedAction): boolean {
  return (
    test !== undefined &&
    action.measuredValue !== undefined &&
    !isPassingReading(test, action.measuredValue)
  );
}

/** Sends `action` after the permit's queued actions, which precede it. */
function sendDirectly(
  permitId: string,
  action: Action,
): AppThunk<Promise<ActionOutcome>> {
  return async (dispatch, getState) => {
    if (getState().sync.isNetworkConnected) {
      const generation = selectSessionGeneration(getState());
      await dispatch(replayQueue());
      if (selectSessionGeneration(getState()) !== generation) {
        return { status: 'notRecorded', error: { code: 'cancelled' } };
      }
      const pendingEntries = selectPendingEntries(getState());
      if (!pendingEntries.some(entry => entry.permitId === permitId)) {
        return dispatch(sendAction(permitId, action));
      }
    }
    return { status: 'notRecorded', error: { code: 'unreachable' } };
  };
}

/** Resolves to undefined on timeout or abort. The replay continues regardless. */
function waitForOutcome(
  replay: Promise<ReplayOutcomes>,
  actionId: string,
  signal: AbortSignal | undefined,
): Promise<SendOutcome | undefined> {
  return new Promise(resolve => {
    const timer = setTimeout(stopWaiting, OUTCOME_TIMEOUT_MS);
    function stopWaiting(outcome?: SendOutcome): void {
      clearTimeout(timer);
      resolve(outcome);
    }
    signal?.addEventListener('abort', () => stopWaiting());
    void replay.then(outcomes => stopWaiting(outcomes.get(actionId)));
  });
}

function sendStoredEntry(
  entry: QueueEntry,
  signal: AbortSignal | undefined,
): AppThunk<Promise<ActionOutcome>> {
  return async (dispatch, getState) => {
    const { actionId } = entry.action;
    dispatch(entryAppended(entry));
    const outcome =
      selectIsOnline(getState()) && !signal?.aborted
        ? await waitForOutcome(dispatch(replayQueue()), actionId, signal)
        : undefined;
    if (outcome?.status === 'refused') {
      await dispatch(acknowledgeConflict(entry));
    }
    dispatch(submissionSettled(actionId));
    if (outcome) {
      return outcome;
    }
    // After a restart, the action can only be shown on a cached permit.
    await dispatch(saveCache());
    return { status: 'queued', actionId };
  };
}

/**
 * Records a lock, test, removal or confirmation. A queueable action is written
 * to disk first, online too. The caller shows a refusal. One that arrives after
 * OUTCOME_TIMEOUT_MS, or after `signal` aborts, becomes a conflict. Never rejects.
 */
export function submitAction(
  { permitId, ...input }: ActionInput,
  signal?: AbortSignal,
): AppThunk<Promise<ActionOutcome>> {
  return async (dispatch, getState) => {
    const generation = selectSessionGeneration(getState());
    const view = selectPermitView(getState(), permitId);
    const point = view?.points?.find(row => row.pointId === input.pointId);
    if (!view || !point) {
      return { status: 'notRecorded', error: { code: 'unknown' } };
    }
    const lock = point.locks?.find(({ id }) => id === input.lockId);
    const action = {
      ...input,
      // The server has not assigned an id to a lock that is still queued.
      lockId: lock?.isPendingSync ? undefined : input.lockId,
      actionId: createUuid(),
      deviceTime: new Date().toISOString(),
    };
    if (!isQueueable(action, view.permit.state)) {
      return dispatch(sendDirectly(permitId, action));
    }

    let entry: QueueEntry;
    try {
      entry = await dispatch(getQueueStore()).appendEntry({
        action,
        permitId,
        permitNumber: view.permit.number,
        energyPointId: point.energyPointId,
        pointCode: point.code,
        unit: point.test?.unit,
        isFailure: isFailingReading(point, action),
      });
    } catch {
      return { status: 'notRecorded', error: { code: 'storage_failed' } };
    }
    const isSignedOut = selectSessionGeneration(getState()) !== generation;
    return isSignedOut
      ? { status: 'queued', actionId: action.actionId }
      : dispatch(sendStoredEntry(entry, signal));
  };
}
