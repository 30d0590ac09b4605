import type { ReactElement } from 'react';

import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatDateTime, joinDetails } from '../../../i18n/format';
import type { AuditEntityType, AuditEntry } from '../../../services/api';
import type { Tone } from '../../../theme/colors';
import { describeEntry, formatAuthor, formatSubject } from '../auditText';

const entityIcons: Record<AuditEntityType, IconName> = {
  user: 'person-outline',
  password: 'key-outline',
  access_code: 'keypad-outline',
  profile: 'id-card-outline',
  qualification_type: 'ribbon-outline',
  training: 'school-outline',
  health_certificate: 'medkit-outline',
  api_key: 'extension-puzzle-outline',
  location: 'business-outline',
  equipment: 'cog-outline',
  energy_point: 'flash-outline',
  test_point: 'speedometer-outline',
  tree: 'git-network-outline',
  floor_plan: 'map-outline',
  panorama: 'globe-outline',
};

const actionTones: Record<AuditEntry['action'], Tone> = {
  created: 'primary',
  updated: 'neutral',
  deleted: 'danger',
};

interface EntryRowProps {
  entry: AuditEntry;
  onPress: () => void;
}

export function EntryRow({ entry, onPress }: EntryRowProps): ReactElement {
  const title = describeEntry(entry);
  const subject = formatSubject(entry);
  const attribution = joinDetails(
    formatAuthor(entry),
    formatDateTime(entry.at),
  );

  return (
    <ListRow
      title={title}
      label={joinDetails(title, subject, attribution)}
      leading={
        <IconCircle
          icon={entityIcons[entry.entityType]}
          tone={actionTones[entry.action]}
        />
      }
      onPress={onPress}
    >
      <Text variant="detail">{subject}</Text>
      <Text variant="caption" color="textSecondary">
        {attribution}
      </Text>
    </ListRow>
  );
}
