import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { PointSheet } from '../../../components/plan/PointSheet';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import {
  selectMissingPoints,
  type PlanScope,
} from '../../../redux/floorPlans/markerSelectors';
import { useAppSelector } from '../../../redux/hooks';
import { useStyles } from '../styles';

/** Warns that the markers are not the whole isolation. The plan's room has no states for the rest. */
export function MissingPointsRow({
  scope,
}: {
  scope: PlanScope;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const points = useAppSelector(state => selectMissingPoints(state, scope));

  if (points.length === 0) {
    return null;
  }
  const label = t('floorPlan.missing.count', { count: points.length });
  return (
    <>
      <PressableScale
        label={label}
        onPress={() => setIsSheetOpen(true)}
        style={styles.missingRow}
      >
        <Icon name="eye-off-outline" color="warning" />
        <Text variant="label" color="warning" style={styles.growing}>
          {label}
        </Text>
        <Icon name="chevron-forward" color="textSecondary" />
      </PressableScale>
      {isSheetOpen && (
        <PointSheet
          title={t('floorPlan.missing.title')}
          points={points}
          planId={scope.plan.id}
          onSelect={point =>
            navigation.navigate('PointDetail', { pointId: point.id })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
