import type { ListPage } from '../../dev/demo/ApiSession';
import { type DemoMachines } from '../../dev/demo/seedCatalogue';
import { seedPlantRecords } from '../../dev/demo/seedDemoPlant';
import type { DemoCrew } from '../../dev/demo/seedPeople';
import type { Permit } from '../../src/services/api';

export interface DemoPlant {
  machines: DemoMachines;
  findPermit(title: string): Promise<Permit>;
}

export async function createDemoPlant(crew: DemoCrew): Promise<DemoPlant> {
  const machines = await seedPlantRecords(crew);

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
