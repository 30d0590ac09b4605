import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { QueryContent } from '../../../components/QueryContent';
import { useAppSelector } from '../../../redux/hooks';
import { selectUserId } from '../../../redux/session/selectors';
import { useGetUserQuery } from '../../../services/api';
import type { PersonSheetProps } from '../types';
import { useAccountActivation } from '../useAccountActivation';
import { LockList } from './LockList';
import { RequestSheet } from './RequestSheet';

export function DisableSheet({
  user,
  onClose,
}: PersonSheetProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'people.disable' });
  const isOwnAccount = useAppSelector(selectUserId) === user.id;
  const setActive = useAccountActivation(user);
  // Mounting refetches, so the list includes locks applied since the screen opened.
  const query = useGetUserQuery({ id: user.id });

  return (
    <RequestSheet
      title={t('title', { name: user.name })}
      message={t(isOwnAccount ? 'ownMessage' : 'message')}
      submitButton={{
        label: t('action'),
        variant: 'danger',
        isLoading: query.isFetching,
      }}
      successMessage={t('done', { name: user.name })}
      sendRequest={() => setActive(false)}
      onClose={onClose}
    >
      <QueryContent query={query}>
        {({ locks }) =>
          locks.length > 0 && (
            <>
              <Notice
                tone="warning"
                title={t('locksTitle', { count: locks.length })}
                message={t('locksMessage')}
              />
              <LockList locks={locks} />
            </>
          )
        }
      </QueryContent>
    </RequestSheet>
  );
}
