import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { parseReading } from '../../../domain/parseReading';
import { isPassingReading, isPermitActive } from '../../../domain/permitView';
import type { TestStep } from '../../../domain/pointTask';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useAppSelector } from '../../../redux/hooks';
import { selectLocksAtPoint } from '../../../redux/permits/lockSelectors';
import { selectIsOnline } from '../../../redux/sync/selectors';
import { Identification } from '../components/Identification';
import { ReadingField } from '../components/ReadingField';
import { StepInstruction } from '../components/StepInstruction';
import { StepSheet } from '../components/StepSheet';
import { useActionSubmission } from '../hooks/useActionSubmission';
import { useLocalRefusal } from '../hooks/useLocalRefusal';
import { useOrderConfirmation } from '../hooks/useOrderConfirmation';
import { RefusalSheet } from '../outcomes/RefusalSheet';
import { TestOutcomeSheet } from '../outcomes/TestOutcomeSheet';

/** The values that a pass_fail test records. */
const PASSED_VALUE = 0;
const FAILED_VALUE = 1;

export function TestSheet({ step }: { step: TestStep }): ReactElement {
  const { t } = useTranslation();
  const { test } = step;
  const isOnline = useAppSelector(selectIsOnline);
  const isLockedInAnyPermit = useAppSelector(state =>
    selectLocksAtPoint(state, step.energyPointId).some(
      ({ permit, lock }) => isPermitActive(permit) && !lock.isRejected,
    ),
  );
  const { outcome, isSubmitting, submitFields, clearOutcome } =
    useActionSubmission(step);
  const refusal = useLocalRefusal('test');
  const confirmOrder = useOrderConfirmation({ type: 'test', point: step });
  const [text, setText] = useState('');
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const [submittedValue, setSubmittedValue] = useState<number>();
  const [isReportingFailure, setIsReportingFailure] = useState(false);
  useUnsavedChangesGuard(text !== '' && !isSubmitting && !outcome);

  const reading = parseReading(text);
  const isReadingFailure =
    reading.value !== undefined && !isPassingReading(test, reading.value);

  async function recordValue(measuredValue: number): Promise<void> {
    const isFailure = !isPassingReading(test, measuredValue);
    if (isFailure || (await confirmOrder())) {
      setSubmittedValue(measuredValue);
      await submitFields({ type: 'test', measuredValue }, { isFailure });
    }
  }

  async function recordReading(): Promise<void> {
    setIsErrorVisible(true);
    if (reading.value !== undefined) {
      await recordValue(reading.value);
    }
  }

  if (outcome && submittedValue !== undefined) {
    return (
      <TestOutcomeSheet
        step={step}
        measuredValue={submittedValue}
        outcome={outcome}
        onReturnToForm={clearOutcome}
      />
    );
  }
  if (refusal && !isReportingFailure) {
    // The server records a refused failure too, unless it knows that the point is unlocked.
    const canReportFailure =
      refusal.code !== 'permission_denied' &&
      (refusal.code !== 'point_not_locked' || isLockedInAnyPermit || !isOnline);
    return (
      <RefusalSheet
        step={{ type: 'test', point: step }}
        refusal={refusal}
        actions={
          canReportFailure && (
            <Button
              variant="danger"
              icon="warning"
              label={t('pointAction.refusal.reportEnergy')}
              onPress={() => setIsReportingFailure(true)}
            />
          )
        }
      />
    );
  }

  const footer =
    test.kind === 'pass_fail' ? (
      <ButtonRow>
        <Button
          variant="danger"
          icon="close"
          label={t('pointAction.test.failed')}
          isDisabled={isSubmitting}
          onPress={() => recordValue(FAILED_VALUE)}
        />
        <Button
          icon="checkmark"
          label={t('pointAction.test.passed')}
          isDisabled={isSubmitting || Boolean(refusal)}
          onPress={() => recordValue(PASSED_VALUE)}
        />
      </ButtonRow>
    ) : (
      <Button
        variant={isReadingFailure ? 'danger' : 'primary'}
        label={t(
          isReadingFailure
            ? 'pointAction.test.submitFailure'
            : 'pointAction.test.submit',
        )}
        isDisabled={Boolean(refusal) && !isReadingFailure}
        onPress={recordReading}
      />
    );

  return (
    <StepSheet step={step} footer={footer}>
      <StepInstruction step={step} />
      {refusal ? (
        <Notice tone="warning" message={t('pointAction.test.failureOnly')} />
      ) : (
        <Identification step={step} />
      )}
      {test.kind === 'measurement' && (
        <ReadingField
          test={test}
          text={text}
          onChangeText={setText}
          errorMessage={
            isErrorVisible && reading.error
              ? t(`reading.${reading.error}`)
              : undefined
          }
        />
      )}
      {isReadingFailure && (
        <Notice
          tone="danger"
          icon="warning"
          title={t('pointAction.test.energyTitle')}
          message={t('pointAction.test.energyMessage')}
        />
      )}
    </StepSheet>
  );
}
