import { createHmac } from 'node:crypto';
import { mock } from 'node:test';
import { subDays } from 'date-fns';
import { demoLogins } from '../dev/demo/logins';
import { lockPoint, recordTests } from '../dev/demo/permitActions';
import { selectSignOutCause } from '../src/redux/session/selectors';
import { signOut } from '../src/redux/session/thunks';
import { readSession, writeSession } from '../src/services/sessionStorage';
import { signIn } from './support/device';
import { expect, listActionEvents, test } from './support/headlessFixtures';

const FAILING_VALUE = 12;

/** Replaces the stored access token with the same one, signed as long expired. */
async function expireAccessToken({ tokenStorage }, jwtSecret: string) {
  const { serverUrl, session } = await readSession(tokenStorage);
  const [header, payload] = session.accessToken.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const expiredClaims = Buffer.from(JSON.stringify({ ...claims, exp: 1 }));
  const content = `${header}.${expiredClaims.toString('base64url')}`;
  const signature = createHmac('sha256', jwtSecret)
    .update(content)
    .digest('base64url');
  await writeSession(tokenStorage, {
    serverUrl,
    session: { ...session, accessToken: `${content}.${signature}` },
  });
}

async function getBreakerRow(crew, permit) {
  const { items } = await crew.issuer.get(`/permits/${permit.id}/points`);
  return items[0];
}

test('a lost response followed by a retry gives one event', async ({
  crew,
  phone,
  plant,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await phone.signIn(demoLogins.locker);
  phone.faults = ['dropResponse'];
  const outcome = await phone.applyLock(permit, pump.points[0]);
  expect(outcome.status).toBe('queued');

  await phone.syncNow();

  expect(await listActionEvents(crew.issuer, permit)).toMatchObject([
    { type: 'lock_applied' },
  ]);
  expect(phone.store.getState().queue.entries).toEqual([]);
});

test('a lost refusal still lists the padlock', async ({
  crew,
  phone,
  plant,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump, {
    assignees: [crew.secondLocker],
  });
  await phone.signIn(demoLogins.locker);
  phone.faults = ['dropResponse'];
  await phone.applyLock(permit, pump.points[0], '0422');

  await phone.syncNow();

  expect(phone.listConflicts()).toMatchObject([
    { refusal: { code: 'not_assigned' } },
  ]);
  expect(await getBreakerRow(crew, permit)).toMatchObject({
    markerState: 'unlocked',
    locks: [{ lockNumber: '0422', isRejected: true }],
  });
});

test('an access token that expires while offline is refreshed for the queue', async ({
  crew,
  phone,
  plant,
  server,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await phone.signIn(demoLogins.locker);
  phone.setOffline(true);
  await phone.applyLock(permit, pump.points[0]);
  await expireAccessToken(phone, server.jwtSecret);
  const expiredSession = await readSession(phone.tokenStorage);
  await phone.restart();

  await phone.reconnect();

  expect(await readSession(phone.tokenStorage)).not.toEqual(expiredSession);
  expect(await listActionEvents(crew.issuer, permit)).toMatchObject([
    { type: 'lock_applied' },
  ]);
});

test('a session that ends while offline keeps the queue for the next sign-in', async ({
  crew,
  phone,
  plant,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await phone.signIn(demoLogins.locker);
  phone.setOffline(true);
  await phone.applyLock(permit, pump.points[0]);
  const { refreshToken } = (await readSession(phone.tokenStorage)).session;
  await crew.locker.post('/auth/logout', { refreshToken });
  await phone.reconnect();
  expect(selectSignOutCause(phone.store.getState())).toBe('expired');

  await phone.signIn(demoLogins.locker);

  expect(await listActionEvents(crew.issuer, permit)).toMatchObject([
    { type: 'lock_applied' },
  ]);
});

test('a shared phone sends a queued lock only as its owner', async ({
  crew,
  phone,
  plant,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await phone.signIn(demoLogins.locker);
  phone.setOffline(true);
  await phone.applyLock(permit, pump.points[0]);
  await phone.store.dispatch(signOut());
  phone.setOffline(false);

  await phone.signIn(demoLogins.secondLocker);
  await phone.store.dispatch(signOut());
  await phone.signIn(demoLogins.locker);

  expect(await listActionEvents(crew.issuer, permit)).toMatchObject([
    { type: 'lock_applied', userName: 'Ana Souza' },
  ]);
});

test('a lock queued while the permit is cancelled is listed as rejected', async ({
  crew,
  phone,
  plant,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await phone.signIn(demoLogins.locker);
  phone.setOffline(true);
  await phone.applyLock(permit, pump.points[0]);
  await crew.issuer.post(`/permits/${permit.id}/cancel`);

  await phone.reconnect();

  expect(phone.listConflicts()).toMatchObject([
    { refusal: { stateChange: { state: 'cancelled' } } },
  ]);
  expect(await getBreakerRow(crew, permit)).toMatchObject({
    locks: [{ isRejected: true }],
  });
});

test('a queued failure that arrives after Start raises the alarm', async ({
  crew,
  page,
  phone,
  plant,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump, { state: 'ready' });
  await phone.signIn(demoLogins.locker);
  phone.setOffline(true);
  await phone.recordReading(permit, pump.points[0], FAILING_VALUE);
  await crew.issuer.post(`/permits/${permit.id}/start`, {
    isCrewContacted: true,
  });
  await signIn(page, demoLogins.issuer);

  await phone.reconnect();

  await expect(page.getByRole('alertdialog')).toContainText(
    'Test TP-101 failed. Q-101 may still be energised.',
  );
});

test('a queued pass that arrives after a colleague’s failure is refused', async ({
  crew,
  phone,
  plant,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await lockPoint(crew.locker, permit, pump.points[0]);
  await phone.signIn(demoLogins.locker);
  phone.setOffline(true);
  await phone.recordReading(permit, pump.points[0], 0);
  await recordTests(crew.secondLocker, permit, pump.points[0], FAILING_VALUE);

  await phone.reconnect();

  expect(phone.listConflicts()).toMatchObject([
    { refusal: { code: 'stale_test' } },
  ]);
  expect((await getBreakerRow(crew, permit)).markerState).toBe('failed');
});

test('a deviceTime a day behind does not revive an expired certificate', async ({
  phone,
  plant,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  const yesterday = subDays(new Date(), 1);
  await phone.signIn(demoLogins.expiredLocker);
  phone.setOffline(true);
  mock.timers.enable({ apis: ['Date'], now: yesterday });
  await phone.applyLock(permit, pump.points[0]);
  mock.timers.reset();

  await phone.reconnect();

  expect(phone.listConflicts()).toMatchObject([
    {
      action: { deviceTime: yesterday.toISOString() },
      refusal: { code: 'health_certificate_expired' },
    },
  ]);
});
