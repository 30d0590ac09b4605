import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReenergiseWarning } from '../../../components/ReenergiseWarning';
import { isPermitActive } from '../../../domain/permitView';
import { joinDetails } from '../../../i18n/format';
import type { ActionOutcome } from '../../../redux/queue/submitAction';
import { useOtherPermitNumbers } from '../hooks/useOtherPermitNumbers';
import { usePointAction } from '../PointActionContext';
import { ResultSheet } from './ResultSheet';
import { SubmissionErrorSheet } from './SubmissionErrorSheet';

interface RemovalOutcomeSheetProps {
  outcome: ActionOutcome;
  onReturnToForm: () => void;
}

export function RemovalOutcomeSheet({
  outcome,
  onReturnToForm,
}: RemovalOutcomeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { permit, lockStep } = usePointAction();
  const cachedPermitNumbers = useOtherPermitNumbers();

  if ('error' in outcome) {
    return (
      <SubmissionErrorSheet
        step={{ type: 'remove', point: lockStep }}
        outcome={outcome}
        onReturnToForm={onReturnToForm}
      />
    );
  }
  const otherPermitNumbers =
    outcome.status === 'accepted'
      ? (outcome.result.otherPermitNumbers ?? [])
      : cachedPermitNumbers;
  const mustStayIsolated =
    isPermitActive(permit) ||
    Boolean(lockStep.locks?.length) ||
    otherPermitNumbers.length > 0;
  const restoreMessage =
    outcome.status === 'queued'
      ? t('pointAction.result.restoreUnchecked')
      : lockStep.normalState &&
        t('pointAction.result.restore', { state: lockStep.normalState });

  return (
    <ResultSheet
      icon="lock-open"
      tone="neutral"
      title={t('pointAction.result.removed')}
      subtitle={joinDetails(lockStep.code, lockStep.name)}
      message={
        mustStayIsolated
          ? t('pointAction.result.leaveIsolated')
          : restoreMessage
      }
    >
      <ReenergiseWarning permitNumbers={otherPermitNumbers} />
    </ResultSheet>
  );
}
