import type { ReactElement, ReactNode } from 'react';

import type { CataloguePoint } from '../../domain/cataloguePoint';
import { joinDetails } from '../../i18n/format';
import { formatEnergy, formatPointName } from '../../i18n/formatPoint';
import { findPointEquipment } from '../../redux/catalogue/findPointEquipment';
import { selectCatalogue } from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import { ListRow } from '../ListRow';
import { PointIcon } from '../PointIcon';

interface TagPointRowProps {
  point: CataloguePoint;
  trailing?: ReactNode;
}

export function TagPointRow({
  point,
  trailing,
}: TagPointRowProps): ReactElement {
  const equipment = useAppSelector(state =>
    findPointEquipment(selectCatalogue(state), point),
  );
  const isTestPoint = 'energyPointId' in point;
  const name = formatPointName(point);

  return (
    <ListRow
      title={isTestPoint ? point.code : joinDetails(point.code, name)}
      subtitle={joinDetails(
        equipment?.code,
        isTestPoint ? name : formatEnergy(point),
      )}
      leading={<PointIcon point={point} />}
      trailing={trailing}
    />
  );
}
