import { readFile } from 'node:fs/promises';
import { createApiSession } from '../dev/demo/ApiSession';
import { demoLogins } from '../dev/demo/logins';
import { isolatePoints, removeLock } from '../dev/demo/permitActions';
import { seedPeople } from '../dev/demo/seedPeople';
import { PRODUCTION_EXECUTABLE } from './support/buildArtifacts';
import { createPlant } from './support/createPlant';
import { test as base, expect } from './support/fixtures';
import { ProductionServer } from './support/ProductionServer';

const test = base.extend<{ productionServer: ProductionServer }>({
  productionServer: async ({}, use) => {
    const { default: getPort } = await import('get-port');
    const server = await ProductionServer.install(await getPort());
    await use(server);
    await server.uninstall();
  },
});

test('the binary takes a permit from release to closed after create-admin', async ({
  productionServer: server,
}) => {
  const login = { email: 'ana@example.org', password: 'a new passphrase' };
  server.createAdministrator(login);
  await server.start();
  const administrator = await createApiSession(server.url, login);
  const crew = await seedPeople(server.url, administrator);
  const plant = await createPlant(crew);
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  const path = `/permits/${permit.id}`;

  await expect(crew.issuer.post(`${path}/start`)).rejects.toThrow('409');
  await isolatePoints(crew.locker, permit, pump.points);
  await crew.issuer.post(`${path}/start`);
  await crew.issuer.post(`${path}/end-work`, { isAreaClear: true });
  for (const point of pump.points) {
    await removeLock(crew.locker, permit, point);
  }

  expect(await crew.issuer.get(path)).toMatchObject({ state: 'closed' });
});

test('the binary creates no user in an empty database', async ({
  productionServer: server,
}) => {
  await server.start();

  expect(await server.queryDatabase('SELECT email FROM users')).toEqual([]);
});

test('the binary contains no test login or default secret', async () => {
  const executable = await readFile(PRODUCTION_EXECUTABLE);
  const forbiddenTexts = [
    ...Object.values(demoLogins).flatMap(login => [
      login.email,
      login.password,
    ]),
    'development-only-secret',
    'test-only-secret',
    'hasp/server/internal/apitest',
  ];

  expect(forbiddenTexts.filter(text => executable.includes(text))).toEqual([]);
});
