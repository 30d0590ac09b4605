import { useTranslation } from 'react-i18next';

import type { LinkAction } from '../components/TextLink';
import { selectPerson } from '../redux/catalogue/selectors';
import { useAppSelector } from '../redux/hooks';
import { selectUserId } from '../redux/session/selectors';
import type { Permit } from '../services/api';
import { usePhoneCall } from './usePhoneCall';

/** Returns the action that calls the issuer in charge, unless that is the user or has no phone number. */
export function useIssuerCall(permit: Permit): LinkAction | undefined {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  const userId = useAppSelector(selectUserId);
  const issuer = useAppSelector(state =>
    selectPerson(state, permit.startedById ?? permit.issuerId),
  );

  if (!issuer?.phone || issuer.id === userId) {
    return undefined;
  }
  const { name, phone } = issuer;
  return {
    label: t('permits.call', { name }),
    onPress: () => callPhone(phone),
  };
}
