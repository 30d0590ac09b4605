import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { PointIcon } from '../../../components/PointIcon';
import { joinDetails } from '../../../i18n/format';
import {
  formatEnergy,
  formatPointName,
  formatTestLimits,
} from '../../../i18n/formatPoint';
import { selectCatalogue } from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import type { EnergyPoint, TestPoint } from '../../../services/api';
import { findPointEquipment } from '../../Scan/findPointEquipment';

interface TagPointRowProps {
  point: EnergyPoint | TestPoint;
  trailing?: ReactNode;
}

export function TagPointRow({
  point,
  trailing,
}: TagPointRowProps): ReactElement {
  const equipment = useAppSelector(state =>
    findPointEquipment(selectCatalogue(state), point),
  );
  const details =
    'energyPointId' in point ? formatTestLimits(point) : formatEnergy(point);

  return (
    <ListRow
      title={joinDetails(point.code, formatPointName(point))}
      subtitle={joinDetails(equipment?.code, details)}
      leading={<PointIcon point={point} />}
      trailing={trailing}
    />
  );
}
