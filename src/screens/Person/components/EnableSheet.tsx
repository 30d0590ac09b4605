import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PersonSheetProps } from '../types';
import { useAccountActivation } from '../useAccountActivation';
import { RequestSheet } from './RequestSheet';

export function EnableSheet({ user, onClose }: PersonSheetProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'people.enable' });
  const setActive = useAccountActivation(user);

  return (
    <RequestSheet
      title={t('title', { name: user.name })}
      message={t('message', { profileName: user.profileName })}
      submitButton={{ label: t('action') }}
      successMessage={t('done', { name: user.name })}
      sendRequest={() => setActive(true)}
      onClose={onClose}
    />
  );
}
