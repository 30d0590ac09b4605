import type { QueueEntry } from '../../domain/queuedAction';
import { QueueStore } from '../../services/QueueStore';
import { selectServerUrl, selectUserId } from '../session/selectors';
import type { AppThunk } from '../types';
import { entryRemoved, queueLoaded, unreadableFileRemoved } from './slice';

/** Returns the signed-in user's queue store. */
export function getQueueStore(): AppThunk<QueueStore> {
  return (_dispatch, getState, { fileStore }) => {
    const serverUrl = selectServerUrl(getState());
    const userId = selectUserId(getState());
    if (!serverUrl || !userId) {
      throw new Error('the action queue requires a signed-in user');
    }
    return new QueueStore(fileStore, serverUrl, userId);
  };
}

export function loadQueue(
  serverUrl: string,
  userId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStore }) => {
    const queueStore = new QueueStore(fileStore, serverUrl, userId);
    dispatch(queueLoaded(await queueStore.readEntries()));
  };
}

/** If the file cannot be removed, the conflict returns at the next start. */
export function acknowledgeConflict(
  entry: QueueEntry,
): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(getQueueStore()).removeEntry(entry).catch(console.warn);
    dispatch(entryRemoved(entry.action.actionId));
  };
}

export function acknowledgeUnreadableFile(
  fileName: string,
): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(getQueueStore()).removeFile(fileName).catch(console.warn);
    dispatch(unreadableFileRemoved(fileName));
  };
}
