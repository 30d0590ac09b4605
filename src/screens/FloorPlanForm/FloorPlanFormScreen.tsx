import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '../../components/form/PhotoField';
import { RecordFormScreen } from '../../components/form/RecordFormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { useLocationOptions } from '../../hooks/useLocationOptions';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { AppScreenProps } from '../../navigation/types';
import { selectFloorPlan } from '../../redux/catalogue/selectors';
import {
  useCreateFloorPlanMutation,
  useUpdateFloorPlanMutation,
  type FloorPlan,
} from '../../services/api';
import { floorPlanSchema } from './schema';

export function FloorPlanFormScreen({
  navigation,
  route: { params },
}: AppScreenProps<'FloorPlanForm'>): ReactElement {
  const { t } = useTranslation();
  const [createFloorPlan] = useCreateFloorPlanMutation();
  const [updateFloorPlan] = useUpdateFloorPlanMutation();
  const [isUploadPending, setIsUploadPending] = useState(false);
  const locationOptions = useLocationOptions();
  const labels = t('floorPlan.form.fields', { returnObjects: true });
  const { form, record, saveRecord } = useRecordForm({
    schema: floorPlanSchema,
    labels,
    isUploadPending,
    opaqueFieldNames: ['locationId', 'imageUrl'],
    selectRecord: state => selectFloorPlan(state, params.planId),
    toValues: plan => ({
      name: plan?.name ?? '',
      locationId: (plan ?? params).locationId ?? '',
      imageUrl: plan?.imageUrl ?? '',
    }),
    sendRecord: ({ locationId, ...fields }, plan) =>
      plan
        ? updateFloorPlan({
            id: plan.id,
            floorPlanUpdate: { ...fields, version: plan.version },
          }).unwrap()
        : createFloorPlan({
            floorPlanInput: { ...fields, locationId },
          }).unwrap(),
  });

  function leaveForm(plan: FloorPlan): void {
    if (record) {
      navigation.goBack();
    } else {
      navigation.replace('FloorPlanEditor', { planId: plan.id });
    }
  }

  return (
    <RecordFormScreen
      title={t(record ? 'floorPlan.form.editTitle' : 'floorPlan.addPlan')}
      formState={form.formState}
      disabledReason={isUploadPending ? t('media.pendingReason') : undefined}
      onSave={() => saveRecord(leaveForm)}
    >
      <TextField
        control={form.control}
        name="name"
        label={labels.name}
        placeholder={t('floorPlan.form.namePlaceholder')}
      />
      {!record && (
        <SelectField
          control={form.control}
          name="locationId"
          icon="location-outline"
          label={labels.locationId}
          placeholder={t('catalogueForms.equipment.locationPlaceholder')}
          emptyMessage={t('catalogueForms.equipment.noLocations')}
          options={locationOptions}
        />
      )}
      <PhotoField
        control={form.control}
        name="imageUrl"
        kind="plan"
        label={labels.imageUrl}
        hint={t('floorPlan.form.imageHint')}
        onPendingChange={setIsUploadPending}
      />
      {record && form.formState.dirtyFields.imageUrl && (
        <Notice tone="primary" message={t('floorPlan.form.replaceHint')} />
      )}
    </RecordFormScreen>
  );
}
