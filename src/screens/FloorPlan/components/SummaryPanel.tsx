import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { PlanPanel } from '../../../components/plan/PlanPanel';
import { formatMarkerState } from '../../../i18n/formatMarkerState';
import {
  selectPointsByState,
  selectScopePoints,
} from '../../../redux/floorPlans/markerSelectors';
import { useAppSelector } from '../../../redux/hooks';
import type { MarkerState } from '../../../services/api';
import { useStyles } from '../styles';
import type { ScopeProps } from '../types';
import { CountTile } from './CountTile';
import { FailureRow } from './FailureRow';
import { LivePointSheet } from './LivePointSheet';
import { MissingPointsRow } from './MissingPointsRow';
import { PointListRow } from './PointListRow';

const MARKER_STATES = ['unlocked', 'locked', 'tested', 'failed'] as const;

export function SummaryPanel(scopeProps: ScopeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scope, isLive } = scopeProps;
  const [list, setList] = useState<{ markerState?: MarkerState }>();
  const listedPoints = useAppSelector(
    state =>
      list?.markerState
        ? selectPointsByState(state, scope)[list.markerState]
        : selectScopePoints(state, scope),
    shallowEqual,
  );
  const [failedPoint, ...otherFailedPoints] = useAppSelector(
    state => selectPointsByState(state, scope).failed,
    shallowEqual,
  );

  return (
    <PlanPanel>
      <View style={styles.tiles}>
        {MARKER_STATES.map(markerState => (
          <CountTile
            key={markerState}
            {...scopeProps}
            markerState={markerState}
            onPress={() => setList({ markerState })}
          />
        ))}
      </View>
      {failedPoint ? (
        <FailureRow
          {...scopeProps}
          points={[failedPoint, ...otherFailedPoints]}
          onOpenList={() => setList({ markerState: 'failed' })}
        />
      ) : (
        <PointListRow scope={scope} onPress={() => setList({})} />
      )}
      <MissingPointsRow scope={scope} />
      {list && (
        <LivePointSheet
          {...scopeProps}
          title={
            list.markerState
              ? formatMarkerState(list.markerState, isLive)
              : t('floorPlan.list.title')
          }
          points={listedPoints}
          onClose={() => setList(undefined)}
        />
      )}
    </PlanPanel>
  );
}
