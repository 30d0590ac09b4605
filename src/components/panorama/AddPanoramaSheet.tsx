import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { newPanoramaSchema } from '../../domain/panoramaSchemas';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useRequestForm } from '../../hooks/useRequestForm';
import { selectLocation } from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import { useCreatePanoramaMutation, type Panorama } from '../../services/api';
import { PhotoField } from '../form/PhotoField';
import { TextField } from '../form/TextField';
import { MutationSheet } from '../MutationSheet';

interface AddPanoramaSheetProps {
  locationId: string;
  onCreated: (panorama: Panorama) => void;
  onClose: () => void;
}

export function AddPanoramaSheet({
  locationId,
  onCreated,
  onClose,
}: AddPanoramaSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const location = useAppSelector(state => selectLocation(state, locationId));
  const [createPanorama] = useCreatePanoramaMutation();
  const [isUploadPending, setIsUploadPending] = useState(false);
  const { form, submitForm, errorMessage } = useRequestForm({
    schema: newPanoramaSchema,
    defaultValues: { name: location?.name ?? '', imageUrl: '' },
    sendValues: values =>
      createPanorama({ panoramaInput: { locationId, ...values } }).unwrap(),
    onSaved: panorama => {
      onClose();
      onCreated(panorama);
    },
  });
  const { isDirty } = form.formState;

  async function requestClose(): Promise<void> {
    const hasInput = isDirty || isUploadPending;
    if (!hasInput || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <MutationSheet
      title={t('panorama.form.title')}
      submitButton={{
        label: t('panorama.form.submit'),
        disabledReason: isUploadPending ? t('media.pendingReason') : undefined,
        onPress: submitForm,
      }}
      errorMessage={errorMessage}
      onClose={requestClose}
    >
      <PhotoField
        control={form.control}
        name="imageUrl"
        kind="panorama"
        label={t('panorama.form.image')}
        hint={t('panorama.form.imageHint')}
        onPendingChange={setIsUploadPending}
      />
      <TextField
        control={form.control}
        name="name"
        label={t('panorama.form.name')}
      />
    </MutationSheet>
  );
}
