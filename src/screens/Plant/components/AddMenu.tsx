import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../../components/ActionMenu';
import { HeaderButton } from '../../../components/HeaderButton';
import { HeaderMenu } from '../../../components/HeaderMenu';
import { useHasPermission } from '../../../hooks/useHasPermission';

interface AddMenuProps {
  /** The default parent of a new location. Undefined while the plant has no site. */
  siteId?: string;
}

export function AddMenu({ siteId }: AddMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAddEquipment = useHasPermission('manage_catalogue');
  const label = t('plant.addToPlant');
  const addSite = (): void => navigation.navigate('LocationForm', {});

  if (!siteId) {
    return <HeaderButton icon="add" label={label} onPress={addSite} />;
  }

  const equipmentAction: MenuAction = {
    label: t('plant.addEquipment'),
    icon: 'cube-outline',
    onPress: () => navigation.navigate('EquipmentForm', {}),
  };
  const actions: MenuAction[] = [
    ...(canAddEquipment ? [equipmentAction] : []),
    {
      label: t('plant.addLocation'),
      icon: 'location-outline',
      onPress: () => navigation.navigate('LocationForm', { parentId: siteId }),
    },
    { label: t('plant.addSite'), icon: 'business-outline', onPress: addSite },
  ];
  return (
    <HeaderMenu icon="add" label={label} title={label} actions={actions} />
  );
}
