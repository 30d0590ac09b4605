import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectPendingEntries } from '../../../redux/queue/selectors';
import { signOut } from '../../../redux/session/thunks';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const pendingCount = useAppSelector(
    state => selectPendingEntries(state).length,
  );

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('more.signOut.title'),
      message:
        pendingCount > 0
          ? t('more.signOut.pendingMessage', { count: pendingCount })
          : t('more.signOut.message'),
      confirmLabel: t('more.signOut.action'),
      isDestructive: pendingCount > 0,
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
  }

  return (
    <Button
      variant="secondary"
      icon="log-out-outline"
      label={t('more.signOut.action')}
      onPress={confirmSignOut}
    />
  );
}
