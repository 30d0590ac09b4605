import { test as base, type BrowserContext, type Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { createApiSession, type ApiSession } from '../../dev/demo/ApiSession';
import { demoLogins } from '../../dev/demo/logins';
import { seedPeople, type DemoCrew } from '../../dev/demo/seedPeople';
import { createDemoPlant, type DemoPlant } from './createDemoPlant';
import { createPlant, type Plant } from './createPlant';
import { signIn, type Credentials } from './device';
import { startPreview } from './startPreview';
import { TestServer } from './TestServer';

export { expect } from '@playwright/test';

interface Fixtures {
  /** This test's own server and database, empty but for the administrator. */
  server: TestServer;
  /** Another server process on the same database. The app does not connect to it. */
  secondServer: TestServer;
  administrator: ApiSession;
  /** Creates the test logins, each with an API session. */
  crew: DemoCrew;
  /** Creates the crew and one location, and builds equipment and permits there. */
  plant: Plant;
  /** Creates the crew and everything that `npm run dev` seeds. */
  demoPlant: DemoPlant;
  /** Signs in on another phone, which has its own storage. */
  openDevice: (credentials: Credentials) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  server: async ({}, use, testInfo) => {
    const { default: getPort } = await import('get-port');
    const server = new TestServer(
      await getPort(),
      testInfo.outputPath('media'),
    );
    await server.start();
    await use(server);
    await server.stop();
    await server.dropDatabase();
    if (testInfo.status !== testInfo.expectedStatus) {
      await writeFile(testInfo.outputPath('server.log'), server.log);
    }
  },

  secondServer: async ({ server }, use) => {
    const { default: getPort } = await import('get-port');
    const secondServer = server.createReplica(await getPort());
    await secondServer.start();
    await use(secondServer);
    await secondServer.stop();
  },

  baseURL: async ({ server }, use) => {
    const preview = await startPreview(server.url);
    await use(preview.url);
    await preview.close();
  },

  page: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await use(page);
    base.expect(uncaughtErrors).toEqual([]);
  },

  administrator: async ({ server }, use) => {
    await use(await createApiSession(server.url, demoLogins.administrator));
  },

  crew: async ({ server, administrator }, use) => {
    await use(await seedPeople(server.url, administrator));
  },

  plant: async ({ crew }, use) => {
    await use(await createPlant(crew));
  },

  demoPlant: async ({ crew }, use) => {
    await use(await createDemoPlant(crew));
  },

  openDevice: async ({ browser, baseURL }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async credentials => {
      const context = await browser.newContext({ baseURL });
      contexts.push(context);
      const page = await context.newPage();
      await signIn(page, credentials);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
