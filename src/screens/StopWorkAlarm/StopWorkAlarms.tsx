import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useOpenPermit } from '../../hooks/useOpenPermit';
import { useAppSelector } from '../../redux/hooks';
import { selectStoppedPermits } from '../../redux/permits/selectors';
import type { Permit } from '../../services/api';
import { TopmostOverlay } from './components/TopmostOverlay';
import { StopWorkAlarmScreen } from './StopWorkAlarmScreen';

/** Differs for each failure, so that acknowledging one never silences a later one. */
function getAlarmKey(permit: Permit): string {
  return `${permit.id}:${permit.workStoppedAt}`;
}

/** Covers the app with one alarm at a time, until each of the user's stopped permits is acknowledged. */
export function StopWorkAlarms(): ReactElement | null {
  const openPermit = useOpenPermit();
  const stoppedPermits = useAppSelector(selectStoppedPermits, shallowEqual);
  const [acknowledgedKeys, setAcknowledgedKeys] = useState<string[]>([]);

  function acknowledgeAlarm(permit: Permit): void {
    setAcknowledgedKeys([...acknowledgedKeys, getAlarmKey(permit)]);
    openPermit(permit.id);
  }

  const alarmedPermit = stoppedPermits.find(
    permit => !acknowledgedKeys.includes(getAlarmKey(permit)),
  );
  if (!alarmedPermit) {
    return null;
  }

  return (
    <TopmostOverlay>
      <StopWorkAlarmScreen
        permit={alarmedPermit}
        onAcknowledge={() => acknowledgeAlarm(alarmedPermit)}
      />
    </TopmostOverlay>
  );
}
