import { demoLogins } from '../dev/demo/logins';
import { isolatePoints, recordTests } from '../dev/demo/permitActions';
import { openTab, signIn } from './support/device';
import { expect, test } from './support/fixtures';
import {
  choosePermitAction,
  openPermit,
  pressSheetButton,
} from './support/permits';

test('Acceptance check 7: a locked and tested permit is ready and starts', async ({
  page,
  crew,
  plant,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await signIn(page, demoLogins.issuer);
  await openPermit(page, permit.title);
  await isolatePoints(crew.locker, permit, pump.points);
  await expect(
    page.getByRole('heading', { name: 'Ready to start' }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Start work' }).click();
  await page.getByRole('checkbox', { name: 'I have checked with' }).click();
  await pressSheetButton(page, 'Start work');

  await expect(page.getByRole('button', { name: 'End work' })).toBeVisible();
  expect(await crew.issuer.get(`/permits/${permit.id}`)).toMatchObject({
    state: 'in_progress',
  });
});

test('Acceptance check 8: the API refuses to start an isolating permit', async ({
  request,
  server,
  crew,
  plant,
}) => {
  const permit = await plant.createPermit(await plant.createMachine());

  const response = await request.post(
    `${server.url}/permits/${permit.id}/start`,
    {
      headers: { Authorization: `Bearer ${crew.issuer.accessToken}` },
    },
  );

  expect(response.status()).toBe(409);
  expect(await response.json()).toMatchObject({ code: 'invalid_state' });
  expect(await crew.issuer.get(`/permits/${permit.id}`)).toMatchObject({
    state: 'isolating',
  });
});

test('an issuer creates a permit and releases it', async ({ page, plant }) => {
  await plant.createMachine();
  await signIn(page, demoLogins.issuer);
  await openTab(page, 'Permits');

  await page.getByRole('button', { name: 'New permit' }).first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Replace bearings');
  await page.getByRole('button', { name: 'Equipment' }).click();
  await pressSheetButton(page, 'P-101');
  await page.getByRole('button', { name: 'Add people' }).click();
  await pressSheetButton(page, 'Ana Souza');
  await pressSheetButton(page, 'Done');
  await page.getByRole('button', { name: 'Save draft' }).click();
  await page.getByRole('button', { name: 'Release for isolation' }).click();
  await pressSheetButton(page, 'Release for isolation');

  await expect(
    page.getByText('4 points to lock and 4 tests to record.'),
  ).toBeVisible();
});

test('a failed test during work raises the alarm above an open sheet', async ({
  page,
  crew,
  plant,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump, { state: 'in_progress' });
  await signIn(page, demoLogins.issuer);
  await openPermit(page, permit.title);
  await choosePermitAction(page, 'Extend permit');

  await recordTests(crew.locker, permit, pump.points[0], 12);

  const alarm = page.getByRole('alertdialog', { name: 'Stop work' });
  await expect(alarm).toContainText('Get everyone clear of P-101 now.');
  await alarm.getByRole('button', { name: 'I understand' }).click();
  await expect(alarm).toBeHidden();
});

test('an issuer resumes stopped work after a passed retest', async ({
  page,
  crew,
  plant,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump, { state: 'in_progress' });
  await recordTests(crew.locker, permit, pump.points[0], 12);
  await signIn(page, demoLogins.issuer);
  await page.getByRole('button', { name: 'I understand' }).click();
  await expect(
    page.getByRole('button', { name: 'Resume work' }),
  ).toBeDisabled();

  await recordTests(crew.locker, permit, pump.points[0]);
  await page.getByRole('button', { name: 'Resume work' }).click();
  await pressSheetButton(page, 'Resume work');

  await expect(page.getByText('Every point stays locked until')).toBeVisible();
  expect(await crew.issuer.get(`/permits/${permit.id}`)).not.toHaveProperty(
    'stopWorkReason',
  );
});
