import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useToast } from '../../../hooks/useToast';
import { getErrorMessage } from '../../../services/errorMessages';
import type { TreeCommands } from '../hooks/useTreeCommands';
import type { TreeDraft } from '../hooks/useTreeDraft';
import { FooterNotices } from './FooterNotices';

interface ConflictFooterProps {
  draft: TreeDraft;
  commands: TreeCommands;
  serverRevision: number;
}

export function ConflictFooter({
  draft,
  commands,
  serverRevision,
}: ConflictFooterProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const title = t('tree.editor.conflict.title');
  const message = t('tree.editor.conflict.message');
  const { error } = commands;
  useAnnouncement([title, message]);

  function loadServerContent(): void {
    commands.clearError();
    draft.loadServerContent();
    showToast({ tone: 'neutral', message: t('tree.editor.conflict.loaded') });
  }

  return (
    <>
      <FooterNotices>
        {error && error.code !== 'version_conflict' && (
          <Notice tone="danger" message={getErrorMessage(error)} />
        )}
        <Notice tone="warning" title={title} message={message} />
      </FooterNotices>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('tree.editor.conflict.loadTheirs')}
          onPress={loadServerContent}
        />
        <Button
          label={t('tree.editor.conflict.saveMine')}
          disabledReason={offlineReason}
          onPress={() => commands.saveDraft(serverRevision)}
        />
      </ButtonRow>
    </>
  );
}
