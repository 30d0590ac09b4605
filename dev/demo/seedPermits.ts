import { addHours, startOfHour } from 'date-fns';
import type { Permit } from '../../src/services/api';
import type { ApiSession } from './ApiSession';
import type { Machine, MachinePoint } from './createMachine';
import {
  isolatePoints,
  lockPoint,
  recordTests,
  removeLock,
} from './permitActions';
import type { DemoMachines } from './seedCatalogue';
import type { DemoCrew } from './seedPeople';

const PLANNED_DURATION_HOURS = 6;

function getPoint(machine: Machine, code: string): MachinePoint {
  const point = machine.points.find(candidate => candidate.code === code);
  if (!point) {
    throw new Error(
      `equipment ${machine.code} has no energy point with code ${code}`,
    );
  }
  return point;
}

/** Creates a permit in every state. The boiler has no open permit, so it is free to try. */
export async function seedPermits(
  crew: DemoCrew,
  machines: DemoMachines,
): Promise<void> {
  const { issuer, locker, secondLocker, expiredLocker } = crew;
  const {
    feedPump,
    standbyFeedPump,
    processPump,
    compressor,
    conveyor,
    balingPress,
    dustFan,
    waxInjector,
    fumeFan,
  } = machines;

  function createDraft(
    title: string,
    machine: Machine,
    startHourOffset: number,
    assignees: ApiSession[],
  ): Promise<Permit> {
    const plannedStart = addHours(startOfHour(new Date()), startHourOffset);
    return issuer.post('/permits', {
      title,
      equipmentId: machine.id,
      plannedStart,
      plannedEnd: addHours(plannedStart, PLANNED_DURATION_HOURS),
      assignedUserIds: assignees.map(assignee => assignee.user.id),
    });
  }

  async function createReleased(
    ...draftArguments: Parameters<typeof createDraft>
  ): Promise<Permit> {
    const draft = await createDraft(...draftArguments);
    return issuer.post(`/permits/${draft.id}/release`);
  }

  async function startWork(permit: Permit): Promise<void> {
    await issuer.post(`/permits/${permit.id}/start`, { isCrewContacted: true });
  }

  async function completeWork(permit: Permit): Promise<void> {
    await startWork(permit);
    await issuer.post(`/permits/${permit.id}/end-work`, { isAreaClear: true });
  }

  const closed = await createReleased('Replace impeller', processPump, -48, [
    locker,
  ]);
  await isolatePoints(locker, closed, processPump.points, 401);
  await completeWork(closed);
  for (const point of [...processPump.points].reverse()) {
    await removeLock(locker, closed, point);
  }

  const cancelled = await createReleased('Balance the impeller', fumeFan, -24, [
    secondLocker,
  ]);
  await issuer.post(`/permits/${cancelled.id}/cancel`);

  const restoring = await createReleased(
    'Change oil separator',
    compressor,
    -4,
    [secondLocker],
  );
  await isolatePoints(secondLocker, restoring, compressor.points, 281);
  await completeWork(restoring);

  const inProgress = await createReleased(
    'Align motor coupling',
    standbyFeedPump,
    -2,
    [locker, secondLocker],
  );
  await isolatePoints(locker, inProgress, standbyFeedPump.points, 405);
  await lockPoint(
    secondLocker,
    inProgress,
    getPoint(standbyFeedPump, 'Q-102'),
    '0288',
  );
  await startWork(inProgress);

  const ready = await createReleased('Splice conveyor belt', conveyor, 0, [
    secondLocker,
  ]);
  await isolatePoints(secondLocker, ready, conveyor.points, 291);

  await createReleased('Replace drive belts', dustFan, 3, [
    secondLocker,
    expiredLocker,
  ]);

  const isolating = await createReleased(
    'Replace mechanical seal',
    feedPump,
    1,
    [locker, secondLocker, expiredLocker],
  );
  await isolatePoints(locker, isolating, feedPump.points.slice(0, 2), 417);
  await lockPoint(locker, isolating, getPoint(feedPump, 'V-101B'), '0419');

  const failed = await createReleased(
    'Change hydraulic hoses',
    balingPress,
    2,
    [secondLocker],
  );
  await isolatePoints(
    secondLocker,
    failed,
    balingPress.points.slice(0, 3),
    301,
  );
  await lockPoint(secondLocker, failed, getPoint(balingPress, 'V-310'), '0304');
  await recordTests(secondLocker, failed, getPoint(balingPress, 'V-310'), 2.4);

  await createDraft('Replace injection nozzle', waxInjector, 24, [
    locker,
    secondLocker,
  ]);
}
