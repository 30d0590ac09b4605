import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PlanNotFound } from '../../components/plan/PlanNotFound';
import { Screen } from '../../components/Screen';
import { useCanEditLocations } from '../../hooks/useCanEditLocations';
import type { AppScreenProps } from '../../navigation/types';
import { selectFloorPlan } from '../../redux/catalogue/selectors';
import {
  selectDefaultPlan,
  selectMarkerPoint,
} from '../../redux/floorPlans/selectors';
import { useAppSelector } from '../../redux/hooks';
import { PlanHeader } from './components/PlanHeader';
import { PlanViewer } from './components/PlanViewer';

export function FloorPlanScreen({
  navigation,
  route: { params = {} },
}: AppScreenProps<'FloorPlan'>): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCanEditLocations();
  const [planId, setPlanId] = useState(params.planId);
  const [filter, setFilter] = useState(params.permitId);
  const highlightedPoint = useAppSelector(state =>
    selectMarkerPoint(state, params.pointId),
  );
  const plan = useAppSelector(
    state => selectFloorPlan(state, planId) ?? selectDefaultPlan(state),
  );

  // The default plan depends on the open permits, and must not change while it is displayed.
  if (plan && plan.id !== planId) {
    setPlanId(plan.id);
  }

  if (!plan) {
    const addAction = {
      label: t('floorPlan.addPlan'),
      icon: 'add',
      onPress: () => navigation.navigate('FloorPlanForm', {}),
    } as const;
    return (
      <PlanNotFound
        emptyState={
          <EmptyState
            icon="map-outline"
            title={t('floorPlan.empty.title')}
            message={t(
              `floorPlan.empty.${canEdit ? 'editorMessage' : 'readerMessage'}`,
            )}
            action={canEdit ? addAction : undefined}
          />
        }
      />
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={<PlanHeader plan={plan} onPlanChange={setPlanId} />}
    >
      <PlanViewer
        key={plan.id}
        plan={plan}
        requestedFilter={filter}
        highlightedPointId={highlightedPoint?.id}
        onFilterChange={setFilter}
      />
    </Screen>
  );
}
