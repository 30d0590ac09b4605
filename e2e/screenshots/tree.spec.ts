import { demoLogins } from '../../dev/demo/logins';
import {
  buildBreaker,
  buildVoltageTest,
} from '../../dev/demo/machines/definition';
import { boiler, feedPump } from '../../dev/demo/machines/utilities';
import { captureScreen } from '../support/captureScreen';
import { restartApp, setOffline, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  dragStep,
  getStep,
  openTree,
  openTreeEditor,
  publishTree,
  startStepDrag,
} from '../support/tree';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('editing and versions', async ({ page, plant }) => {
  await plant.createMachine();
  await signIn(page, demoLogins.planner);
  await openTreeEditor(page, 'P-101');
  await expect(getStep(page, 'Lock Q-101')).toBeVisible();
  await captureScreen(page, 'editor');

  await startStepDrag(page, 'Test PI-101C', { x: 10, y: 18 });
  await captureScreen(page, 'drag-test');
  await page.mouse.up();
  await startStepDrag(page, 'Lock V-101B', { x: 6, y: -128 });
  await expect(page.getByText('+1 step')).toBeVisible();
  await captureScreen(page, 'drag-subtree');
  await page.mouse.up();

  await getStep(page, 'Lock V-101B').click();
  await captureScreen(page, 'step');
  await pressButton(page, 'Add instruction');
  await page
    .getByLabel('Instruction', { exact: true })
    .fill('Close this before the suction valve.');
  await captureScreen(page, 'instruction');
  await pressButton(page, 'Done');

  await dragStep(page, 'Test PI-101B', { offsetX: -30 });
  await expect(page.getByText('Fix 2 steps to publish')).toBeVisible();
  await captureScreen(page, 'errors');
  await pressButton(page, 'Move Test PI-101B here');

  await getStep(page, 'Lock V-101C').click();
  await pressButton(page, 'Remove step');
  await captureScreen(page, 'remove');
  await pressButton(page, 'Remove');
  await page
    .getByRole('button', { name: /^Return to service/ })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-end');
  await pressButton(page, 'Publish');
  await captureScreen(page, 'publish');
  await pressButton(page, 'Keep editing');

  await publishTree(page, 2);
  await expect(page.getByText('Version 2 published')).toBeHidden();
  await captureScreen(page, 'viewer');
  await pressButton(page, /^Version 2/);
  await captureScreen(page, 'versions');
  await pressButton(page, /^Version 1/);
  await expect(page.getByText('Replaced v1')).toBeVisible();
  await captureScreen(page, 'viewer-earlier');
});

test('drafting, conflict and offline', async ({ page, crew, plant }) => {
  const path = `/equipment/${(await plant.createMachine()).id}/tree`;
  await plant.createMachine(boiler);
  await crew.planner.put(path, { steps: [] });
  await signIn(page, demoLogins.planner);
  await openTree(page, 'P-101');
  await pressButton(page, 'Continue draft');
  await captureScreen(page, 'editor-empty');

  await pressButton(page, 'Add steps');
  await pressButton(page, 'Use other equipment');
  await captureScreen(page, 'add-equipment');
  await pressButton(page, /^B-201/);
  await pressButton(page, /^Lock Q-201/);
  await captureScreen(page, 'add-steps');
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await pressButton(page, 'Draft from points');

  await crew.planner.put(path, { steps: [] });
  await setOffline(page, true);
  await captureScreen(page, 'offline');
  await setOffline(page, false);
  await expect(page.getByText('Someone else changed this tree')).toBeVisible();
  await captureScreen(page, 'conflict');
  await pressButton(page, 'Tree options');
  await captureScreen(page, 'menu');
});

test('long tree', async ({ page, plant }) => {
  const points = Array.from({ length: 9 }, (_, index) =>
    buildBreaker({
      code: `RIVERSIDE0UTILITIES0PUMPHOUSE0TRAIN0Q10${index}`,
      name: 'Supply breaker',
      tests: [buildVoltageTest(`TP-10${index}`)],
    }),
  );
  await plant.createMachine({ ...feedPump, points });
  await signIn(page, demoLogins.planner);
  await openTreeEditor(page, 'P-101');
  await captureScreen(page, 'long');
  await page.getByRole('searchbox', { name: 'Search steps' }).fill('108');
  await captureScreen(page, 'search');

  await getStep(page, 'Test TP-108').click();
  await pressButton(page, 'Outdent');
  await pressButton(page, 'Done');
  await pressButton(page, 'Show step 9');
  await expect(getStep(page, 'Test TP-108')).toBeInViewport();
  await captureScreen(page, 'long-error');
});

test('viewer without a tree', async ({ page, crew, plant }) => {
  await crew.planner.post('/equipment', {
    locationId: plant.location.id,
    code: 'P-103',
    name: 'Condensate pump',
  });
  await signIn(page, demoLogins.locker);
  await page.route(/\/tree$/, () => {});
  await openTree(page, 'P-103');
  await captureScreen(page, 'viewer-loading');

  await page.unrouteAll();
  await setOffline(page, true);
  await restartApp(page);
  await openTree(page, 'P-103');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'viewer-error');

  await setOffline(page, false);
  await expect(page.getByText('No published tree')).toBeVisible();
  await captureScreen(page, 'viewer-empty');
});
