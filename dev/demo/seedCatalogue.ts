import type { Location } from '../../src/services/api';
import type { ApiSession } from './ApiSession';
import { createMachine, type Machine } from './createMachine';
import {
  balingPress,
  conveyor,
  dustFan,
  fumeFan,
  waxInjector,
} from './machines/production';
import {
  boiler,
  compressor,
  feedPump,
  processPump,
  standbyFeedPump,
} from './machines/utilities';

export type DemoMachines = Record<
  | 'feedPump'
  | 'standbyFeedPump'
  | 'processPump'
  | 'boiler'
  | 'compressor'
  | 'conveyor'
  | 'balingPress'
  | 'dustFan'
  | 'waxInjector'
  | 'fumeFan',
  Machine
>;

export async function seedCatalogue(
  planner: ApiSession,
): Promise<DemoMachines> {
  function createChild(
    parent: Location,
    name: string,
    kind: string,
  ): Promise<Location> {
    return planner.post('/locations', { parentId: parent.id, name, kind });
  }

  // The site uses the local time zone, in which seedPeople computes qualification dates.
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const site = await planner.post<Location>('/locations', {
    name: 'Riverside Mill',
    kind: 'site',
    timeZone,
  });
  const utilities = await createChild(site, 'Utilities', 'area');
  const production = await createChild(site, 'Production', 'area');
  const pumpHouse = await createChild(utilities, 'Pump house', 'unit');
  const boilerHouse = await createChild(utilities, 'Boiler house', 'unit');
  const balingLine = await createChild(production, 'Baling line', 'unit');
  const patternShop = await createChild(production, 'Pattern shop', 'unit');

  return {
    feedPump: await createMachine(planner, pumpHouse.id, feedPump),
    standbyFeedPump: await createMachine(
      planner,
      pumpHouse.id,
      standbyFeedPump,
    ),
    processPump: await createMachine(planner, pumpHouse.id, processPump),
    boiler: await createMachine(planner, boilerHouse.id, boiler),
    compressor: await createMachine(planner, boilerHouse.id, compressor),
    conveyor: await createMachine(planner, balingLine.id, conveyor),
    balingPress: await createMachine(planner, balingLine.id, balingPress),
    dustFan: await createMachine(planner, balingLine.id, dustFan),
    waxInjector: await createMachine(planner, patternShop.id, waxInjector),
    fumeFan: await createMachine(planner, patternShop.id, fumeFan),
  };
}
