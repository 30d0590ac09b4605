import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhoneField } from '../../../components/form/PhoneField';
import { MutationSheet } from '../../../components/MutationSheet';
import { contactSchema } from '../../../domain/accountSchemas';
import { useToast } from '../../../hooks/useToast';
import { useUpdateAccountMutation } from '../../../services/api';
import { setFormErrors } from '../../../services/errorMessages';

interface PhoneSheetProps {
  phone?: string;
  onClose: () => void;
}

export function PhoneSheet({
  phone = '',
  onClose,
}: PhoneSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateAccount] = useUpdateAccountMutation();
  const form = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: { phone },
  });

  const submitForm = form.handleSubmit(async contactInput => {
    const { error } = await updateAccount({ contactInput });
    if (error) {
      setFormErrors(form, error);
      return;
    }
    showToast({ message: t('account.phoneSaved') });
    onClose();
  });

  return (
    <MutationSheet
      title={t('account.phoneTitle')}
      submitButton={{ label: t('common.save'), onPress: submitForm }}
      errorMessage={form.formState.errors.root?.server?.message}
      onClose={onClose}
    >
      <PhoneField control={form.control} name="phone" />
    </MutationSheet>
  );
}
