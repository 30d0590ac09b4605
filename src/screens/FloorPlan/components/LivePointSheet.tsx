import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PointSheet } from '../../../components/plan/PointSheet';
import { StateMarker } from '../../../components/StateMarker';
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
  const renderLeading = useCallback(
    (point: EnergyPoint) => (
      <PointState point={point} scope={scope} isLive={isLive} />
    ),
    [scope, isLive],
  );

  return (
    <PointSheet
      {...sheetProps}
      planId={scope.plan.id}
      emptyMessage={t('floorPlan.list.empty')}
      renderLeading={renderLeading}
      onSelect={point =>
        navigation.navigate('PointDetail', { pointId: point.id })
      }
    />
  );
}

function PointState({
  point,
  scope,
  isLive,
}: ScopeProps & { point: EnergyPoint }): ReactElement {
  const markerState = useAppSelector(state =>
    selectWorstState(state, scope, [point]),
  );
  return <StateMarker state={markerState} isLive={isLive} />;
}
