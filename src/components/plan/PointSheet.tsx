import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../i18n/format';
import { formatMarkerState } from '../../i18n/formatMarkerState';
import { formatPointName } from '../../i18n/formatPoint';
import { selectCatalogue } from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { EnergyPoint, MarkerState } from '../../services/api';
import { EnergyTypeIcon } from '../EnergyTypeIcon';
import { OptionSheet } from '../OptionSheet';
import { StateMarker } from '../StateMarker';

interface PointSheetProps {
  title: string;
  points: readonly EnergyPoint[];
  /** The displayed plan. The row of a point that is not on it says where the point is. */
  planId: string;
  emptyMessage?: string;
  /** The state of each of `points`, in the same order. Without it, rows show the energy type. */
  markerStates?: readonly MarkerState[];
  isLive?: boolean;
  onSelect: (point: EnergyPoint) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

/** A searchable list of energy points. */
export function PointSheet({
  points,
  planId,
  markerStates,
  isLive = false,
  onSelect,
  ...sheetProps
}: PointSheetProps): ReactElement {
  const { t } = useTranslation();
  const { energyPoints, equipment, floorPlans } =
    useAppSelector(selectCatalogue);
  const options = useMemo(() => {
    const planTexts = new Map<string | undefined, string>(
      Object.values(floorPlans).map(({ id, name }) => [
        id,
        t('floorPlan.onPlan', { name }),
      ]),
    );
    planTexts.set(undefined, t('floorPlan.notPlaced'));
    planTexts.delete(planId);
    return points.map((point, index) => {
      const state = markerStates?.[index];
      return {
        value: point.id,
        label: joinDetails(point.code, formatPointName(point)),
        description: joinDetails(
          state && formatMarkerState(state, isLive),
          equipment[point.equipmentId]?.code,
          planTexts.get(point.planId),
        ),
        leading: state ? (
          <StateMarker state={state} isLive={isLive} />
        ) : (
          <EnergyTypeIcon energyType={point.energyType} />
        ),
      };
    });
  }, [points, planId, equipment, floorPlans, markerStates, isLive, t]);

  function selectPoint(pointId: string): void {
    const point = energyPoints[pointId];
    sheetProps.onClose();
    if (point) {
      onSelect(point);
    }
  }

  return (
    <OptionSheet
      isOpen
      options={options}
      onSelect={selectPoint}
      {...sheetProps}
    />
  );
}
