import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/Sheet';
import { useDependencies } from '../../../device/DependenciesContext';
import { formatServerUrl } from '../../../domain/serverUrl';
import { useAppDispatch } from '../../../redux/hooks';
import { saveServerUrl } from '../../../redux/session/thunks';
import { createServerSchema } from '../schemas';

interface ServerSheetProps {
  serverUrl?: string;
  onClose: () => void;
}

export function ServerSheet({
  serverUrl = '',
  onClose,
}: ServerSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { config } = useDependencies();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createServerSchema(config.isHttpAllowed)),
    defaultValues: { address: formatServerUrl(serverUrl) },
  });

  const submitForm = handleSubmit(async ({ address }) => {
    await dispatch(saveServerUrl(address));
    onClose();
  });

  return (
    <Sheet
      isOpen
      label={t('signIn.server.title')}
      title={t('signIn.server.title')}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="address"
        label={t('signIn.server.address')}
        hint={t('signIn.server.hint')}
        placeholder={t('signIn.server.placeholder')}
        icon="server-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
