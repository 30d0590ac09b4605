import { createSelector } from '@reduxjs/toolkit';

import type { QueueEntry } from '../../domain/queuedAction';
import {
  selectConflicts,
  selectDeferredEntries,
  selectUnreadableFileNames,
} from '../../redux/queue/selectors';

export type ListItem = { key: string } & (
  | { type: 'heading'; section: 'conflict' | 'pending' }
  | { type: 'conflict'; entry: QueueEntry }
  | { type: 'unreadable'; fileName: string }
  | { type: 'pending'; entry: QueueEntry; isFirst: boolean; isLast: boolean }
);

function addHeading(
  section: 'conflict' | 'pending',
  items: ListItem[],
): ListItem[] {
  return items.length > 0
    ? [{ type: 'heading', key: section, section }, ...items]
    : [];
}

export const selectListItems = createSelector(
  [selectConflicts, selectUnreadableFileNames, selectDeferredEntries],
  (conflicts, unreadableFileNames, pendingEntries): ListItem[] => {
    const conflictItems = conflicts.map((entry): ListItem => ({
      type: 'conflict',
      key: entry.action.actionId,
      entry,
    }));
    const unreadableItems = unreadableFileNames.map((fileName): ListItem => ({
      type: 'unreadable',
      key: fileName,
      fileName,
    }));
    const pendingItems = pendingEntries.map((entry, index): ListItem => ({
      type: 'pending',
      key: entry.action.actionId,
      entry,
      isFirst: index === 0,
      isLast: index === pendingEntries.length - 1,
    }));
    return [
      ...addHeading('conflict', [...conflictItems, ...unreadableItems]),
      ...addHeading('pending', pendingItems),
    ];
  },
);
