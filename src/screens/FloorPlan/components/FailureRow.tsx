import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { StateMarker } from '../../../components/StateMarker';
import type { PointView } from '../../../domain/permitView';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useNow } from '../../../hooks/useNow';
import { i18n } from '../../../i18n';
import { formatAge, joinDetails } from '../../../i18n/format';
import { formatPointName, formatTestReading } from '../../../i18n/formatPoint';
import { selectFailedReading } from '../../../redux/floorPlans/markerSelectors';
import { useAppSelector } from '../../../redux/hooks';
import type { EnergyPoint } from '../../../services/api';
import type { ScopeProps } from '../types';

interface FailureRowProps extends ScopeProps {
  points: [EnergyPoint, ...EnergyPoint[]];
  onOpenList: () => void;
}

/** "2.4 bar · Marcus Lee · 1 minute ago" */
function describeReading(reading: PointView, now: number): string {
  const { test, measuredValue, actorName, at } = reading;
  const value = formatTestReading(test, measuredValue);
  return reading.hasPendingFailure
    ? joinDetails(value, i18n.t('common.pendingSync'))
    : joinDetails(value, actorName, at && formatAge(at, now));
}

export function FailureRow({
  scope,
  isLive,
  points,
  onOpenList,
}: FailureRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [point] = points;
  const reading = useAppSelector(state =>
    selectFailedReading(state, scope, point.id),
  );
  const title = t('floorPlan.failure.title', {
    count: points.length,
    code: point.code,
  });
  const leading = <StateMarker state="failed" isLive={isLive} />;
  useAnnouncement([title]);

  if (points.length > 1) {
    return (
      <ListRow
        title={title}
        subtitle={t('floorPlan.failure.openList')}
        leading={leading}
        onPress={onOpenList}
      />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={
        reading ? describeReading(reading, now) : formatPointName(point)
      }
      leading={leading}
      onPress={() => navigation.navigate('PointDetail', { pointId: point.id })}
    />
  );
}
