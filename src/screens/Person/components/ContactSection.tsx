import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { usePhoneCall } from '../../../hooks/usePhoneCall';
import { useToast } from '../../../hooks/useToast';
import type { User } from '../../../services/api';

export function ContactSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'people.person' });
  const showToast = useToast();
  const callPhone = usePhoneCall();
  const { email, phone } = user;

  async function composeMail(): Promise<void> {
    // An unescaped "?" in the address would start the URL's header fields.
    const recipient = email.split('@').map(encodeURIComponent).join('@');
    try {
      await Linking.openURL(`mailto:${recipient}`);
    } catch {
      showToast({ message: t('mailFailed', { email }), tone: 'neutral' });
    }
  }

  return (
    <>
      <SectionHeader title={t('contact')} />
      <RowGroup>
        {phone ? (
          <ListRow
            title={t('call')}
            subtitle={phone}
            leading={<IconCircle icon="call-outline" />}
            onPress={() => callPhone(phone)}
          />
        ) : null}
        <ListRow
          title={t('sendMail')}
          subtitle={email}
          leading={<IconCircle icon="mail-outline" />}
          onPress={composeMail}
        />
      </RowGroup>
    </>
  );
}
