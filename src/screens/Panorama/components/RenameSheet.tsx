import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/form/TextField';
import { MutationSheet } from '../../../components/MutationSheet';
import { MAX_NAME_LENGTH, renameSchema } from '../../../domain/panoramaSchemas';
import { useAppDispatch } from '../../../redux/hooks';
import { syncNow } from '../../../redux/sync/thunks';
import {
  useRenamePanoramaMutation,
  type Panorama,
} from '../../../services/api';
import { setFormErrors } from '../../../services/errorMessages';

interface RenameSheetProps {
  panorama: Panorama;
  onClose: () => void;
}

export function RenameSheet({
  panorama,
  onClose,
}: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [renamePanorama] = useRenamePanoramaMutation();
  const form = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { name: panorama.name },
  });

  const submitForm = form.handleSubmit(async ({ name }) => {
    const { error } = await renamePanorama({
      id: panorama.id,
      panoramaUpdate: { name, version: panorama.version },
    });
    if (error) {
      setFormErrors(form, error);
      // After a version conflict, the next attempt needs the current version.
      void dispatch(syncNow());
    } else {
      onClose();
    }
  });

  return (
    <MutationSheet
      title={t('panorama.menu.rename')}
      submitButton={{ label: t('common.save'), onPress: submitForm }}
      errorMessage={form.formState.errors.root?.server?.message}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('panorama.form.name')}
        maxLength={MAX_NAME_LENGTH}
      />
    </MutationSheet>
  );
}
