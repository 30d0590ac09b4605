import type { ReactElement } from 'react';

import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { PermitEvent, PermitEventType } from '../../../services/api';
import type { Tone } from '../../../theme/colors';
import { describeEvent, describeEventDetails } from '../eventText';

const appearances: Record<PermitEventType, { icon: IconName; tone: Tone }> = {
  created: { icon: 'document-text', tone: 'neutral' },
  updated: { icon: 'create', tone: 'neutral' },
  released: { icon: 'paper-plane', tone: 'primary' },
  reassigned: { icon: 'people', tone: 'neutral' },
  extended: { icon: 'time', tone: 'neutral' },
  lock_applied: { icon: 'lock-closed', tone: 'warning' },
  lock_rejected: { icon: 'alert-circle', tone: 'danger' },
  lock_removed: { icon: 'lock-open', tone: 'neutral' },
  lock_overridden: { icon: 'cut', tone: 'danger' },
  test_passed: { icon: 'speedometer', tone: 'success' },
  test_failed: { icon: 'warning', tone: 'danger' },
  point_confirmed: { icon: 'radio', tone: 'primary' },
  became_ready: { icon: 'shield-checkmark', tone: 'success' },
  returned_to_isolating: { icon: 'arrow-undo', tone: 'warning' },
  withdrawn: { icon: 'arrow-undo', tone: 'warning' },
  started: { icon: 'play', tone: 'primary' },
  work_stopped: { icon: 'hand-left', tone: 'danger' },
  resumed: { icon: 'play', tone: 'primary' },
  work_ended: { icon: 'stop', tone: 'primary' },
  closed: { icon: 'checkmark-done', tone: 'neutral' },
  cancelled: { icon: 'close', tone: 'neutral' },
};

export function EventRow({ event }: { event: PermitEvent }): ReactElement {
  return (
    <ListRow
      title={describeEvent(event)}
      subtitle={describeEventDetails(event)}
      leading={<IconCircle {...appearances[event.type]} size={36} />}
    >
      {event.payload.reason ? (
        <Text variant="detail">{event.payload.reason}</Text>
      ) : null}
    </ListRow>
  );
}
