import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRow } from '../../../components/AddRow';
import { EquipmentRow } from '../../../components/EquipmentRow';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useEquipmentSections } from '../../../hooks/useEquipmentSections';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { usePermitListWatch } from '../../../hooks/useLiveWatch';

/** Keeps the floor plans, which follow, within a short scroll. */
const MAX_ROW_COUNT = 5;

/** The equipment at or below a location. */
export function EquipmentSection({
  locationId,
}: {
  locationId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAdd = useHasPermission('manage_catalogue');
  const items = useEquipmentSections('all', '', locationId).itemsByFilter.all;
  const { isLive } = usePermitListWatch();
  const isEmpty = items.length === 0;
  const addAction = {
    label: t('common.add'),
    accessibleName: t('plant.addEquipment'),
    onPress: (): void => navigation.navigate('EquipmentForm', { locationId }),
  };

  return (
    <>
      <SectionHeader
        title={t('plant.location.equipment')}
        action={canAdd && !isEmpty ? addAction : undefined}
      />
      <RowGroup>
        {isEmpty && canAdd && (
          <AddRow
            title={addAction.accessibleName}
            subtitle={t('plant.location.equipmentHint')}
            onPress={addAction.onPress}
          />
        )}
        {isEmpty && !canAdd && (
          <ListRow
            title={t('plant.location.noEquipment')}
            leading={<IconCircle icon="cube-outline" tone="neutral" />}
          />
        )}
        {items.slice(0, MAX_ROW_COUNT).map(item => (
          <EquipmentRow key={item.id} equipment={item} isLive={isLive} />
        ))}
        {items.length > MAX_ROW_COUNT && (
          <ListRow
            title={t('plant.location.seeAllEquipment', { count: items.length })}
            titleColor="primary"
            onPress={() => navigation.navigate('EquipmentList', { locationId })}
          />
        )}
      </RowGroup>
    </>
  );
}
