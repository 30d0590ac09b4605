import { demoLogins } from '../dev/demo/logins';
import { feedPump } from '../dev/demo/machines/utilities';
import { DatabaseProxy } from './support/DatabaseProxy';
import {
  test as base,
  expect,
  listActionEvents,
} from './support/headlessFixtures';
import { HeadlessPhone } from './support/HeadlessPhone';

const PHONE_COUNT = 4;

const pumpWithOneTestPerPoint = {
  ...feedPump,
  points: feedPump.points.map(point => ({
    ...point,
    tests: point.tests.slice(0, 1),
  })),
};

const test = base.extend<{
  phones: HeadlessPhone[];
  databaseProxy: DatabaseProxy;
}>({
  phones: async ({ server }, use) => {
    const phones = Array.from(
      { length: PHONE_COUNT },
      () => new HeadlessPhone(server.url),
    );
    await use(phones);
    phones.forEach(phone => phone.terminate());
  },

  databaseProxy: async ({ server }, use) => {
    const proxy = new DatabaseProxy(server.databaseUrl);
    await server.stop();
    server.databaseUrl = await proxy.start();
    await server.start();
    await use(proxy);
    await server.stop();
    proxy.stop();
  },
});

async function isolatePoints({ phone, permit }, points) {
  for (const point of points) {
    await phone.applyLock(permit, point);
    await phone.recordReading(permit, point, point.tests[0].expectedValue);
  }
}

/** Each phone isolates a permit of its own. The outage starts when the first has done one point. */
async function isolateDuringOutage(plant, phones, startOutage) {
  const pump = await plant.createMachine(pumpWithOneTestPerPoint);
  const jobs = [];
  for (const phone of phones) {
    jobs.push({ phone, permit: await plant.createPermit(pump) });
    await phone.restart();
    await phone.signIn(demoLogins.locker);
    phone.enterForeground();
  }
  const [firstJob, ...otherJobs] = jobs;

  async function runFirstJob() {
    await isolatePoints(firstJob, pump.points.slice(0, 1));
    await Promise.all([
      isolatePoints(firstJob, pump.points.slice(1)),
      startOutage(),
    ]);
  }

  await Promise.all([
    runFirstJob(),
    ...otherJobs.map(job => isolatePoints(job, pump.points)),
  ]);
  return jobs;
}

/** Nothing here prompts a phone: its own timers and socket must do the work. */
async function expectRecovery({ issuer }, jobs) {
  for (const { phone, permit } of jobs) {
    await expect
      .poll(
        () => ({
          entries: phone.store.getState().queue.entries,
          isLive: phone.store.getState().live.isSynced,
        }),
        { timeout: 60_000 },
      )
      .toEqual({ entries: [], isLive: true });
    const events = await listActionEvents(issuer, permit);
    expect(events.filter(({ type }) => type === 'lock_applied')).toHaveLength(
      4,
    );
    expect(events.filter(({ type }) => type === 'test_passed')).toHaveLength(4);

    await issuer.post(`/permits/${permit.id}/start`);
    await expect.poll(() => phone.getPermit(permit).state).toBe('in_progress');
  }
}

test('every action is recorded once after the server is killed', async ({
  crew,
  phones,
  plant,
  server,
}) => {
  const jobs = await isolateDuringOutage(plant, phones, () =>
    server.stop('SIGKILL'),
  );
  expect(phones[0].listPendingEntries()).not.toEqual([]);

  await server.start();

  await expectRecovery(crew, jobs);
});

test('every action is recorded once after the database connections are terminated', async ({
  crew,
  phones,
  plant,
  server,
}) => {
  const jobs = await isolateDuringOutage(plant, phones, () =>
    server.queryDatabase(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND pid <> pg_backend_pid()`,
    ),
  );

  await expectRecovery(crew, jobs);
});

test('every action is recorded once after a database outage', async ({
  crew,
  databaseProxy,
  phones,
  plant,
}) => {
  const jobs = await isolateDuringOutage(plant, phones, () =>
    databaseProxy.startOutage(),
  );
  expect(phones[0].listPendingEntries()).not.toEqual([]);

  databaseProxy.endOutage();

  await expectRecovery(crew, jobs);
});
