import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../hooks/useSignOut';
import { Button } from './Button';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Button
      variant="secondary"
      icon="log-out-outline"
      label={t('sync.signOut.action')}
      onPress={signOut}
    />
  );
}
