import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../redux/hooks';
import { selectOpenPermitsForEquipment } from '../redux/permits/selectors';
import type { Equipment } from '../services/api';
import { Badge } from './Badge';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';

interface EquipmentRowProps {
  equipment: Equipment;
  isLive: boolean;
  /** Uses less width, for an indented row. */
  isCompact?: boolean;
}

export const EquipmentRow = memo(function EquipmentRow({
  equipment,
  isLive,
  isCompact = false,
}: EquipmentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lockCount = useAppSelector(state =>
    selectOpenPermitsForEquipment(state, equipment.id).reduce(
      (sum, permit) => sum + permit.lockCount,
      0,
    ),
  );
  const lockSummary =
    lockCount > 0 ? t('catalogue.locksOn', { count: lockCount }) : undefined;

  return (
    <ListRow
      title={equipment.code}
      subtitle={equipment.name}
      label={[equipment.code, equipment.name, lockSummary]
        .filter(Boolean)
        .join(', ')}
      leading={
        equipment.archived ? (
          <IconCircle icon="archive-outline" tone="neutral" />
        ) : (
          <IconCircle icon="cube-outline" size={isCompact ? 36 : undefined} />
        )
      }
      trailing={
        lockSummary && (
          <Badge
            label={isCompact ? String(lockCount) : lockSummary}
            tone="warning"
            icon="lock-closed"
            isOutlined={!isLive}
          />
        )
      }
      onPress={() =>
        navigation.navigate('EquipmentDetail', { equipmentId: equipment.id })
      }
    />
  );
});
