import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { setOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  failTagSession,
  setNfcAvailability,
  tapCopiedTag,
  tapLastTag,
  tapPointTag,
  tapSampleTag,
} from '../support/tags';
import { openPumpAsPlanner, partlyTaggedPump } from '../support/tagWriter';

async function captureState(page: Page, name: string, heading: string) {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await captureScreen(page, name);
}

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).click();
}

let pump;

test.beforeEach(async ({ page, plant }) => {
  pump = await plant.createMachine(partlyTaggedPump);
  await openPumpAsPlanner(page);
});

test('writer refusals', async ({ page }) => {
  await pressButton(page, /^V-101B/);
  await captureState(page, 'section-no-tag', 'NFC tag');
  await pressButton(page, 'Write NFC tag');
  await captureState(page, 'writer-waiting', 'Hold the phone to the tag');

  for (const [kind, heading] of [
    ['read_only', 'read-only'],
    ['too_small', 'too small'],
    ['random_uid', 'isn’t supported'],
    ['not_ndef', 'isn’t formatted'],
    ['foreign', 'isn’t blank'],
    ['removed_during_write', 'moved away'],
    ['mismatch', 'didn’t match'],
  ] as const) {
    await tapSampleTag(page, kind);
    await captureState(page, `writer-${kind.replaceAll('_', '-')}`, heading);
    await pressButton(page, /Use another tag|Try again/);
  }

  await tapPointTag(page, pump.points[0]);
  await captureState(page, 'writer-bound-elsewhere', 'belongs to Q-101');
  await pressButton(page, 'Use another tag');
  await tapCopiedTag(page, pump.points[0]);
  await captureState(page, 'writer-other-record', 'written for Q-101');
});

test('writer without a reader or a connection', async ({ page }) => {
  await pressButton(page, /^V-101B/);
  await pressButton(page, 'Write NFC tag');

  for (const [code, heading] of [
    ['timeout', 'No tag found'],
    ['system_busy', 'is busy'],
    ['write_failed', 'couldn’t be written'],
    ['unknown', 'reader stopped'],
    ['cancelled', 'Ready to write'],
  ] as const) {
    await failTagSession(page, code);
    await captureState(page, `writer-${code.replaceAll('_', '-')}`, heading);
    await pressButton(page, /Write tag|Try again/);
  }

  await setNfcAvailability(page, 'unsupported');
  await captureState(page, 'writer-nfc-missing', 'has no NFC');
  await setNfcAvailability(page, 'disabled');
  await captureState(page, 'writer-nfc-off', 'NFC is off');
  await pressButton(page, 'Open NFC settings');
  await setOffline(page, true);
  await captureState(page, 'writer-offline', 'needs a connection');
});

test('a batch of tags', async ({ page, crew }) => {
  await pressButton(page, 'Actions for P-101');
  await pressButton(page, 'Write tags for test points');
  await tapSampleTag(page, 'unformatted');
  await captureState(page, 'batch-second-tap', 'Tap the tag once more');

  const tagUid = await page.evaluate(
    () => window.tagSimulator.getState().tappedTags[0].uid,
  );
  await crew.planner.put(`/points/${pump.points[0].id}/tag`, { tagUid });
  await tapLastTag(page);
  await captureState(page, 'batch-already-bound', 'belongs to another point');
  await pressButton(page, 'Use another tag');

  const bindingRoute = new Promise(resolve =>
    page.route('**/points/*/tag', resolve, { times: 1 }),
  );
  await page.evaluate(() => {
    window.tagSimulator.waitForTransfer = () =>
      new Promise(resolve => window.addEventListener('transfer', resolve));
  });
  await tapSampleTag(page, 'blank');
  await page.evaluate(() => window.dispatchEvent(new Event('transfer')));
  await captureState(page, 'batch-verifying', 'Keep the phone still');
  await page.evaluate(() => window.dispatchEvent(new Event('transfer')));
  await captureState(page, 'batch-binding', 'Registering the tag');
  await (await bindingRoute).abort();
  await captureState(page, 'batch-binding-failed', 'not registered');

  await pressButton(page, 'Register again');
  await captureState(page, 'batch-installed', 'is ready to scan');
  await pressButton(page, 'Next point');
  await captureState(page, 'batch-test-point', 'Hold the phone to the tag');
  await pressButton(page, 'Finish');
  await captureState(page, 'batch-summary', 'tags installed');
});

test('managing a tag', async ({ page }) => {
  await pressButton(page, /^Q-101/);
  await captureState(page, 'section-installed', 'NFC tag');
  await pressButton(page, 'Manage tag');
  await captureState(page, 'section-menu', 'Tag of Q-101');
  await pressButton(page, 'Protect tag');
  await captureState(page, 'protect-confirmation', 'permanently?');
  await pressButton(page, 'Protect permanently');
  await tapSampleTag(page, 'blank');
  await captureState(page, 'protect-wrong-tag', 'different tag');
  await pressButton(page, 'Try again');
  await tapPointTag(page, pump.points[0]);
  await captureState(page, 'protect-done', 'Tag protected');
  await pressButton(page, 'Done');

  await pressButton(page, 'Manage tag');
  await pressButton(page, 'Replace tag');
  await captureState(page, 'writer-replace', 'Tap the new tag');
  await tapSampleTag(page, 'unprotectable');
  await captureState(page, 'writer-installed', 'is ready to scan');
  await pressButton(page, 'Protect tag');
  await pressButton(page, 'Protect permanently');
  await tapLastTag(page);
  await captureState(page, 'protect-failed', 'couldn’t be protected');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Done');

  await pressButton(page, 'Manage tag');
  await pressButton(page, 'Retire tag');
  await captureState(page, 'section-retire', 'Retire the tag of Q-101?');
});
