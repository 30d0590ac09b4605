import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import type { User } from '../../../services/api';
import { AccessCodeSheet } from './AccessCodeSheet';
import { DisableSheet } from './DisableSheet';
import { EnableSheet } from './EnableSheet';
import { MailCodeSheet } from './MailCodeSheet';

const sheets = {
  mailCode: MailCodeSheet,
  accessCode: AccessCodeSheet,
  disable: DisableSheet,
  enable: EnableSheet,
};

export function AccessSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState<keyof typeof sheets>();
  const OpenSheet = sheetName && sheets[sheetName];

  return (
    <>
      <SectionHeader title={t('people.person.access')} />
      {user.active ? (
        <RowGroup>
          <ListRow
            title={t(
              `passwords.code.${user.hasPassword ? 'sendReset' : 'resendInvitation'}`,
            )}
            subtitle={t('passwords.code.mailDescription')}
            leading={<IconCircle icon="paper-plane-outline" />}
            onPress={() => setSheetName('mailCode')}
          />
          <ListRow
            title={t('passwords.code.issue')}
            subtitle={t('passwords.code.issueDescription')}
            leading={<IconCircle icon="keypad-outline" />}
            onPress={() => setSheetName('accessCode')}
          />
          <ListRow
            title={t('people.disable.action')}
            titleColor="danger"
            leading={<IconCircle icon="ban-outline" tone="danger" />}
            onPress={() => setSheetName('disable')}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            title={t('people.enable.action')}
            leading={<IconCircle icon="person-add-outline" />}
            onPress={() => setSheetName('enable')}
          />
        </RowGroup>
      )}
      {OpenSheet && (
        <OpenSheet user={user} onClose={() => setSheetName(undefined)} />
      )}
    </>
  );
}
