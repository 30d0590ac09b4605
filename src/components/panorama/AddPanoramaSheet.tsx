import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  MAX_NAME_LENGTH,
  newPanoramaSchema,
} from '../../domain/panoramaSchemas';
import { useConfirmation } from '../../hooks/useConfirmation';
import { selectLocation } from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import { useCreatePanoramaMutation, type Panorama } from '../../services/api';
import { setFormErrors } from '../../services/errorMessages';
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
  const requestConfirmation = useConfirmation();
  const location = useAppSelector(state => selectLocation(state, locationId));
  const [createPanorama] = useCreatePanoramaMutation();
  const [isUploadPending, setIsUploadPending] = useState(false);
  const form = useForm({
    resolver: zodResolver(newPanoramaSchema),
    defaultValues: { name: location?.name ?? '', imageUrl: '' },
  });
  const { errors, isDirty } = form.formState;

  const submitForm = form.handleSubmit(async values => {
    const { data, error } = await createPanorama({
      panoramaInput: { locationId, ...values },
    });
    if (data) {
      onClose();
      onCreated(data);
    } else {
      setFormErrors(form, error);
    }
  });

  async function requestClose(): Promise<void> {
    const canClose =
      !(isDirty || isUploadPending) ||
      (await requestConfirmation({
        title: t('components.unsavedChanges.title'),
        message: t('components.unsavedChanges.message'),
        confirmLabel: t('components.unsavedChanges.discard'),
        cancelLabel: t('components.unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (canClose) {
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
      errorMessage={errors.root?.server?.message}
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
        maxLength={MAX_NAME_LENGTH}
      />
    </MutationSheet>
  );
}
