import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useOpenPermit } from '../../hooks/useOpenPermit';
import { useAppSelector } from '../../redux/hooks';
import { selectStoppedPermits } from '../../redux/permits/selectors';
import type { Permit } from '../../services/api';
import { TopmostOverlay } from './components/TopmostOverlay';
import { StopWorkAlarmScreen } from './StopWorkAlarmScreen';

function getAlarmKey(permit: Permit): string {
  return `${permit.id}:${permit.stopWorkReason}`;
}

/** Covers the app with one alarm at a time, until each of the user's stopped permits is acknowledged. */
export function StopWorkAlarms(): ReactElement | null {
  const openPermit = useOpenPermit();
  const stoppedPermits = useAppSelector(selectStoppedPermits, shallowEqual);
  const [acknowledgedKeys, setAcknowledgedKeys] = useState<string[]>([]);

  // An acknowledgement ends when work resumes, so a second stop with the same reason alarms again.
  const currentKeys = acknowledgedKeys.filter(key =>
    stoppedPermits.some(permit => getAlarmKey(permit) === key),
  );
  if (currentKeys.length < acknowledgedKeys.length) {
    setAcknowledgedKeys(currentKeys);
  }

  function acknowledgeAlarm(permit: Permit): void {
    setAcknowledgedKeys([...currentKeys, getAlarmKey(permit)]);
    openPermit(permit.id);
  }

  const alarmedPermit = stoppedPermits.find(
    permit => !currentKeys.includes(getAlarmKey(permit)),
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
