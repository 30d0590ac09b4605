import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../../components/DetailRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatServerUrl } from '../../../domain/serverUrl';
import { useAppSelector } from '../../../redux/hooks';
import { selectServerUrl } from '../../../redux/session/selectors';
import type { User } from '../../../services/api';

export function AccountSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useAppSelector(selectServerUrl);

  return (
    <>
      <SectionHeader title={t('more.account')} />
      <RowGroup>
        <DetailRow label={t('more.email')} value={user.email} />
        <DetailRow label={t('more.phone')} value={user.phone} />
        <DetailRow
          label={t('more.server')}
          value={serverUrl && formatServerUrl(serverUrl)}
        />
      </RowGroup>
    </>
  );
}
