import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { OptionSheet } from '../../../components/OptionSheet';
import { PointIcon } from '../../../components/PointIcon';
import { joinDetails } from '../../../i18n/format';
import { formatPointName } from '../../../i18n/formatPoint';
import { isPointArchived } from '../../../redux/catalogue/isPointArchived';
import { selectCatalogue } from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import {
  selectMyPermits,
  selectPermitPoints,
} from '../../../redux/permits/selectors';
import type { RootState } from '../../../redux/types';
import { findPointEquipment } from '../findPointEquipment';

interface CataloguePointPickerProps {
  onSelect: (pointId: string) => void;
  onClose: () => void;
}

function selectMyPointIds(state: RootState): string[] {
  return selectMyPermits(state)
    .filter(permit => permit.isOpen)
    .flatMap(permit => selectPermitPoints(state, permit.id) ?? [])
    .map(point => point.pointId);
}

/** Lists every point in use, starting with those in the user's open permits. */
export function CataloguePointPicker({
  onSelect,
  onClose,
}: CataloguePointPickerProps): ReactElement {
  const { t } = useTranslation();
  const catalogue = useAppSelector(selectCatalogue);
  const myPointIds = useAppSelector(selectMyPointIds, shallowEqual);

  const options = useMemo(() => {
    const { energyPoints, testPoints } = catalogue;
    const testName = t('catalogue.zeroEnergyTest');
    const pointIds = new Set([
      ...myPointIds,
      ...Object.keys(energyPoints),
      ...Object.keys(testPoints),
    ]);
    return Array.from(pointIds)
      .flatMap(pointId => energyPoints[pointId] ?? testPoints[pointId] ?? [])
      .filter(point => !isPointArchived(catalogue, point))
      .map(point => {
        const equipment = findPointEquipment(catalogue, point);
        return {
          value: point.id,
          label: joinDetails(
            point.code,
            'device' in point ? formatPointName(point) : testName,
          ),
          description: joinDetails(equipment?.code, equipment?.name),
          leading: <PointIcon point={point} />,
        };
      });
  }, [catalogue, myPointIds, t]);

  return (
    <OptionSheet
      isOpen
      title={t('scan.manual.title')}
      options={options}
      emptyMessage={t('scan.manual.noPoints')}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
