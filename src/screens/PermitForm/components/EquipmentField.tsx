import { useMemo, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components/form/SelectField';
import { IconCircle } from '../../../components/IconCircle';
import type { PermitFormValues } from '../../../domain/permitSchemas';
import { joinDetails } from '../../../i18n/format';
import {
  selectAllEquipment,
  selectCatalogue,
} from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';

interface EquipmentFieldProps {
  control: Control<PermitFormValues>;
}

export function EquipmentField({ control }: EquipmentFieldProps): ReactElement {
  const { t } = useTranslation();
  const allEquipment = useAppSelector(selectAllEquipment);
  const locationsById = useAppSelector(
    state => selectCatalogue(state).locations,
  );

  const options = useMemo(
    () =>
      allEquipment
        .filter(equipment => !equipment.archived)
        .map(equipment => ({
          value: equipment.id,
          label: joinDetails(equipment.code, equipment.name),
          description: joinDetails(
            locationsById[equipment.locationId]?.path,
            !equipment.treeVersion && t('permitForm.noTree'),
          ),
          leading: (
            <IconCircle
              icon="cube-outline"
              size={40}
              tone={equipment.treeVersion ? 'primary' : 'neutral'}
            />
          ),
        })),
    [allEquipment, locationsById, t],
  );

  return (
    <SelectField
      control={control}
      name="equipmentId"
      icon="cube-outline"
      label={t('permitForm.equipment')}
      placeholder={t('permitForm.equipmentPlaceholder')}
      emptyMessage={t('permitForm.noEquipment')}
      options={options}
    />
  );
}
