import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../i18n/format';
import { formatPointName } from '../../i18n/formatPoint';
import { selectCatalogue } from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { EnergyPoint } from '../../services/api';
import { EnergyTypeIcon } from '../EnergyTypeIcon';
import { OptionSheet } from '../OptionSheet';

interface PointSheetProps {
  title: string;
  points: readonly EnergyPoint[];
  /** The displayed plan. The row of a point that is not on it says where the point is. */
  planId: string;
  emptyMessage?: string;
  renderLeading?: (point: EnergyPoint) => ReactNode;
  onSelect: (point: EnergyPoint) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

function renderEnergyType(point: EnergyPoint): ReactNode {
  return <EnergyTypeIcon energyType={point.energyType} />;
}

/** A searchable list of energy points. */
export function PointSheet({
  points,
  planId,
  renderLeading = renderEnergyType,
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
    return points.map(point => ({
      value: point.id,
      label: joinDetails(point.code, formatPointName(point)),
      description: joinDetails(
        equipment[point.equipmentId]?.code,
        planTexts.get(point.planId),
      ),
      leading: renderLeading(point),
    }));
  }, [points, planId, equipment, floorPlans, renderLeading, t]);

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
