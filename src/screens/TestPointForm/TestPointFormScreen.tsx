import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/form/ChoiceField';
import { PointScopeNotice } from '../../components/form/PointScopeNotice';
import { PresetField } from '../../components/form/PresetField';
import { RecordFormScreen } from '../../components/form/RecordFormScreen';
import { TagField } from '../../components/form/TagField';
import { TextField } from '../../components/form/TextField';
import { SectionHeader } from '../../components/SectionHeader';
import { usePointFormActions } from '../../hooks/usePointFormActions';
import type { AppScreenProps } from '../../navigation/types';
import { selectEquipment } from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import { EnergyPointField } from './components/EnergyPointField';
import { LimitFields } from './components/LimitFields';
import { listTestPresets } from './testPresets';
import { useTestPointForm } from './useTestPointForm';

export function TestPointFormScreen({
  route: { params },
}: AppScreenProps<'TestPointForm'>): ReactElement {
  const { t } = useTranslation();
  const text = t('catalogueForms.testPoint', { returnObjects: true });
  const { equipmentId } = params;
  const equipment = useAppSelector(state =>
    selectEquipment(state, equipmentId),
  );
  const { form, record, saveRecord } = useTestPointForm(params);
  const { control, formState } = form;
  const actions = usePointFormActions(equipmentId, saveRecord);

  return (
    <RecordFormScreen
      title={record ? text.editTitle : text.createTitle}
      eyebrow={equipment?.code}
      formState={formState}
      onSave={actions.saveAndClose}
      continueButton={
        record
          ? undefined
          : { label: text.saveAndAddPoint, onPress: actions.saveAndContinue }
      }
    >
      <PointScopeNotice equipment={equipment} pointId={record?.id} />
      <EnergyPointField form={form} record={record} equipmentId={equipmentId} />
      <TextField
        control={control}
        name="code"
        label={text.fields.code}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SectionHeader title={t('catalogue.point.test')} />
      {!record && <PresetField form={form} presets={listTestPresets()} />}
      <TextField
        control={control}
        name="method"
        label={text.fields.method}
        placeholder={text.methodPlaceholder}
        multiline
      />
      <ChoiceField
        control={control}
        name="kind"
        label={text.fields.kind}
        options={Object.entries(text.kinds).map(([value, label]) => ({
          value,
          label,
        }))}
      />
      {form.watch('kind') === 'measurement' && <LimitFields form={form} />}
      <TextField
        control={control}
        name="instrument"
        label={t('catalogueForms.optional', { label: text.fields.instrument })}
      />
      <TagField
        hasTag={Boolean(record?.tagUid)}
        isDisabled={formState.isSubmitting}
        onPress={actions.saveAndWriteTag}
      />
    </RecordFormScreen>
  );
}
