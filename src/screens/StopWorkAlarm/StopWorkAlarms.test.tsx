import { act, screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import {
  buildId,
  buildPermit,
  buildPerson,
  buildSnapshot,
  ids,
} from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { StopWorkAlarms } from './StopWorkAlarms';

const working = { state: 'in_progress' };
const stopped = { ...working, stopWorkReason: 'TP-101 failed at 12 V.' };

function renderAlarms(...permits) {
  return renderScreen(StopWorkAlarms, {
    permits: permits.map(permit => buildSnapshot(permit)),
  });
}

it('raises the alarm when work on an assigned permit is stopped', async () => {
  const { realtimeClient } = await renderAlarms(working);

  await act(async () =>
    realtimeClient.emitPermit(buildPermit({ ...stopped, version: 2 })),
  );

  expect(await screen.findByText('TP-101 failed at 12 V.')).toBeOnTheScreen();
  expect(Vibration.vibrate).toHaveBeenCalledWith([0, 600, 400], true);
});

it('raises no alarm for a permit that the user is not involved in', async () => {
  await renderAlarms({ ...stopped, assignedUserIds: [] });

  expect(screen.queryByText('Stop work')).toBeNull();
});

it('opens the permit when the alarm is acknowledged', async () => {
  const { getCurrentRoute } = await renderAlarms(stopped);

  await pressButton('I understand');

  expect(screen.queryByText('Stop work')).toBeNull();
  expect(getCurrentRoute()).toEqual({
    name: 'PermitDetail',
    params: { permitId: ids.permit },
  });
});

it('raises an alarm for each stopped permit', async () => {
  await renderAlarms(stopped, {
    ...stopped,
    id: buildId(901),
    number: 'WP-2027-0001',
    equipmentCode: 'CV-220',
  });

  await pressButton('I understand');

  expect(screen.getByText(/Get everyone clear of CV-220/)).toBeOnTheScreen();
});

it('raises the alarm again for a later failure with the same reason', async () => {
  const { realtimeClient } = await renderAlarms({
    ...stopped,
    workStoppedAt: '2027-01-08T10:00:00Z',
  });
  await pressButton('I understand');

  await act(async () =>
    realtimeClient.emitPermit(
      buildPermit({
        ...stopped,
        workStoppedAt: '2027-01-08T11:00:00Z',
        version: 4,
      }),
    ),
  );

  expect(screen.getByText('Stop work')).toBeOnTheScreen();
});

it('raises the alarm for the issuer who started a colleague’s permit', async () => {
  await renderAlarms({
    ...stopped,
    assignedUserIds: [],
    startedById: ids.user,
  });

  expect(screen.getByText('Stop work')).toBeOnTheScreen();
});

it('offers a call to the issuer who started the work', async () => {
  const nightIssuer = buildPerson({
    id: buildId(902),
    name: 'Marcus Lee',
    phone: '07700 900123',
  });

  await renderScreen(StopWorkAlarms, {
    permits: [buildSnapshot({ ...stopped, startedById: nightIssuer.id })],
    catalogue: { people: [nightIssuer] },
  });

  expect(
    screen.getByRole('button', { name: 'Call Marcus Lee' }),
  ).toBeOnTheScreen();
});
