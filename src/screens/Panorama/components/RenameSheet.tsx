import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/form/TextField';
import { MutationSheet } from '../../../components/MutationSheet';
import { panoramaNameSchema } from '../../../domain/panoramaSchemas';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { useAppDispatch } from '../../../redux/hooks';
import { syncNow } from '../../../redux/sync/thunks';
import {
  useRenamePanoramaMutation,
  type Panorama,
} from '../../../services/api';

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
  const { form, submitForm, errorMessage } = useRequestForm({
    schema: panoramaNameSchema,
    defaultValues: { name: panorama.name },
    sendValues: async ({ name }) => {
      const { error } = await renamePanorama({
        id: panorama.id,
        panoramaUpdate: { name, version: panorama.version },
      });
      if (error) {
        // After a version conflict, the next attempt needs the current version.
        void dispatch(syncNow());
        throw error;
      }
    },
    onSaved: onClose,
  });

  return (
    <MutationSheet
      title={t('panorama.menu.rename')}
      submitButton={{ label: t('common.save'), onPress: submitForm }}
      errorMessage={errorMessage}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('panorama.form.name')}
      />
    </MutationSheet>
  );
}
