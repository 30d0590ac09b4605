import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import type { User } from '../../../services/api';
import { AccessCodeSheet } from './AccessCodeSheet';

/** Says why the user cannot sign in, if they cannot. */
export function AccountNotice({ user }: { user: User }): ReactElement | null {
  const { t } = useTranslation(undefined, { keyPrefix: 'people.person' });
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);

  if (!user.active) {
    return (
      <Notice
        tone="warning"
        icon="ban"
        title={t('disabledNotice.title')}
        message={t('disabledNotice.message', { name: user.name })}
      />
    );
  }
  return user.hasPassword ? null : (
    <>
      <Notice
        tone="primary"
        icon="mail"
        title={t('invitedNotice.title')}
        message={t('invitedNotice.message', { name: user.name })}
        action={{
          label: t('invitedNotice.action'),
          onPress: () => setIsCodeSheetOpen(true),
        }}
      />
      {isCodeSheetOpen && (
        <AccessCodeSheet
          user={user}
          onClose={() => setIsCodeSheetOpen(false)}
        />
      )}
    </>
  );
}
