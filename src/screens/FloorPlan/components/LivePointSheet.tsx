import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { PointSheet } from '../../../components/plan/PointSheet';
import { selectWorstState } from '../../../redux/floorPlans/markerSelectors';
import { useAppSelector } from '../../../redux/hooks';
import type { EnergyPoint } from '../../../services/api';
import type { ScopeProps } from '../types';

interface LivePointSheetProps extends ScopeProps {
  title: string;
  points: readonly EnergyPoint[];
  onClose: () => void;
}

/** Lists points of the plan with their states. A row opens the point's detail. */
export function LivePointSheet({
  scope,
  isLive,
  ...sheetProps
}: LivePointSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markerStates = useAppSelector(
    state =>
      sheetProps.points.map(point => selectWorstState(state, scope, [point])),
    shallowEqual,
  );

  return (
    <PointSheet
      {...sheetProps}
      planId={scope.plan.id}
      emptyMessage={t('floorPlan.list.empty')}
      markerStates={markerStates}
      isLive={isLive}
      onSelect={point =>
        navigation.navigate('PointDetail', { pointId: point.id })
      }
    />
  );
}
