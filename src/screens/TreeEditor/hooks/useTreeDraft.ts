import { useMemo, useState } from 'react';

import {
  toTreeContent,
  type Outline,
  type TreeContent,
} from '../../../domain/treeOutline';
import type { TreeOverview } from '../../../services/api';

interface DraftState {
  content: TreeContent;
  /** The server revision that `content` is based on. */
  baseRevision: number;
}

export interface TreeDraft extends DraftState {
  /** The version that publishing creates. */
  version: number;
  isDirty: boolean;
  canUndo: boolean;
  /** True if there is a saved draft or an unsaved edit. */
  hasUnpublishedChanges: boolean;
  /** True if the server's tree changed after the first unsaved edit. */
  hasConflict: boolean;
  updateContent: (update: (content: TreeContent) => TreeContent) => void;
  updateOutline: (update: (outline: Outline) => Outline) => void;
  undoEdit: () => void;
  /** Replaces the unsaved edits, which undoEdit restores. */
  loadServerContent: () => void;
  markSaved: (savedContent: TreeContent, revision: number) => void;
}

/** Overlays unsaved edits on the server's tree. Without edits, `content` follows `overview`. */
export function useTreeDraft(overview: TreeOverview): TreeDraft {
  const serverTree = overview.draft ?? overview.published;
  const serverContent = useMemo(() => toTreeContent(serverTree), [serverTree]);
  const serverState = {
    content: serverContent,
    baseRevision: overview.revision,
  };
  // The state after each edit, oldest first. An undefined entry stands for serverState.
  const [history, setHistory] = useState<(DraftState | undefined)[]>([]);
  const { content, baseRevision } = history.at(-1) ?? serverState;
  const isDirty = content !== serverContent;

  function updateContent(update: (content: TreeContent) => TreeContent): void {
    setHistory(current => {
      const state = current.at(-1) ?? serverState;
      return [...current, { ...state, content: update(state.content) }];
    });
  }

  function markSaved(savedContent: TreeContent, revision: number): void {
    setHistory(current => {
      const state = current.at(-1);
      const isEditedDuringSave = state && state.content !== savedContent;
      return isEditedDuringSave ? [{ ...state, baseRevision: revision }] : [];
    });
  }

  return {
    content,
    baseRevision,
    version: overview.draft?.version ?? (overview.published?.version ?? 0) + 1,
    isDirty,
    canUndo: history.length > 0,
    hasUnpublishedChanges: isDirty || overview.draft !== undefined,
    hasConflict: baseRevision !== overview.revision,
    updateContent,
    updateOutline: update =>
      updateContent(current => ({
        ...current,
        outline: update(current.outline),
      })),
    undoEdit: () => setHistory(current => current.slice(0, -1)),
    loadServerContent: () => setHistory(current => [...current, undefined]),
    markSaved,
  };
}
