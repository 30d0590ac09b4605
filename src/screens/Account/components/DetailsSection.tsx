import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import type { User } from '../../../services/api';
import { PhoneSheet } from './PhoneSheet';

export function DetailsSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPhoneSheetOpen, setIsPhoneSheetOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('account.email')}
          subtitle={user.email}
          leading={<IconCircle icon="mail-outline" />}
        />
        <ListRow
          title={t('account.phone')}
          subtitle={user.phone ?? t('account.phoneMissing')}
          leading={<IconCircle icon="call-outline" />}
          onPress={() => setIsPhoneSheetOpen(true)}
        />
        <ListRow
          title={t('passwords.change.title')}
          leading={<IconCircle icon="key-outline" />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
      {isPhoneSheetOpen && (
        <PhoneSheet
          phone={user.phone}
          onClose={() => setIsPhoneSheetOpen(false)}
        />
      )}
    </>
  );
}
