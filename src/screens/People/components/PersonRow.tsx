import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import {
  getValidityBadge,
  type StatusBadge,
} from '../../../components/people/validityBadge';
import { toCalendarDate } from '../../../domain/calendarDate';
import { getValidity } from '../../../domain/qualifications';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { UserFilter, UserSummary } from '../../../services/api';

interface PersonRowProps {
  summary: UserSummary;
  filter?: UserFilter;
}

/** Returns the most urgent status or, under a filter, the one that matched it. */
function getBadge(
  { user, expiredOn, expiresOn }: UserSummary,
  filter?: UserFilter,
): StatusBadge | undefined {
  if (!user.active) {
    return { label: i18n.t('people.disabled'), tone: 'neutral' };
  }
  if (expiredOn && filter !== 'expiring') {
    return getValidityBadge({ status: 'expired' });
  }
  if (expiresOn) {
    return getValidityBadge(getValidity(expiresOn, toCalendarDate(Date.now())));
  }
  return user.hasPassword
    ? undefined
    : { label: i18n.t('people.invited'), tone: 'primary' };
}

export function PersonRow({ summary, filter }: PersonRowProps): ReactElement {
  const navigation = useNavigation();
  const { user } = summary;
  const badge = getBadge(summary, filter);

  return (
    <ListRow
      title={user.name}
      subtitle={user.profileName}
      label={joinDetails(user.name, user.profileName, badge?.label)}
      leading={<Avatar name={user.name} />}
      trailing={badge && <Badge {...badge} />}
      onPress={() => navigation.navigate('Person', { userId: user.id })}
    />
  );
}
