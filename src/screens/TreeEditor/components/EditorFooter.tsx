import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { StepItem } from '../../../components/tree/useStepItems';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsOnline } from '../../../redux/sync/selectors';
import type { TreeValidationError } from '../../../services/api';
import { getErrorMessage } from '../../../services/errorMessages';
import type { TreeCommands } from '../hooks/useTreeCommands';
import type { TreeDraft } from '../hooks/useTreeDraft';
import { FooterNotices } from './FooterNotices';

interface ValidationNoticeProps {
  items: readonly StepItem[];
  errors: readonly TreeValidationError[];
  onShowStep: (pointId: string) => void;
}

interface EditorFooterProps extends ValidationNoticeProps {
  draft: TreeDraft;
  commands: TreeCommands;
  onPublish: () => void;
}

export function EditorFooter({
  draft,
  commands,
  onPublish,
  ...validation
}: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const unchangedReason = draft.hasUnpublishedChanges
    ? undefined
    : t('tree.editor.unchanged', { version: draft.version - 1 });
  const disabledReason = isOnline ? unchangedReason : t('tree.editor.offline');

  return (
    <>
      <FooterNotices>
        {commands.error && (
          <Notice tone="danger" message={getErrorMessage(commands.error)} />
        )}
        <ValidationNotice {...validation} />
        {disabledReason && (
          <Text variant="caption" color="textSecondary" isCentered>
            {disabledReason}
          </Text>
        )}
      </FooterNotices>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('tree.editor.saveDraft')}
          isDisabled={disabledReason !== undefined}
          onPress={() => commands.saveDraft(draft.baseRevision)}
        />
        <Button
          label={t('tree.publish.action')}
          isDisabled={
            disabledReason !== undefined ||
            commands.isSaving ||
            validation.errors.length > 0
          }
          onPress={onPublish}
        />
      </ButtonRow>
    </>
  );
}

function ValidationNotice({
  items,
  errors,
  onShowStep,
}: ValidationNoticeProps): ReactElement | undefined {
  const { t } = useTranslation();
  const invalidStepIds = new Set(errors.map(error => error.stepId));
  const invalidSteps = items.filter(item => invalidStepIds.has(item.id));
  const [firstStep] = invalidSteps;

  if (!firstStep) {
    const treeError = errors.find(error => !error.stepId);
    return treeError && items.length === 0 ? (
      <Notice tone="neutral" title={treeError.reason} />
    ) : undefined;
  }
  return (
    <Notice
      tone="danger"
      title={t('tree.editor.invalid.title', { count: invalidSteps.length })}
      action={{
        label: t('tree.editor.invalid.action', { number: firstStep.number }),
        onPress: () => onShowStep(firstStep.pointId),
      }}
    />
  );
}
