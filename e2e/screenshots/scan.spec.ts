import { demoLogins } from '../../dev/demo/logins';
import { feedPump, standbyFeedPump } from '../../dev/demo/machines/utilities';
import { lockPoint } from '../../dev/demo/permitActions';
import { captureScreen } from '../support/captureScreen';
import { openTab, setOffline, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  failTagSession,
  setNfcAvailability,
  tapCopiedTag,
  tapPointTag,
  tapSampleTag,
} from '../support/tags';

async function captureState(page, name, visibleText) {
  await expect(page.getByText(visibleText).last()).toBeVisible();
  await captureScreen(page, name);
}

test('tag results', async ({ page, plant, crew }) => {
  const { points } = await plant.createMachine();
  const archivedPoint = await crew.planner.post('/energy-points', {
    equipmentId: points[0].equipmentId,
    code: 'V-101X',
    energyType: 'hydraulic',
    device: 'Gate valve',
    method: 'Close and chain.',
  });
  await crew.planner.put(`/points/${archivedPoint.id}/tag`, {
    tagUid: '04000000000001',
  });
  await crew.planner.post(`/points/${archivedPoint.id}/archive`);
  await signIn(page, demoLogins.locker);
  await openTab(page, 'Scan');
  await captureState(page, 'listening', 'Hold the phone to the tag');

  for (const [kind, title] of [
    ['unregistered', 'Tag not registered'],
    ['blank', 'This tag is blank'],
    ['foreign', 'This is not a lockout tag'],
    ['malformed', 'This tag is damaged'],
  ]) {
    await tapSampleTag(page, kind);
    await captureState(page, kind, title);
  }
  await tapCopiedTag(page, points[0]);
  await captureState(page, 'copied', 'This tag is a copy or was retired');
  await tapPointTag(page, { ...archivedPoint, tagUid: '04000000000001' });
  await captureState(page, 'archived', 'V-101X is archived');
});

test('reader states', async ({ page }) => {
  await page.route(/\/sync(\?|$)/, () => {});
  await signIn(page, demoLogins.administrator);
  await openTab(page, 'Scan');
  await failTagSession(page, 'system_busy');
  await captureState(page, 'busy', 'The NFC reader is busy');
  await setNfcAvailability(page, 'disabled');
  await captureState(page, 'nfc-off', 'NFC is off');
  await setNfcAvailability(page, 'unsupported');
  await captureState(page, 'nfc-missing', 'This phone has no NFC');

  await setNfcAvailability(page, 'enabled');
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Scan tag' }).click();
  await tapSampleTag(page, 'unregistered');
  await captureState(page, 'catalogue-missing', 'Catalogue not downloaded yet');
});

test('choosers', async ({ page, plant }) => {
  const pump = await plant.createMachine();
  await plant.createPermit(pump);
  await plant.createPermit(pump, { title: 'Align motor coupling' });
  await signIn(page, demoLogins.locker);
  await openTab(page, 'Scan');
  await page
    .getByRole('button', { name: 'Choose the point from a list' })
    .click();
  await captureState(page, 'manual-selection', 'Q-101 · Motor breaker');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await tapPointTag(page, pump.points[0]);
  await captureState(page, 'permit-chooser', 'Which permit is this for?');
});

test('within a permit', async ({ page, plant, crew }) => {
  const standbyPump = await plant.createMachine(standbyFeedPump);
  const pump = await plant.createMachine(feedPump);
  await lockPoint(crew.locker, await plant.createPermit(pump), pump.points[0]);
  await signIn(page, demoLogins.locker);
  await page.getByRole('button', { name: /Test TP-101/ }).click();
  await captureState(page, 'permit-step', 'Scan the tag on Q-101');

  await tapPointTag(page, standbyPump.points[0]);
  await captureState(page, 'not-in-permit', 'Q-102 is not in this permit');
});

test('untagged point', async ({ page, plant }) => {
  const points = [{ ...feedPump.points[0], isUntagged: true }];
  await plant.createPermit(await plant.createMachine({ ...feedPump, points }));
  await signIn(page, demoLogins.locker);
  await openTab(page, 'Plant');
  await page.getByRole('button', { name: /^P-101/ }).click();
  await page.getByRole('button', { name: /^Q-101/ }).click();
  await captureState(page, 'point-unlocked', 'No locks recorded');

  await page.getByRole('button', { name: 'Lock, test or unlock' }).click();
  await captureState(page, 'untagged-point', 'Q-101 has no tag to scan');
});
