import { execFile } from 'node:child_process';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { demoLogins } from '../dev/demo/logins';
import { isolatePoints, lockPoint } from '../dev/demo/permitActions';
import { selectEquipment } from '../src/redux/catalogue/selectors';
import { expect, listActionEvents, test } from './support/headlessFixtures';
import type { TestServer } from './support/TestServer';

const DEPLOYMENT_GUIDE = path.join(__dirname, '../docs/deployment.md');

/** Runs the first shell block under `heading` in the deployment guide. */
async function runDocumentedSteps(server: TestServer, heading: string) {
  const guide = await readFile(DEPLOYMENT_GUIDE, 'utf8');
  const [, section] = guide.split(`\n## ${heading}\n`);
  const [, script] = section.match(/```sh\n(.*?)```/s);
  await promisify(execFile)('sh', ['-ec', script], {
    cwd: test.info().outputDir,
    env: {
      ...process.env,
      DATABASE_URL: server.databaseUrl,
      MEDIA_DIRECTORY: server.mediaDirectory,
    },
  });
}

function createBackup(server: TestServer) {
  return runDocumentedSteps(server, 'Backup');
}

async function restoreBackup(server: TestServer) {
  await server.stop();
  await server.dropDatabase();
  await rm(server.mediaDirectory, { recursive: true });
  await server.createDatabase();
  await runDocumentedSteps(server, 'Restore');
  await server.start();
}

test('a restored backup serves the same permit, history and photo', async ({
  crew: { issuer },
  plant,
  server,
}) => {
  const pump = await plant.createMachine();
  const { id } = await plant.createPermit(pump, { state: 'in_progress' });
  async function readRecords() {
    const photo = await fetch(server.url + pump.points[0].photoUrl, {
      headers: { Authorization: `Bearer ${issuer.accessToken}` },
    });
    expect(photo.status).toBe(200);
    return {
      photo: Buffer.from(await photo.arrayBuffer()).toString('base64'),
      permit: await issuer.get(`/permits/${id}`),
      points: await issuer.get(`/permits/${id}/points`),
      events: await issuer.get(`/permits/${id}/events`),
    };
  }
  const expected = await readRecords();
  await createBackup(server);

  await restoreBackup(server);

  expect(await readRecords()).toEqual(expected);
});

test('after a restore, a phone drops newer records and sends its queue', async ({
  crew,
  phone,
  plant,
  server,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await phone.signIn(demoLogins.locker);
  await createBackup(server);
  await isolatePoints(crew.locker, permit, [pump.points[0]]);
  const lostPermit = await plant.createPermit(pump);
  const lostFan = await crew.planner.post('/equipment', {
    locationId: plant.location.id,
    code: 'F-201',
    name: 'Fan',
  });
  await phone.syncNow();
  expect(phone.getPermit(permit).markerCounts.tested).toBe(1);
  phone.setOffline(true);
  await phone.applyLock(permit, pump.points[1]);

  await restoreBackup(server);
  await phone.reconnect();

  expect(phone.getPermit(permit).markerCounts).toMatchObject({
    tested: 0,
    locked: 1,
  });
  expect(phone.getPermit(lostPermit)).toBeUndefined();
  expect(selectEquipment(phone.store.getState(), lostFan.id)).toBeUndefined();
  expect(await listActionEvents(crew.issuer, permit)).toMatchObject([
    { type: 'lock_applied', payload: { pointId: pump.points[1].id } },
  ]);
});

test('after a restore, queued actions that depend on lost records become conflicts', async ({
  crew,
  phone,
  plant,
  server,
}) => {
  const pump = await plant.createMachine();
  const [breaker] = pump.points;
  const permit = await plant.createPermit(pump);
  await createBackup(server);
  await lockPoint(crew.locker, permit, breaker);
  const lostPermit = await plant.createPermit(pump);
  await phone.signIn(demoLogins.locker);
  phone.setOffline(true);
  await phone.recordReading(permit, breaker, 0);
  await phone.applyLock(lostPermit, breaker);

  await restoreBackup(server);
  await phone.reconnect();
  // The backup lacks the phone's session.
  await phone.signIn(demoLogins.locker);

  expect(phone.listConflicts()).toMatchObject([
    { permitId: permit.id, refusal: { code: 'point_not_locked' } },
    { permitId: lostPermit.id, refusal: { code: 'not_found' } },
  ]);
});
