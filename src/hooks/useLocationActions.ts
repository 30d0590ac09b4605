import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../components/ActionMenu';
import { i18n } from '../i18n';
import { formatList } from '../i18n/format';
import { selectCatalogue } from '../redux/catalogue/selectors';
import type { CatalogueTables } from '../redux/catalogue/slice';
import { useAppSelector } from '../redux/hooks';
import { useDeleteLocationMutation, type Location } from '../services/api';
import { useConfirmedMutation } from './useConfirmedMutation';
import { useHasPermission } from './useHasPermission';
import { useOfflineReason } from './useOfflineReason';

/** "2 locations and 1 floor plan", or '' for an empty location. */
function formatContents(catalogue: CatalogueTables, id: string): string {
  const isHere = (record: { locationId: string }): boolean =>
    record.locationId === id;
  const equipment = Object.values(catalogue.equipment).filter(isHere);
  const children = Object.values(catalogue.locations).filter(
    location => location.parentId === id,
  );
  const groups = [
    ['locations', children],
    ['equipment', equipment.filter(item => !item.archived)],
    ['archivedEquipment', equipment.filter(item => item.archived)],
    ['floorPlans', Object.values(catalogue.floorPlans).filter(isHere)],
    ['panoramas', Object.values(catalogue.panoramas).filter(isHere)],
  ] as const;

  return formatList(
    groups
      .filter(([, records]) => records.length > 0)
      .map(([name, records]) =>
        i18n.t(`plant.location.contents.${name}`, { count: records.length }),
      ),
  );
}

interface LocationCallbacks {
  /** Called when the user opens a form that adds equipment or a child location. */
  onAddContent?: () => void;
  onDeleted?: () => void;
}

export function useLocationActions(
  { id, name }: Location,
  { onAddContent, onDeleted }: LocationCallbacks,
): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const canAddEquipment = useHasPermission('manage_catalogue');
  const runMutation = useConfirmedMutation();
  const [deleteLocation] = useDeleteLocationMutation();
  const contents = formatContents(useAppSelector(selectCatalogue), id);

  async function confirmDeletion(): Promise<void> {
    const isDeleted = await runMutation({
      title: t('catalogue.commands.delete.title', { name }),
      message: t('plant.location.deleteMessage'),
      confirmLabel: t('common.delete'),
      sendRequest: () => deleteLocation({ id }),
      successMessage: t('catalogue.commands.delete.done', { name }),
    });
    if (isDeleted) {
      onDeleted?.();
    }
  }

  const addEquipmentAction: MenuAction = {
    label: t('plant.addEquipment'),
    icon: 'cube-outline',
    onPress: () => {
      onAddContent?.();
      navigation.navigate('EquipmentForm', { locationId: id });
    },
  };
  return [
    ...(canAddEquipment ? [addEquipmentAction] : []),
    {
      label: t('plant.addLocation'),
      icon: 'location-outline',
      onPress: () => {
        onAddContent?.();
        navigation.navigate('LocationForm', { parentId: id });
      },
    },
    {
      label: t('plant.location.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('LocationForm', { locationId: id }),
    },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      disabledReason: contents
        ? t('plant.location.holds', { contents })
        : offlineReason,
      onPress: confirmDeletion,
    },
  ];
}
