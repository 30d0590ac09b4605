import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { MutationSheet } from '../../../components/MutationSheet';
import { Notice } from '../../../components/Notice';
import { SecretCard } from '../../../components/SecretCard';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { formatTimePhrase } from '../../../i18n/format';
import { useCreateAccessCodeMutation } from '../../../services/api';
import { getErrorMessage } from '../../../services/errorMessages';
import type { PersonSheetProps } from '../types';

export function AccessCodeSheet({
  user,
  onClose,
}: PersonSheetProps): ReactElement {
  const { t } = useTranslation();
  const [createAccessCode, { data: accessCode, error }] =
    useCreateAccessCodeMutation();
  const { id, name, email } = user;
  const title = t('passwords.code.title', { name });

  if (!accessCode) {
    return (
      <MutationSheet
        title={title}
        submitButton={{
          label: t('passwords.code.create'),
          onPress: () => createAccessCode({ id }),
        }}
        errorMessage={error && getErrorMessage(error)}
        hasCancelButton
        onClose={onClose}
      >
        <Text color="textSecondary">
          {t('passwords.code.warning', { name })}
        </Text>
      </MutationSheet>
    );
  }
  return (
    <Sheet
      isOpen
      label={title}
      title={title}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <SecretCard
        secret={accessCode.code}
        variant="display"
        copyLabel={t('passwords.code.copy')}
      />
      <Text>{t('passwords.code.instructions', { email })}</Text>
      <Notice
        tone="warning"
        icon="time"
        message={t('passwords.code.expiry', {
          time: formatTimePhrase(accessCode.expiresAt),
        })}
      />
    </Sheet>
  );
}
