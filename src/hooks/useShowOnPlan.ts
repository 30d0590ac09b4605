import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../components/ActionMenu';
import {
  selectPermitPlan,
  selectPointPlan,
} from '../redux/floorPlans/selectors';
import { useAppSelector } from '../redux/hooks';
import { selectPermit } from '../redux/permits/selectors';

/** The action that opens the plan of a point in an open permit, or else of the permit, if there is one. */
export function useShowOnPlan(
  permitId: string,
  pointId?: string,
): MenuAction | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOpen = useAppSelector(state => selectPermit(state, permitId)?.isOpen);
  const plan = useAppSelector(state =>
    pointId
      ? selectPointPlan(state, pointId)
      : selectPermitPlan(state, permitId),
  );

  if (!isOpen || !plan) {
    return undefined;
  }
  return {
    icon: 'map-outline',
    label: t('floorPlan.showOnPlan'),
    onPress: () =>
      navigation.navigate('FloorPlan', { planId: plan.id, permitId, pointId }),
  };
}
