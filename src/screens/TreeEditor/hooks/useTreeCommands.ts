import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toTreeInput } from '../../../domain/treeOutline';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useToast } from '../../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useAppDispatch } from '../../../redux/hooks';
import {
  api,
  useDeleteTreeDraftMutation,
  usePublishTreeMutation,
  useSaveTreeDraftMutation,
  type Equipment,
} from '../../../services/api';
import { toApiError, type ApiError } from '../../../services/apiError';
import type { TreeDraft } from './useTreeDraft';

/** The commands never reject; a failure sets `error` until the next command. */
export interface TreeCommands {
  error?: ApiError;
  isSaving: boolean;
  clearError: () => void;
  saveDraft: (revision: number) => Promise<void>;
  publishDraft: () => Promise<void>;
  discardDraft: () => Promise<void>;
}

export function useTreeCommands(
  { id, code }: Equipment,
  draft: TreeDraft,
): TreeCommands {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const allowLeaving = useUnsavedChangesGuard(draft.isDirty);
  const [saveTreeDraft, { isLoading: isSaving }] = useSaveTreeDraftMutation();
  const [publishTree] = usePublishTreeMutation();
  const [deleteTreeDraft] = useDeleteTreeDraftMutation();
  const [error, setError] = useState<ApiError>();
  const { content, baseRevision, isDirty } = draft;

  async function runCommand(command: () => Promise<void>): Promise<void> {
    setError(undefined);
    try {
      await command();
    } catch (cause) {
      setError(toApiError(cause));
    }
  }

  /** Returns the new revision. */
  async function saveContent(revision: number): Promise<number> {
    const saved = await saveTreeDraft({
      id,
      treeInput: toTreeInput(content, revision),
    }).unwrap();
    // Without this, the previous draft would be displayed until getTree is refetched.
    dispatch(
      api.util.updateQueryData('getTree', { id }, overview => {
        overview.draft = saved;
        overview.revision = saved.revision;
      }),
    );
    draft.markSaved(content, saved.revision);
    return saved.revision;
  }

  function closeEditor(message: string): void {
    showToast({ message });
    // The user can navigate away during the request.
    if (navigation.isFocused()) {
      allowLeaving();
      navigation.goBack();
    }
  }

  async function saveDraft(revision: number): Promise<void> {
    await saveContent(revision);
    showToast({ message: t('tree.editor.saved') });
  }

  async function publishDraft(): Promise<void> {
    const revision = isDirty ? await saveContent(baseRevision) : baseRevision;
    const { version } = await publishTree({ id, revision }).unwrap();
    closeEditor(t('tree.publish.done', { version }));
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('tree.discard.title', { code }),
      message: t('tree.discard.message'),
      confirmLabel: t('tree.discard.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteTreeDraft({ id, revision: baseRevision }).unwrap();
      closeEditor(t('tree.discard.done'));
    }
  }

  return {
    error,
    isSaving,
    clearError: () => setError(undefined),
    saveDraft: revision => runCommand(() => saveDraft(revision)),
    publishDraft: () => runCommand(publishDraft),
    discardDraft: () => runCommand(discardDraft),
  };
}
