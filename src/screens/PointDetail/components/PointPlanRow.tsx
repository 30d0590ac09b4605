import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { PlanThumbnail } from '../../../components/plan/PlanThumbnail';
import { RowGroup } from '../../../components/RowGroup';
import { useCanEditLocations } from '../../../hooks/useCanEditLocations';
import { isPointArchived } from '../../../redux/catalogue/isPointArchived';
import { selectCatalogue } from '../../../redux/catalogue/selectors';
import {
  selectEquipmentPlans,
  selectMarkerPoint,
  selectPointPlan,
} from '../../../redux/floorPlans/selectors';
import { useAppSelector } from '../../../redux/hooks';

/** Opens the plan of a point of either type, or offers an editor to place the point. */
export function PointPlanRow({
  pointId,
}: {
  pointId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEditLocations();
  const catalogue = useAppSelector(selectCatalogue);
  const point = useAppSelector(state => selectMarkerPoint(state, pointId));
  const plan = useAppSelector(state => selectPointPlan(state, pointId));
  const nearestPlan = useAppSelector(
    state => point && selectEquipmentPlans(state, point.equipmentId)[0],
  );

  if (!point || isPointArchived(catalogue, point)) {
    return null;
  }
  if (plan) {
    return (
      <RowGroup>
        <ListRow
          title={t('floorPlan.showOnPlan')}
          subtitle={plan.name}
          leading={<PlanThumbnail plan={plan} />}
          onPress={() =>
            navigation.navigate('FloorPlan', { planId: plan.id, pointId })
          }
        />
      </RowGroup>
    );
  }
  const locationId = catalogue.equipment[point.equipmentId]?.locationId;
  if (!canEdit || !nearestPlan || nearestPlan.locationId !== locationId) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        title={t('floorPlan.placeOnPlan')}
        subtitle={nearestPlan.name}
        leading={<IconCircle icon="map-outline" />}
        onPress={() =>
          navigation.navigate('FloorPlanEditor', {
            planId: nearestPlan.id,
            pointId: point.id,
          })
        }
      />
    </RowGroup>
  );
}
