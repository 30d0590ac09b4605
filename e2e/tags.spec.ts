import { demoLogins } from '../dev/demo/logins';
import { openApp, openTab, submitCredentials } from './support/device';
import { expect, test } from './support/fixtures';
import { tapLastTag, tapLaunchTag, tapSampleTag } from './support/tags';
import { openPumpAsPlanner, partlyTaggedPump } from './support/tagWriter';

test('Acceptance check 2: a written tag opens its point, which shows "Tag installed"', async ({
  page,
  plant,
}) => {
  await plant.createMachine(partlyTaggedPump);
  await openPumpAsPlanner(page);
  await page.getByRole('button', { name: /^V-101B/ }).click();

  await page.getByRole('button', { name: 'Write NFC tag' }).click();
  await tapSampleTag(page, 'blank');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Scan');
  await tapLastTag(page);

  await expect(
    page.getByRole('heading', { name: 'V-101B', exact: true }),
  ).toBeVisible();
  await expect(page.getByText('Tag installed')).toBeVisible();
});

test('a replaced tag no longer opens its point', async ({ page, plant }) => {
  const pump = await plant.createMachine();
  await openPumpAsPlanner(page);
  await page.getByRole('button', { name: /^Q-101/ }).click();
  await page.getByRole('button', { name: 'Manage tag' }).click();
  await page.getByRole('button', { name: 'Replace tag' }).click();
  await tapSampleTag(page, 'blank');
  await page.getByRole('button', { name: 'Done' }).click();

  await tapLaunchTag(page, pump.points[0]);

  await expect(
    page.getByText('This tag is a copy or was retired'),
  ).toBeVisible();
});

test('a tag tapped before sign-in opens its point but not the lock sheet', async ({
  page,
  plant,
}) => {
  const pump = await plant.createMachine();
  await plant.createPermit(pump);
  await openApp(page);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await tapLaunchTag(page, pump.points[0]);
  await submitCredentials(page, demoLogins.locker);

  await expect(
    page.getByRole('heading', { name: 'Q-101', exact: true }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply lock' })).toBeHidden();
});
