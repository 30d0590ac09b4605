import { addHours, startOfHour } from 'date-fns';
import type { ApiSession } from '../../dev/demo/ApiSession';
import { createMachine, type Machine } from '../../dev/demo/createMachine';
import type { MachineDefinition } from '../../dev/demo/machines/definition';
import { feedPump } from '../../dev/demo/machines/utilities';
import { isolatePoints } from '../../dev/demo/permitActions';
import type { DemoCrew } from '../../dev/demo/seedPeople';
import type { Location, Permit } from '../../src/services/api';

const STATE_ORDER = [
  'draft',
  'isolating',
  'ready',
  'in_progress',
  'restoring',
] as const;

interface PermitOptions {
  state?: (typeof STATE_ORDER)[number];
  title?: string;
  /** From `ready` on, the first assignee has locked and tested every point. */
  assignees?: ApiSession[];
}

export interface Plant {
  site: Location;
  location: Location;
  createMachine(definition?: MachineDefinition): Promise<Machine>;
  createPermit(machine: Machine, options?: PermitOptions): Promise<Permit>;
}

async function createPermit(
  { issuer, locker, secondLocker, expiredLocker }: DemoCrew,
  machine: Machine,
  {
    state = 'isolating',
    title = 'Replace mechanical seal',
    assignees = [locker, secondLocker, expiredLocker],
  }: PermitOptions = {},
): Promise<Permit> {
  const plannedStart = startOfHour(new Date());
  const draft = await issuer.post<Permit>('/permits', {
    title,
    equipmentId: machine.id,
    plannedStart,
    plannedEnd: addHours(plannedStart, 6),
    assignedUserIds: assignees.map(assignee => assignee.user.id),
  });
  const path = `/permits/${draft.id}`;
  const transitions = [
    () => issuer.post(`${path}/release`),
    () => isolatePoints(assignees[0], draft, machine.points),
    () => issuer.post(`${path}/start`, { isCrewContacted: true }),
    () => issuer.post(`${path}/end-work`, { isAreaClear: true }),
  ];
  for (const runTransition of transitions.slice(
    0,
    STATE_ORDER.indexOf(state),
  )) {
    await runTransition();
  }
  return issuer.get(path);
}

export async function createPlant(crew: DemoCrew): Promise<Plant> {
  const site = await crew.planner.post<Location>('/locations', {
    name: 'Riverside Mill',
    kind: 'site',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const location = await crew.planner.post<Location>('/locations', {
    name: 'Pump house',
    kind: 'area',
    parentId: site.id,
  });
  return {
    site,
    location,
    createMachine: (definition = feedPump) =>
      createMachine(crew.planner, location.id, definition),
    createPermit: (machine, options) => createPermit(crew, machine, options),
  };
}
