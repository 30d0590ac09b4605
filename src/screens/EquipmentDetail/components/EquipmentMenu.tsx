import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../../components/ActionMenu';
import { HeaderMenu } from '../../../components/HeaderMenu';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useAppSelector } from '../../../redux/hooks';
import { selectOpenPermitsForEquipment } from '../../../redux/permits/selectors';
import {
  useArchiveEquipmentMutation,
  useDeleteEquipmentMutation,
  useRestoreEquipmentMutation,
  type Equipment,
} from '../../../services/api';

interface EquipmentMenuProps {
  equipment: Equipment;
  untaggedTestPointIds: string[];
}

export function EquipmentMenu({
  equipment,
  untaggedTestPointIds,
}: EquipmentMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: equipmentId, code, archived, treeVersion } = equipment;
  const canEdit = useHasPermission('manage_catalogue');
  const canIssue = useHasPermission('issue_permit');
  const offlineReason = useOfflineReason();
  const [archive] = useArchiveEquipmentMutation();
  const [restore] = useRestoreEquipmentMutation();
  const [deleteEquipment] = useDeleteEquipmentMutation();
  const openPermits = useAppSelector(state =>
    selectOpenPermitsForEquipment(state, equipmentId),
  );
  const recordActions = useRecordActions({
    type: 'equipment',
    record: equipment,
    mutations: { archive, restore, delete: deleteEquipment },
    openPermits,
    isPublished: treeVersion !== undefined,
  });

  const actions: MenuAction[] = [];
  if (canIssue && treeVersion && !archived) {
    actions.push({
      label: t('catalogue.equipment.newPermit'),
      icon: 'document-text-outline',
      onPress: () => navigation.navigate('PermitForm', { equipmentId }),
    });
  }
  if (canEdit && untaggedTestPointIds.length > 0) {
    actions.push({
      label: t('catalogue.equipment.writeTestTags'),
      icon: 'radio-outline',
      disabledReason: offlineReason,
      onPress: () =>
        navigation.navigate('TagWriter', { pointIds: untaggedTestPointIds }),
    });
  }
  if (canEdit) {
    actions.push(
      {
        label: t('common.edit'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('EquipmentForm', { equipmentId }),
      },
      ...recordActions,
    );
  }

  return actions.length > 0 ? (
    <HeaderMenu
      label={t('catalogue.actionsFor', { name: code })}
      title={code}
      actions={actions}
    />
  ) : null;
}
