import type { ReactElement } from 'react';

import { PlanNotFound } from '../../components/plan/PlanNotFound';
import { Screen } from '../../components/Screen';
import type { AppScreenProps } from '../../navigation/types';
import {
  selectEnergyPoint,
  selectFloorPlan,
} from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import { EditorHeader } from './components/EditorHeader';
import { PlanEditor } from './components/PlanEditor';
import { ReviewNotice } from './components/ReviewNotice';

export function FloorPlanEditorScreen({
  route: { params },
}: AppScreenProps<'FloorPlanEditor'>): ReactElement {
  const plan = useAppSelector(state => selectFloorPlan(state, params.planId));
  const initialPoint = useAppSelector(state =>
    selectEnergyPoint(state, params.pointId),
  );

  if (!plan) {
    return <PlanNotFound />;
  }
  return (
    <Screen isScrollable={false} header={<EditorHeader plan={plan} />}>
      {plan.isReviewRequired && <ReviewNotice plan={plan} />}
      <PlanEditor plan={plan} initialPoint={initialPoint} />
    </Screen>
  );
}
