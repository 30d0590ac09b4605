import { useTranslation } from 'react-i18next';

import {
  listRemainingSteps,
  type PermitStep,
} from '../../../domain/permitSteps';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useAppSelector } from '../../../redux/hooks';
import { selectUserId } from '../../../redux/session/selectors';
import { usePointAction } from '../PointActionContext';

/**
 * Returns a function that resolves to true if step may proceed. It asks only when step would skip
 * an earlier one; an additional lock or a retest skips nothing.
 */
export function useOrderConfirmation({
  type,
  point,
}: PermitStep): () => Promise<boolean> {
  const { t } = useTranslation();
  const { permit, points } = usePointAction();
  const userId = useAppSelector(selectUserId);
  const requestConfirmation = useConfirmation();

  return async function confirmOrder() {
    const [firstStep, ...laterSteps] = listRemainingSteps(
      permit,
      points,
      userId,
    ).filter(step => step.type !== 'confirm');
    if (
      !firstStep ||
      !laterSteps.some(
        step => step.type === type && step.point.pointId === point.pointId,
      )
    ) {
      return true;
    }
    return requestConfirmation({
      title: t('pointAction.order.title'),
      message: t('pointAction.order.message', {
        step: t(`pointAction.steps.${firstStep.type}`, {
          code: firstStep.point.code,
        }),
      }),
      confirmLabel: t('pointAction.order.confirm'),
      cancelLabel: t('pointAction.order.cancel'),
    });
  };
}
