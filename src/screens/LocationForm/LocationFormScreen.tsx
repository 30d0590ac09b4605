import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/form/ChoiceField';
import { RecordFormScreen } from '../../components/form/RecordFormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { IconCircle } from '../../components/IconCircle';
import { locationSchema } from '../../domain/catalogueSchemas';
import { useLocationOptions } from '../../hooks/useLocationOptions';
import { useRecordForm } from '../../hooks/useRecordForm';
import { formatLocationKind } from '../../i18n/formatLocationKind';
import type { AppScreenProps } from '../../navigation/types';
import { selectLocation } from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import {
  useCreateLocationMutation,
  useUpdateLocationMutation,
} from '../../services/api';
import { getDeviceTimeZone, listTimeZoneOptions } from './timeZones';

const CHILD_KINDS = ['area', 'unit', 'line', 'building', 'floor', 'room'];

export function LocationFormScreen({
  navigation,
  route: { params },
}: AppScreenProps<'LocationForm'>): ReactElement {
  const { t } = useTranslation();
  const [createLocation] = useCreateLocationMutation();
  const [updateLocation] = useUpdateLocationMutation();
  const defaultKind = useAppSelector(state =>
    selectLocation(state, params.parentId)?.parentId ? 'unit' : 'area',
  );
  const labels = t('catalogueForms.location.fields', { returnObjects: true });
  const { form, record, saveRecord } = useRecordForm({
    schema: locationSchema,
    labels,
    opaqueFieldNames: ['parentId'],
    selectRecord: state => selectLocation(state, params.locationId),
    toValues: location => ({
      name: location?.name ?? '',
      parentId: (location ?? params).parentId ?? '',
      kind: location?.parentId ? location.kind : defaultKind,
      timeZone: location?.timeZone ?? getDeviceTimeZone(),
    }),
    sendRecord: (input, location) =>
      location
        ? updateLocation({
            id: location.id,
            locationUpdate: { ...input, version: location.version },
          }).unwrap()
        : createLocation({ locationInput: input }).unwrap(),
  });
  const { control } = form;
  const parentOptions = useLocationOptions(record?.id);
  const [timeZoneOptions] = useState(() =>
    listTimeZoneOptions(form.getValues('timeZone')),
  );
  const [parentId, kind] = form.watch(['parentId', 'kind']);
  const isSite = parentId === '';
  const createTitle = t(isSite ? 'plant.addSite' : 'plant.addLocation');
  const editTitle = t(
    `catalogueForms.location.${isSite ? 'editSiteTitle' : 'editTitle'}`,
  );

  return (
    <RecordFormScreen
      title={record ? editTitle : createTitle}
      formState={form.formState}
      onSave={() => saveRecord(() => navigation.goBack())}
    >
      <TextField
        control={control}
        name="name"
        label={labels.name}
        placeholder={t(
          `catalogueForms.location.${isSite ? 'site' : 'name'}Placeholder`,
        )}
        autoFocus={!record}
      />
      {(record || params.parentId) && (
        <SelectField
          control={control}
          name="parentId"
          icon="location-outline"
          label={labels.parentId}
          placeholder={t('catalogueForms.equipment.locationPlaceholder')}
          options={[
            {
              value: '',
              label: t('catalogueForms.location.noParent'),
              description: t('catalogueForms.location.noParentHint'),
              leading: <IconCircle icon="remove" tone="neutral" size={40} />,
            },
            ...parentOptions,
          ]}
        />
      )}
      {isSite ? (
        <SelectField
          control={control}
          name="timeZone"
          icon="globe-outline"
          label={labels.timeZone}
          hint={t('catalogueForms.location.timeZoneHint')}
          placeholder={t('catalogueForms.location.timeZonePlaceholder')}
          options={timeZoneOptions}
        />
      ) : (
        <ChoiceField
          control={control}
          name="kind"
          columnCount={3}
          label={labels.kind}
          options={[...new Set([...CHILD_KINDS, kind])].map(value => ({
            value,
            label: formatLocationKind(value),
          }))}
        />
      )}
    </RecordFormScreen>
  );
}
