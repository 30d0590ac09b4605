import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { StateMarker } from '../../../components/StateMarker';
import type { PointView } from '../../../domain/permitView';
import type { PointTask } from '../../../domain/tasks';
import { i18n } from '../../../i18n';
import { formatReading, joinDetails } from '../../../i18n/format';
import { useAppSelector } from '../../../redux/hooks';
import { selectAreOwnPointsLive } from '../../../redux/live/selectors';
import { selectPermitPoints } from '../../../redux/permits/selectors';

function describePoint({ name, test }: PointView): string | undefined {
  if (!test) {
    return name;
  }
  return test.kind === 'pass_fail'
    ? i18n.t('home.tasks.passOrFail')
    : i18n.t('home.tasks.expectedReading', {
        reading: formatReading(test.expectedValue, test.unit),
      });
}

export function PointTaskRow({ task }: { task: PointTask }): ReactElement {
  const { type, permit, point } = task;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLive = useAppSelector(state =>
    selectAreOwnPointsLive(state, permit.id),
  );
  const markerState = useAppSelector(
    state =>
      selectPermitPoints(state, permit.id)?.find(
        row => row.pointId === point.energyPointId,
      )?.markerState,
  );
  const titleKey =
    point.state === 'failed' && type === 'test' ? 'retest' : type;

  return (
    <ListRow
      title={t(`home.tasks.${titleKey}`, { name: point.code })}
      subtitle={joinDetails(describePoint(point), permit.equipmentCode)}
      leading={
        markerState && <StateMarker state={markerState} isLive={isLive} />
      }
      onPress={() =>
        navigation.navigate(
          point.isScanRequired ? 'PermitScan' : 'PointAction',
          {
            permitId: permit.id,
            pointId: point.pointId,
          },
        )
      }
    />
  );
}
