import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../../components/ActionMenu';
import { HeaderMenu } from '../../../components/HeaderMenu';
import type { CataloguePoint } from '../../../domain/cataloguePoint';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useAppSelector } from '../../../redux/hooks';
import { selectOpenPermitsAtPoint } from '../../../redux/permits/selectors';
import {
  useArchivePointMutation,
  useDeletePointMutation,
  useRestorePointMutation,
} from '../../../services/api';

interface PointMenuProps {
  point: CataloguePoint;
  equipmentId: string;
  /** Whether the point or one of its parents is archived. */
  isArchived: boolean;
}

export function PointMenu({
  point,
  equipmentId,
  isArchived,
}: PointMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTestPoint = 'energyPointId' in point;
  const [archive] = useArchivePointMutation();
  const [restore] = useRestorePointMutation();
  const [deletePoint] = useDeletePointMutation();
  const openPermits = useAppSelector(state =>
    selectOpenPermitsAtPoint(state, point.id),
  );
  const recordActions = useRecordActions({
    type: isTestPoint ? 'testPoint' : 'energyPoint',
    record: point,
    mutations: { archive, restore, delete: deletePoint },
    openPermits,
    isPublished: openPermits.length > 0,
  });
  const editAction: MenuAction = {
    label: t('common.edit'),
    icon: 'create-outline',
    disabledReason: isArchived ? t('catalogue.point.notEditable') : undefined,
    onPress: () =>
      navigation.navigate(isTestPoint ? 'TestPointForm' : 'EnergyPointForm', {
        equipmentId,
        pointId: point.id,
      }),
  };

  return (
    <HeaderMenu
      label={t('catalogue.actionsFor', { name: point.code })}
      title={point.code}
      actions={[editAction, ...recordActions]}
    />
  );
}
