import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectPermitPlan,
  selectPointPlan,
} from '../../redux/floorPlans/selectors';
import { useAppSelector } from '../../redux/hooks';
import { HeaderButton } from '../HeaderButton';

interface ShowOnPlanButtonProps {
  permitId: string;
  pointId?: string;
}

/** A header action that opens the plan of the point, or else of the permit. Absent without one. */
export function ShowOnPlanButton({
  permitId,
  pointId,
}: ShowOnPlanButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = useAppSelector(state =>
    pointId
      ? selectPointPlan(state, pointId)
      : selectPermitPlan(state, permitId),
  );

  if (!plan) {
    return null;
  }
  return (
    <HeaderButton
      icon="map-outline"
      label={t('floorPlan.showOnPlan')}
      onPress={() =>
        navigation.navigate('FloorPlan', { planId: plan.id, permitId, pointId })
      }
    />
  );
}
