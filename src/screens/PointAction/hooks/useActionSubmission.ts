import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useDependencies } from '../../../device/DependenciesContext';
import type { PointView } from '../../../domain/permitView';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectConflict } from '../../../redux/queue/selectors';
import {
  submitAction,
  type ActionInput,
  type ActionOutcome,
} from '../../../redux/queue/submitAction';
import { toApiError } from '../../../services/apiError';
import { usePointAction } from '../PointActionContext';
import { useStepTagUid } from './useStepTagUid';

type ActionFields = Pick<
  ActionInput,
  | 'type'
  | 'lockNumber'
  | 'measuredValue'
  | 'lockId'
  | 'overrideReason'
  | 'confirmationReason'
>;

export interface ActionSubmission {
  outcome?: ActionOutcome;
  isSubmitting: boolean;
  submitFields: (
    fields: ActionFields,
    options?: { isFailure: boolean },
  ) => Promise<void>;
  /** Returns to the form, which still holds its input. */
  clearOutcome: () => void;
}

export function useActionSubmission(step: PointView): ActionSubmission {
  const dispatch = useAppDispatch();
  const { haptics } = useDependencies();
  const { permit } = usePointAction();
  const tagUid = useStepTagUid(step);
  // Captured when the form opens, so the server refuses a pass that predates a colleague's failure.
  const [basePermitVersion] = useState(permit.version);
  const [outcome, setOutcome] = useState<ActionOutcome>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const controllerRef = useRef<AbortController>(undefined);

  // A queued action can be refused while the sheet still shows it as recorded.
  const lateRefusal = useAppSelector(state =>
    outcome?.status === 'queued'
      ? selectConflict(state, outcome.actionId)?.refusal
      : undefined,
  );
  useEffect(() => {
    if (lateRefusal) {
      haptics.play('error');
      setOutcome({ status: 'refused', error: toApiError(lateRefusal) });
    }
  }, [haptics, lateRefusal]);

  // After an abort, the queue keeps a refusal as a conflict, because this sheet cannot show it.
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function submitFields(
    fields: ActionFields,
    { isFailure } = { isFailure: false },
  ): Promise<void> {
    Keyboard.dismiss();
    setIsSubmitting(true);
    controllerRef.current = new AbortController();
    const nextOutcome = await dispatch(
      submitAction(
        {
          ...fields,
          permitId: permit.id,
          pointId: step.pointId,
          tagUid,
          basePermitVersion,
          expectedPermitState: permit.state,
        },
        controllerRef.current.signal,
      ),
    );
    if (isFailure || 'error' in nextOutcome) {
      haptics.play('error');
    } else {
      haptics.play(nextOutcome.status === 'accepted' ? 'success' : 'warning');
    }
    setOutcome(nextOutcome);
    setIsSubmitting(false);
  }

  return {
    outcome,
    isSubmitting,
    submitFields,
    clearOutcome: () => setOutcome(undefined),
  };
}
