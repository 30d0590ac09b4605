import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { usePhoneCall } from '../../../hooks/usePhoneCall';
import { joinDetails } from '../../../i18n/format';
import { selectPerson } from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { selectUserId } from '../../../redux/session/selectors';
import type { Permit } from '../../../services/api';
import { sizes } from '../../../theme/tokens';
import type { Participant } from '../participants';

interface ParticipantRowProps {
  permit: Permit;
  participant: Participant;
}

export function ParticipantRow({
  permit,
  participant,
}: ParticipantRowProps): ReactElement {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  const { userId, isIssuer, isAssigned, lockCount } = participant;
  const isCurrentUser = useAppSelector(selectUserId) === userId;
  const person = useAppSelector(state => selectPerson(state, userId));
  const name = person?.name ?? t('permits.unknownPerson');
  const phone = isCurrentUser ? undefined : person?.phone;
  const isLockExpected =
    isAssigned && (permit.state === 'ready' || permit.state === 'in_progress');

  return (
    <ListRow
      title={
        isCurrentUser ? t('permitDetail.people.currentUser', { name }) : name
      }
      subtitle={joinDetails(
        isIssuer && t('permitDetail.people.issuer'),
        isAssigned && t('permitDetail.people.assignee'),
        !isIssuer && !isAssigned && t('permitDetail.people.formerAssignee'),
        lockCount > 0 && t('common.lockCount', { count: lockCount }),
        person?.active === false && t('permitDetail.people.disabled'),
      )}
      leading={<Avatar name={name} size={44} />}
      trailing={
        phone ? (
          <PressableScale
            label={t('permits.call', { name })}
            onPress={() => callPhone(phone)}
          >
            <IconCircle icon="call" size={sizes.touchTarget} />
          </PressableScale>
        ) : null
      }
    >
      {isLockExpected && lockCount === 0 && (
        <Text variant="label" color="warning">
          {t('permitDetail.people.noLock')}
        </Text>
      )}
    </ListRow>
  );
}
