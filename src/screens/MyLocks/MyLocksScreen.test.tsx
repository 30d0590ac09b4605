import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildId,
  buildLock,
  buildLockedRow,
  buildQueueEntry,
  buildSnapshot,
  ids,
} from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { MyLocksScreen } from './MyLocksScreen';

const twoLockedRows = [
  buildLockedRow(),
  buildLockedRow({
    pointId: buildId(2),
    code: 'V-101A',
    name: 'Suction valve',
    locks: [buildLock({ id: buildId(3), lockNumber: '0418' })],
  }),
];

function renderLocks(rows, permitOverrides = {}) {
  return renderScreen(MyLocksScreen, {
    permits: [buildSnapshot(permitOverrides, rows)],
  });
}

it('omits the locks of other workers', async () => {
  await renderLocks([
    buildLockedRow({ locks: [buildLock({ ownerId: buildId(2) })] }),
  ]);

  expect(screen.getByText('You have no locks on')).toBeOnTheScreen();
});

it('lists locks in reverse order during restoration', async () => {
  await renderLocks(twoLockedRows, { state: 'restoring' });

  const [first, second] = screen.getAllByText(/^Lock 04/);
  expect(first).toHaveTextContent(/0418/);
  expect(second).toHaveTextContent(/0417/);
});

it('opens the scanner for a lock that is due for removal', async () => {
  const { getCurrentRoute } = await renderLocks(twoLockedRows, {
    state: 'restoring',
  });

  await pressButton(/^Q-101/);

  expect(getCurrentRoute()).toEqual({
    name: 'PermitScan',
    params: { permitId: ids.permit, pointId: ids.energyPoint },
  });
});

it('marks a rejected lock', async () => {
  await renderLocks([
    buildLockedRow({ locks: [buildLock({ isRejected: true })] }),
  ]);

  expect(screen.getByText('Not accepted')).toBeOnTheScreen();
});

it('marks a lock that is pending sync', async () => {
  await renderScreen(MyLocksScreen, {
    permits: [buildSnapshot()],
    queue: [buildQueueEntry()],
    isOnline: false,
  });

  expect(
    screen.getByRole('button', { name: /^Q-101.*Pending sync$/ }),
  ).toBeOnTheScreen();
});

it('finds a lock by its number', async () => {
  await renderLocks(twoLockedRows);

  fireEvent.changeText(screen.getByRole('searchbox'), ' 0418 ');

  expect(screen.getByText('V-101A · Suction valve')).toBeOnTheScreen();
  expect(screen.queryByText('Q-101 · Motor breaker')).toBeNull();
});
