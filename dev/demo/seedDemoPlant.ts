import { createApiSession, type ListPage } from './ApiSession';
import { demoLogins } from './logins';
import { seedCatalogue } from './seedCatalogue';
import { seedFloorPlans } from './seedFloorPlans';
import { seedPanorama } from './seedPanorama';
import { seedPeople } from './seedPeople';
import { seedPermits } from './seedPermits';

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
  const machines = await seedCatalogue(crew.planner);
  await seedFloorPlans(crew.planner, machines);
  await seedPanorama(
    crew.planner,
    machines.feedPump.locationId,
    Object.values(machines),
  );
  await seedPermits(crew, machines);
}
