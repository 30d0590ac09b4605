import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendAccessCodeMutation } from '../../../services/api';
import type { PersonSheetProps } from '../types';
import { RequestSheet } from './RequestSheet';

export function MailCodeSheet({
  user,
  onClose,
}: PersonSheetProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'passwords.code' });
  const [sendAccessCode] = useSendAccessCodeMutation();
  const { id, name, email } = user;

  return (
    <RequestSheet
      title={t('mailTitle', { name })}
      message={t('mailMessage', { email })}
      submitButton={{ label: t('send'), icon: 'paper-plane-outline' }}
      successMessage={t('mailed', { email })}
      sendRequest={() => sendAccessCode({ id })}
      onClose={onClose}
    />
  );
}
