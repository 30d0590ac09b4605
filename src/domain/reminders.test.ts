import {
  buildId,
  buildLock,
  buildLockedRow,
  buildQueueEntry,
  buildReadySnapshot,
  buildSnapshot,
  ids,
} from '../../test/builders';
import { listReminders } from './reminders';

const plannedEnd = '2027-01-08T16:00:00Z';

/** Lists each reminder as "type count HH:mm", in UTC. */
function describeReminders(time, input) {
  const emptyInput = {
    userId: ids.user,
    permits: [],
    tasks: [],
    unsentEntries: [],
  };
  const now = Date.parse(`2027-01-08T${time}:00Z`);
  return listReminders({ ...emptyInput, ...input }, now).map(
    ({ type, count, triggerAt }) =>
      `${type} ${count} ${new Date(triggerAt).toISOString().slice(11, 16)}`,
  );
}

function buildTaskInput(permitOverrides) {
  const snapshot = buildSnapshot(permitOverrides);
  const task = {
    type: 'lock',
    permit: snapshot.permit,
    point: snapshot.points[0],
  };
  return { permits: [snapshot], tasks: [task] };
}

it('lists nothing for a permit without tasks or own locks', () => {
  const locks = [buildLock({ ownerId: buildId(2) })];
  const permits = [buildSnapshot({ plannedEnd }, [buildLockedRow({ locks })])];

  expect(describeReminders('09:30', { permits })).toEqual([]);
});

it('reminds of tasks 15 minutes after the planned start', () => {
  const input = buildTaskInput({ plannedStart: '2027-01-08T10:00:00Z' });

  expect(describeReminders('09:30', input)).toEqual(['pendingTasks 1 10:15']);
});

it('reminds of tasks 15 minutes after a state change that follows the planned start', () => {
  const input = buildTaskInput({ stateChangedAt: '2027-01-08T13:05:00Z' });

  expect(describeReminders('13:06', input)).toEqual(['pendingTasks 1 13:20']);
});

it('reminds of own locks hourly after the planned end', () => {
  const permits = [buildReadySnapshot({ plannedEnd })];

  expect(describeReminders('09:30', { permits })).toEqual([
    'overdueLocks 1 16:15',
    'overdueLocks 1 17:15',
    'overdueLocks 1 18:15',
  ]);
});

it('does not list a reminder again once its time has come', () => {
  const permits = [buildReadySnapshot({ plannedEnd })];

  expect(describeReminders('16:15', { permits })[0]).toBe(
    'overdueLocks 1 17:15',
  );
});

it('reminds of a permit’s unsent actions together, from the oldest', () => {
  const unsentEntries = [
    buildQueueEntry({ deviceTime: '2027-01-08T09:31:00Z' }),
    buildQueueEntry({ deviceTime: '2027-01-08T09:36:00Z' }),
  ];

  expect(describeReminders('09:36', { unsentEntries })).toEqual([
    'unsentActions 2 09:46',
    'unsentActions 2 10:46',
    'unsentActions 2 11:46',
  ]);
});

it('reminds of an unsent failure after two minutes', () => {
  const unsentEntries = [
    buildQueueEntry({ deviceTime: '2027-01-08T09:31:00Z' }),
    buildQueueEntry(
      { deviceTime: '2027-01-08T09:36:00Z' },
      { isFailure: true },
    ),
  ];

  expect(describeReminders('09:36', { unsentEntries })[0]).toBe(
    'unsentFailure 2 09:38',
  );
});

it('stays within the system’s limit of scheduled notifications', () => {
  const permits = Array.from({ length: 30 }, (_, index) =>
    buildReadySnapshot({ id: buildId(index), plannedEnd }),
  );

  expect(describeReminders('09:30', { permits })).toHaveLength(48);
});
