import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { ResultPanel } from '../../../components/ResultPanel';
import { SheetFrame } from '../../../components/SheetFrame';
import { isPassingReading } from '../../../domain/permitView';
import type { TestStep } from '../../../domain/pointTask';
import { joinDetails } from '../../../i18n/format';
import { formatTestReading } from '../../../i18n/formatPoint';
import type { ActionOutcome } from '../../../redux/queue/submitAction';
import { BackToPermitButton } from '../components/BackToPermitButton';
import { CallIssuerButton } from '../components/CallIssuerButton';
import { usePointAction } from '../PointActionContext';
import { ResultSheet } from './ResultSheet';
import { SubmissionErrorSheet } from './SubmissionErrorSheet';

interface TestOutcomeSheetProps {
  step: TestStep;
  measuredValue: number;
  outcome: ActionOutcome;
  onReturnToForm: () => void;
}

export function TestOutcomeSheet({
  step,
  measuredValue,
  outcome,
  onReturnToForm,
}: TestOutcomeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { lockStep, testSteps, isLive } = usePointAction();
  const { code, test } = step;
  const isFailure = !isPassingReading(test, measuredValue);
  const reading = formatTestReading(test, measuredValue);

  if ('error' in outcome && !outcome.error.isRecorded) {
    return (
      <SubmissionErrorSheet
        step={{ type: 'test', point: step }}
        outcome={outcome}
        isFailure={isFailure}
        onReturnToForm={onReturnToForm}
      />
    );
  }
  if (isFailure) {
    return <FailureSheet code={code} reading={reading} />;
  }
  if (outcome.status === 'queued') {
    return (
      <ResultSheet
        icon="speedometer"
        tone="neutral"
        title={t('pointAction.result.readingSaved')}
        subtitle={reading}
      />
    );
  }
  // A colleague's failure can arrive while this sheet still shows the pass.
  if (
    testSteps.some(
      ({ pointId, state }) => pointId === step.pointId && state === 'failed',
    )
  ) {
    return <FailureSheet code={lockStep.code} />;
  }
  const isIsolated = isLive && lockStep.markerState === 'tested';
  return (
    <ResultSheet
      icon={isIsolated ? 'shield-checkmark' : 'speedometer'}
      tone={isIsolated ? 'success' : 'warning'}
      title={t('pointAction.result.passed', { code })}
      subtitle={reading}
    />
  );
}

function FailureSheet({
  code,
  reading,
}: {
  code: string;
  reading?: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permit } = usePointAction();
  const title = t('pointAction.result.failed', { code });

  return (
    <SheetFrame
      label={title}
      onClose={navigation.goBack}
      footer={
        <>
          <CallIssuerButton />
          <BackToPermitButton />
        </>
      }
    >
      <ResultPanel
        icon="warning"
        tone="danger"
        title={title}
        subtitle={joinDetails(
          reading,
          permit.hasPendingFailure ? t('common.pendingSync') : undefined,
        )}
      >
        <Notice
          tone="danger"
          title={t('pointAction.test.energyTitle')}
          message={t(
            permit.hasPendingFailure
              ? 'pointAction.result.queuedFailureMessage'
              : 'pointAction.result.failedMessage',
          )}
        />
      </ResultPanel>
    </SheetFrame>
  );
}
