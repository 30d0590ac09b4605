import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { EnergyTypeIcon } from '../../../components/EnergyTypeIcon';
import { PointSheet } from '../../../components/plan/PointSheet';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { selectCatalogue } from '../../../redux/catalogue/selectors';
import { selectSitePoints } from '../../../redux/floorPlans/selectors';
import { useAppSelector } from '../../../redux/hooks';
import type { EnergyPoint, FloorPlan } from '../../../services/api';
import type { PlanPositions } from '../hooks/usePlanPositions';
import type { PointDrag } from '../hooks/usePointDrag';
import { useStyles } from '../styles';
import { SaveStatus } from './SaveStatus';

interface PointTrayProps {
  plan: FloorPlan;
  positions: PlanPositions;
  drag: PointDrag;
  onSelect: (point: EnergyPoint) => void;
}

/** The unplaced points of the plan's location, and a search of the whole site. */
export function PointTray({
  plan,
  positions,
  drag,
  onSelect,
}: PointTrayProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'floorPlan.editor' });
  const styles = useStyles();
  const { unplacedPoints, isSaving } = positions;
  const { equipment, locations } = useAppSelector(selectCatalogue);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const sitePoints = useAppSelector(state =>
    isSearchOpen
      ? selectSitePoints(state, locations[plan.locationId]?.siteId)
      : undefined,
  );

  function renderPoint({ item: point }: { item: EnergyPoint }): ReactElement {
    return (
      <GestureDetector
        gesture={drag.createTrayGesture(point).enabled(!isSaving)}
      >
        <View collapsable={false}>
          <PressableScale
            label={t('place', { code: point.code })}
            disabled={isSaving}
            onPress={() => onSelect(point)}
            style={styles.trayItem}
          >
            <EnergyTypeIcon energyType={point.energyType} size={36} />
            <View>
              <Text variant="label">{point.code}</Text>
              <Text variant="caption" color="textSecondary">
                {equipment[point.equipmentId]?.code}
              </Text>
            </View>
          </PressableScale>
        </View>
      </GestureDetector>
    );
  }

  return (
    <View style={styles.panelContent}>
      <View style={styles.line}>
        <Text role="heading" variant="section" style={styles.growing}>
          {t('tray', { count: unplacedPoints.length })}
        </Text>
        <TextLink
          label={t('findPoint')}
          onPress={() => setIsSearchOpen(true)}
        />
      </View>
      {unplacedPoints.length > 0 && (
        <FlatList
          horizontal
          data={unplacedPoints}
          renderItem={renderPoint}
          showsHorizontalScrollIndicator={false}
          style={styles.tray}
          contentContainerStyle={styles.trayContent}
        />
      )}
      <SaveStatus positions={positions} />
      {sitePoints && (
        <PointSheet
          title={t('findPoint')}
          points={sitePoints}
          planId={plan.id}
          emptyMessage={t('noSitePoints')}
          onSelect={onSelect}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </View>
  );
}
