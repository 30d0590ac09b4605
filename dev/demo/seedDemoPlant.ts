import { createApiSession, type ListPage } from './ApiSession';
import { demoLogins } from './logins';
import { seedCatalogue } from './seedCatalogue';
import type { DemoMachines } from './seedCatalogue';
import { seedFloorPlans } from './seedFloorPlans';
import { seedPanorama } from './seedPanorama';
import { seedPeople } from './seedPeople';
import type { DemoCrew } from './seedPeople';
import { seedPermits } from './seedPermits';

/** Creates the catalogue, floor plans, 360° view and permits. */
export async function seedPlantRecords(crew: DemoCrew): Promise<DemoMachines> {
  const machines = await seedCatalogue(crew.planner);
  await seedFloorPlans(crew.planner, machines);
  await seedPanorama(
    crew.planner,
    machines.feedPump.locationId,
    Object.values(machines),
  );
  await seedPermits(crew, machines);
  return machines;
}

/** Loads the demo plant through the public API, unless the server has more than one user. */
export async function seedDemoPlant(serverUrl: string): Promise<void> {
  const administrator = await createApiSession(
    serverUrl,
    demoLogins.administrator,
  );
  const users = await administrator.get<ListPage<unknown>>('/users');
  if (users.items.length > 1) {
    return;
  }
  const crew = await seedPeople(serverUrl, administrator);
  await seedPlantRecords(crew);
}
