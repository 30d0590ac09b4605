import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhoneField } from '../../../components/form/PhoneField';
import { MutationSheet } from '../../../components/MutationSheet';
import { contactSchema } from '../../../domain/accountSchemas';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { useToast } from '../../../hooks/useToast';
import { useUpdateAccountMutation } from '../../../services/api';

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
  const { form, submitForm, errorMessage } = useRequestForm({
    schema: contactSchema,
    defaultValues: { phone },
    sendValues: contactInput => updateAccount({ contactInput }).unwrap(),
    onSaved: () => {
      showToast({ message: t('account.phoneSaved') });
      onClose();
    },
  });

  return (
    <MutationSheet
      title={t('account.phoneTitle')}
      submitButton={{ label: t('common.save'), onPress: submitForm }}
      errorMessage={errorMessage}
      onClose={onClose}
    >
      <PhoneField control={form.control} name="phone" />
    </MutationSheet>
  );
}
