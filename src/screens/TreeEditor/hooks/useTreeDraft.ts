import { useMemo, useState } from 'react';

import {
  toTreeContent,
  type Outline,
  type TreeContent,
} from '../../../domain/treeOutline';
import type { TreeOverview } from '../../../services/api';

interface UnsavedEdits {
  /** The content after each edit, oldest first. Never empty. */
  history: TreeContent[];
  baseRevision: number;
}

export interface TreeDraft {
  content: TreeContent;
  /** The server revision that `content` is based on. */
  baseRevision: number;
  /** The version that publishing creates. */
  version: number;
  isDirty: boolean;
  /** True if there is a saved draft or an unsaved edit. */
  hasUnpublishedChanges: boolean;
  /** True if the server's tree changed after the first unsaved edit. */
  hasConflict: boolean;
  updateContent: (update: (content: TreeContent) => TreeContent) => void;
  updateOutline: (update: (outline: Outline) => Outline) => void;
  undoEdit: () => void;
  /** Takes the server's content as an edit, so that undoEdit restores the local content. */
  loadServerContent: () => void;
  markSaved: (savedContent: TreeContent, revision: number) => void;
}

/** Overlays unsaved edits on the server's tree. Without edits, `content` follows `overview`. */
export function useTreeDraft(overview: TreeOverview): TreeDraft {
  const serverTree = overview.draft ?? overview.published;
  const serverContent = useMemo(() => toTreeContent(serverTree), [serverTree]);
  const [edits, setEdits] = useState<UnsavedEdits>();
  const baseRevision = edits?.baseRevision ?? overview.revision;

  function updateContent(update: (content: TreeContent) => TreeContent): void {
    setEdits(current => {
      const history = current?.history ?? [];
      return {
        history: [...history, update(history.at(-1) ?? serverContent)],
        baseRevision: current?.baseRevision ?? overview.revision,
      };
    });
  }

  function undoEdit(): void {
    setEdits(current =>
      current && current.history.length > 1
        ? { ...current, history: current.history.slice(0, -1) }
        : undefined,
    );
  }

  function loadServerContent(): void {
    setEdits(
      current =>
        current && {
          history: [...current.history, serverContent],
          baseRevision: overview.revision,
        },
    );
  }

  function markSaved(savedContent: TreeContent, revision: number): void {
    // An edit made during the request remains unsaved.
    setEdits(current =>
      current && current.history.at(-1) !== savedContent
        ? { ...current, baseRevision: revision }
        : undefined,
    );
  }

  return {
    content: edits?.history.at(-1) ?? serverContent,
    baseRevision,
    version: overview.draft?.version ?? (overview.published?.version ?? 0) + 1,
    isDirty: edits !== undefined,
    hasUnpublishedChanges: edits !== undefined || overview.draft !== undefined,
    hasConflict: baseRevision !== overview.revision,
    updateContent,
    updateOutline: update =>
      updateContent(content => ({
        ...content,
        outline: update(content.outline),
      })),
    undoEdit,
    loadServerContent,
    markSaved,
  };
}
