import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EnergyTypeIcon } from '../../../components/EnergyTypeIcon';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { joinDetails } from '../../../i18n/format';
import {
  selectEnergyPoint,
  selectEquipment,
} from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import type { EnergyPoint, TestPoint } from '../../../services/api';

interface TagPointRowProps {
  point: EnergyPoint | TestPoint;
  trailing?: ReactNode;
}

export function TagPointRow({
  point,
  trailing,
}: TagPointRowProps): ReactElement {
  const { t } = useTranslation();
  const equipmentCode = useAppSelector(state => {
    const energyPoint =
      'energyPointId' in point
        ? selectEnergyPoint(state, point.energyPointId)
        : point;
    return energyPoint && selectEquipment(state, energyPoint.equipmentId)?.code;
  });

  return 'energyPointId' in point ? (
    <ListRow
      title={point.code}
      subtitle={joinDetails(equipmentCode, t('nfc.testPoint'))}
      leading={<IconCircle icon="speedometer-outline" tone="primary" />}
      trailing={trailing}
    />
  ) : (
    <ListRow
      title={joinDetails(point.code, point.name || point.device)}
      subtitle={joinDetails(
        equipmentCode,
        t(`common.energyTypes.${point.energyType}`),
      )}
      leading={<EnergyTypeIcon energyType={point.energyType} />}
      trailing={trailing}
    />
  );
}
