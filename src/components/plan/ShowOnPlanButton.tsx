import type { ReactElement } from 'react';

import { useShowOnPlan } from '../../hooks/useShowOnPlan';
import { HeaderButton } from '../HeaderButton';

interface ShowOnPlanButtonProps {
  permitId: string;
  pointId?: string;
}

export function ShowOnPlanButton({
  permitId,
  pointId,
}: ShowOnPlanButtonProps): ReactElement | null {
  const action = useShowOnPlan(permitId, pointId);
  return action ? <HeaderButton {...action} /> : null;
}
