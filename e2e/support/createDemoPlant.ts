import type { ListPage } from '../../dev/demo/ApiSession';
import { seedCatalogue, type DemoMachines } from '../../dev/demo/seedCatalogue';
import { seedFloorPlans } from '../../dev/demo/seedFloorPlans';
import { seedPanorama } from '../../dev/demo/seedPanorama';
import type { DemoCrew } from '../../dev/demo/seedPeople';
import { seedPermits } from '../../dev/demo/seedPermits';
import type { Permit } from '../../src/services/api';

export interface DemoPlant {
  machines: DemoMachines;
  findPermit(title: string): Promise<Permit>;
}

export async function createDemoPlant(crew: DemoCrew): Promise<DemoPlant> {
  const machines = await seedCatalogue(crew.planner);
  await seedFloorPlans(crew.planner, machines);
  await seedPanorama(
    crew.planner,
    machines.feedPump.locationId,
    Object.values(machines),
  );
  await seedPermits(crew, machines);

  async function findPermit(title: string): Promise<Permit> {
    const { items } = await crew.issuer.get<ListPage<Permit>>('/permits');
    const permit = items.find(candidate => candidate.title === title);
    if (!permit) {
      throw new Error(`the demo plant has no permit with title "${title}"`);
    }
    return permit;
  }

  return { machines, findPermit };
}
