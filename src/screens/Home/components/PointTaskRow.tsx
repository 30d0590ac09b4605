import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { PressableScale } from '../../../components/PressableScale';
import { StateMarker } from '../../../components/StateMarker';
import { Text } from '../../../components/Text';
import type { PointView } from '../../../domain/permitView';
import type { StepTask } from '../../../domain/tasks';
import { useEligibility } from '../../../hooks/useEligibility';
import { i18n } from '../../../i18n';
import { formatReading, joinDetails } from '../../../i18n/format';
import { selectPointPlan } from '../../../redux/floorPlans/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { selectAreOwnPointsLive } from '../../../redux/live/selectors';
import { selectPermitPoints } from '../../../redux/permits/selectors';
import { useStyles } from '../styles';

function describePoint({ name, test }: PointView): string | undefined {
  if (!test) {
    return name;
  }
  return test.kind === 'pass_fail'
    ? i18n.t('catalogue.passFail')
    : i18n.t('home.tasks.expectedReading', {
        reading: formatReading(test.expectedValue, test.unit),
      });
}

export function PointTaskRow({ task }: { task: StepTask }): ReactElement {
  const { type, permit, point } = task;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const plan = useAppSelector(state => selectPointPlan(state, point.pointId));
  const isLive = useAppSelector(state =>
    selectAreOwnPointsLive(state, permit.id),
  );
  const markerState = useAppSelector(
    state =>
      selectPermitPoints(state, permit.id)?.find(
        row => row.pointId === point.energyPointId,
      )?.markerState,
  );
  const eligibility = useEligibility(permit.siteId, point.energyType);
  const result =
    type === 'lock' || type === 'test' ? eligibility?.[type] : undefined;
  const warning =
    result?.isEligible === false
      ? t('home.tasks.ineligible', { reason: result.reason })
      : undefined;
  const titleKey =
    point.state === 'failed' && type === 'test' ? 'retest' : type;
  const title = t(`home.tasks.${titleKey}`, { name: point.code });
  const subtitle = joinDetails(describePoint(point), permit.equipmentCode);
  const params = { permitId: permit.id, pointId: point.pointId };

  return (
    <View style={styles.task}>
      <View style={styles.taskRow}>
        <ListRow
          title={title}
          subtitle={subtitle}
          label={[title, subtitle, warning].filter(Boolean).join(', ')}
          leading={
            markerState && <StateMarker state={markerState} isLive={isLive} />
          }
          onPress={() =>
            navigation.navigate(
              point.isScanRequired ? 'PermitScan' : 'PointAction',
              params,
            )
          }
        >
          {warning && (
            <Text variant="detail" color="warning">
              {warning}
            </Text>
          )}
        </ListRow>
      </View>
      {plan && (
        <PressableScale
          label={t('floorPlan.showPointOnPlan', { code: point.code })}
          onPress={() =>
            navigation.navigate('FloorPlan', { ...params, planId: plan.id })
          }
          style={styles.planButton}
        >
          <Icon name="map-outline" size={22} color="primary" />
        </PressableScale>
      )}
    </View>
  );
}
