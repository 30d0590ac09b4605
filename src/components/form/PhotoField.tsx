import { useEffect, useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useImageUpload } from '../../hooks/useImageUpload';
import type { Media, MediaKind } from '../../services/api';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { RemoteImage } from '../RemoteImage';
import { Field, type ControlledFieldProps } from './Field';
import { ImageSourcePicker } from './ImageSourcePicker';
import { PendingUpload, previewStyle } from './PendingUpload';

interface PhotoFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  kind?: MediaKind;
  onUploaded?: (media: Media) => void;
  /** Reports whether a picked image is still uploading or has failed to upload. */
  onPendingChange?: (isPending: boolean) => void;
}

/** Picks and uploads an image. The value is its URL, or an empty string. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  kind = 'photo',
  onUploaded,
  onPendingChange,
}: PhotoFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isReplacing, setIsReplacing] = useState(false);
  const upload = useImageUpload(kind, media => {
    field.onChange(media.url);
    setIsReplacing(false);
    onUploaded?.(media);
  });
  const { state } = upload;
  const isPending = state.status === 'uploading' || state.status === 'failed';

  useEffect(() => {
    onPendingChange?.(isPending);
    return () => onPendingChange?.(false);
  }, [isPending, onPendingChange]);

  function keepCurrentImage(): void {
    upload.discardUpload();
    setIsReplacing(false);
  }

  if (isPending) {
    return (
      <Field label={label}>
        <PendingUpload
          state={state}
          onRetry={upload.retryUpload}
          onDiscard={keepCurrentImage}
        />
      </Field>
    );
  }
  if (field.value && !isReplacing) {
    return (
      <Field label={label} errorMessage={fieldState.error?.message}>
        <RemoteImage
          url={field.value}
          label={label}
          resizeMode="contain"
          style={previewStyle}
        />
        <ButtonRow>
          <Button
            variant="secondary"
            icon="images-outline"
            label={t('media.replace')}
            onPress={() => setIsReplacing(true)}
          />
          <Button
            variant="secondary"
            icon="trash-outline"
            label={t('common.remove')}
            onPress={() => void field.onChange('')}
          />
        </ButtonRow>
      </Field>
    );
  }
  const errorMessage =
    state.status === 'refused' ? state.message : fieldState.error?.message;
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <ImageSourcePicker
        kind={kind}
        failure={state.status === 'notPicked' ? state.failure : undefined}
        onSelect={upload.pickImage}
      />
      {isReplacing && (
        <Button
          variant="text"
          label={t('media.keepCurrent')}
          onPress={keepCurrentImage}
        />
      )}
    </Field>
  );
}
