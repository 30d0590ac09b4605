import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { isPermitAssignee } from '../../../domain/permitView';
import { useEligibility } from '../../../hooks/useEligibility';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectUserId } from '../../../redux/session/selectors';
import { syncNow } from '../../../redux/sync/thunks';
import type { ApiError } from '../../../services/apiError';
import { usePointAction } from '../PointActionContext';

export interface Refusal {
  code: ApiError['code'];
  reason: string;
  /** What the user can do about it, if reason does not say. */
  advice?: string;
}

/** Returns the refusal that the cached data predicts, so it appears before a padlock is fitted. */
export function useLocalRefusal(type: 'lock' | 'test'): Refusal | undefined {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permit, lockStep } = usePointAction();
  const userId = useAppSelector(selectUserId);
  const eligibility = useEligibility(permit.siteId, lockStep.energyType)?.[
    type
  ];
  const isIneligible = eligibility?.isEligible === false;

  // A qualification may have been recorded since the last sync.
  useEffect(() => {
    if (isIneligible) {
      dispatch(syncNow());
    }
  }, [dispatch, isIneligible]);

  if (!isPermitAssignee(permit, userId)) {
    return {
      code: 'not_assigned',
      reason: t('pointAction.refusal.reasons.not_assigned'),
      advice: t('pointAction.refusal.advice.not_assigned'),
    };
  }
  if (isIneligible) {
    return eligibility;
  }
  if (type === 'test' && lockStep.state !== 'locked') {
    return {
      code: 'point_not_locked',
      reason: t('pointAction.refusal.reasons.point_not_locked', {
        code: lockStep.code,
      }),
      advice: t('pointAction.refusal.advice.point_not_locked'),
    };
  }
  return undefined;
}
