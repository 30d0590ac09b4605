import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import {
  selectScopePoints,
  type PlanScope,
} from '../../../redux/floorPlans/markerSelectors';
import { selectPlanPoints } from '../../../redux/floorPlans/selectors';
import { useAppSelector } from '../../../redux/hooks';

interface PointListRowProps {
  scope: PlanScope;
  onPress: () => void;
}

/** Opens the list of the displayed points, or says why there are none. */
export function PointListRow({
  scope,
  onPress,
}: PointListRowProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'floorPlan.list' });
  const count = useAppSelector(state => selectScopePoints(state, scope).length);
  const hasPlacedPoints = useAppSelector(
    state => selectPlanPoints(state, scope.plan.id).length > 0,
  );
  const emptyReason = t(hasPlacedPoints ? 'changeFilter' : 'nonePlaced');

  return (
    <ListRow
      title={t('summary', { count })}
      subtitle={count > 0 ? t('open') : emptyReason}
      leading={<IconCircle icon="list" size={36} />}
      onPress={count > 0 ? onPress : undefined}
    />
  );
}
