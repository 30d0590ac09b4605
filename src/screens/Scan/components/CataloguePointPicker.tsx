import { createSelector } from '@reduxjs/toolkit';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { LazyOptionSheet } from '../../../components/OptionSheet';
import { PointIcon } from '../../../components/PointIcon';
import type { CataloguePoint } from '../../../domain/cataloguePoint';
import { joinDetails } from '../../../i18n/format';
import { formatPointName } from '../../../i18n/formatPoint';
import { findPointEquipment } from '../../../redux/catalogue/findPointEquipment';
import { isPointArchived } from '../../../redux/catalogue/isPointArchived';
import { selectMyPoints } from '../../../redux/catalogue/selectMyPoints';
import {
  selectCatalogue,
  selectIsCatalogueUnread,
} from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';

interface CataloguePointPickerProps {
  onSelect: (pointId: string) => void;
  onClose: () => void;
}

const selectPointsInUse = createSelector([selectCatalogue], catalogue =>
  [
    ...Object.values(catalogue.energyPoints),
    ...Object.values(catalogue.testPoints),
  ].filter(point => !isPointArchived(catalogue, point)),
);

/** Lists every point in use, starting with those in the user's open permits. */
export function CataloguePointPicker({
  onSelect,
  onClose,
}: CataloguePointPickerProps): ReactElement {
  const { t } = useTranslation();
  const catalogue = useAppSelector(selectCatalogue);
  const isUnread = useAppSelector(selectIsCatalogueUnread);
  const allPoints = useAppSelector(selectPointsInUse);
  const myPoints = useAppSelector(selectMyPoints, shallowEqual);

  const points = useMemo(() => {
    const firstPoints = new Set(myPoints);
    return [...firstPoints].concat(
      allPoints.filter(point => !firstPoints.has(point)),
    );
  }, [myPoints, allPoints]);

  const testName = t('catalogue.zeroEnergyTest');
  const getOption = useCallback(
    (point: CataloguePoint) => {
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
    },
    [catalogue, testName],
  );

  return (
    <LazyOptionSheet
      isOpen
      title={t('scan.manual.title')}
      items={points}
      getOption={getOption}
      emptyMessage={t(
        isUnread ? 'scan.manual.loading' : 'scan.manual.noPoints',
      )}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
