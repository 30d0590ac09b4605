import { createSelector } from '@reduxjs/toolkit';
import type { QueueEntry } from '../../domain/queuedAction';
import type { RootState } from '../types';

const selectEntries = (state: RootState): QueueEntry[] => state.queue.entries;

/** Entries for which no sheet is waiting. */
const selectUnattendedEntries = createSelector(
  [selectEntries, (state: RootState) => state.queue.awaitedActionIds],
  (entries, awaitedActionIds) =>
    entries.filter(entry => !awaitedActionIds.includes(entry.action.actionId)),
);

/** Actions that the server has not answered, in recording order. */
export const selectPendingEntries = createSelector([selectEntries], entries =>
  entries.filter(entry => !entry.refusal),
);

/** Refused actions that the user has not acknowledged. */
export const selectConflicts = createSelector(
  [selectUnattendedEntries],
  entries => entries.filter(entry => entry.refusal),
);

export const selectConflict = (
  state: RootState,
  actionId: string,
): QueueEntry | undefined =>
  selectConflicts(state).find(entry => entry.action.actionId === actionId);

/** Pending actions that the user has been told are "pending sync". */
export const selectDeferredEntries = createSelector(
  [selectUnattendedEntries],
  entries => entries.filter(entry => !entry.refusal),
);

export const selectHasDeferredEntries = (state: RootState): boolean =>
  selectDeferredEntries(state).length > 0;

export const selectIsActionAwaited = (
  state: RootState,
  actionId: string,
): boolean => state.queue.awaitedActionIds.includes(actionId);

export const selectUnreadableFileNames = (state: RootState): string[] =>
  state.queue.unreadableFileNames;

/** The number of conflicts and unreadable files. */
export const selectUnacknowledgedCount = (state: RootState): number =>
  selectConflicts(state).length + selectUnreadableFileNames(state).length;
