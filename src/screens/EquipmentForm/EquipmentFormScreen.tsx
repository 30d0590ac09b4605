import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFormScreen } from '../../components/form/RecordFormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { equipmentSchema } from '../../domain/catalogueSchemas';
import { useLocationOptions } from '../../hooks/useLocationOptions';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { AppScreenProps } from '../../navigation/types';
import { selectEquipment } from '../../redux/catalogue/selectors';
import {
  useCreateEquipmentMutation,
  useUpdateEquipmentMutation,
  type Equipment,
} from '../../services/api';

export function EquipmentFormScreen({
  navigation,
  route: { params },
}: AppScreenProps<'EquipmentForm'>): ReactElement {
  const { t } = useTranslation();
  const [createEquipment] = useCreateEquipmentMutation();
  const [updateEquipment] = useUpdateEquipmentMutation();
  const locationOptions = useLocationOptions();
  const onlyLocationId =
    locationOptions.length === 1 ? locationOptions[0]?.value : undefined;
  const labels = t('catalogueForms.equipment.fields', { returnObjects: true });
  const { form, record, saveRecord } = useRecordForm({
    schema: equipmentSchema,
    labels,
    opaqueFieldNames: ['locationId'],
    selectRecord: state => selectEquipment(state, params.equipmentId),
    toValues: equipment => ({
      code: equipment?.code ?? '',
      name: equipment?.name ?? '',
      locationId: (equipment ?? params).locationId ?? onlyLocationId ?? '',
      description: equipment?.description ?? '',
    }),
    sendRecord: (input, equipment) =>
      equipment
        ? updateEquipment({
            id: equipment.id,
            equipmentUpdate: { ...input, version: equipment.version },
          }).unwrap()
        : createEquipment({ equipmentInput: input }).unwrap(),
  });
  const { control } = form;

  function leaveForm({ id }: Equipment): void {
    if (record) {
      navigation.goBack();
    } else {
      navigation.replace('EquipmentDetail', { equipmentId: id });
    }
  }

  return (
    <RecordFormScreen
      title={t(
        record ? 'catalogueForms.equipment.editTitle' : 'plant.addEquipment',
      )}
      formState={form.formState}
      onSave={() => saveRecord(leaveForm)}
    >
      <TextField
        control={control}
        name="code"
        label={labels.code}
        hint={t('catalogueForms.equipment.codeHint')}
        placeholder={t('catalogueForms.equipment.codePlaceholder')}
        autoFocus={!record}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <TextField
        control={control}
        name="name"
        label={labels.name}
        placeholder={t('catalogueForms.equipment.namePlaceholder')}
      />
      <SelectField
        control={control}
        name="locationId"
        icon="location-outline"
        label={labels.locationId}
        placeholder={t('catalogueForms.equipment.locationPlaceholder')}
        emptyMessage={t('catalogueForms.equipment.noLocations')}
        options={locationOptions}
      />
      <TextField
        control={control}
        name="description"
        label={t('catalogueForms.optional', { label: labels.description })}
        multiline
      />
    </RecordFormScreen>
  );
}
