import { demoLogins } from '../dev/demo/logins';
import {
  buildBreaker,
  buildVoltageTest,
} from '../dev/demo/machines/definition';
import { feedPump } from '../dev/demo/machines/utilities';
import { signIn } from './support/device';
import { expect, test } from './support/fixtures';
import {
  dragStep,
  getStep,
  listSteps,
  openTree,
  openTreeEditor,
  publishTree,
  startStepDrag,
} from './support/tree';

test('Acceptance check 10: a test step with no lock parent blocks publishing', async ({
  page,
  crew,
  plant,
}) => {
  const pump = await plant.createMachine();
  await crew.planner.put(`/equipment/${pump.id}/tree`, { steps: [] });
  await signIn(page, demoLogins.planner);
  await openTree(page, 'P-101');
  await page.getByRole('button', { name: 'Continue draft' }).click();

  await page.getByRole('button', { name: 'Add steps' }).click();
  await page.getByRole('button', { name: /^Test TP-101/ }).click();
  await page.getByRole('button', { name: 'Add 1 step' }).click();
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByText('Draft saved')).toBeVisible();

  await expect(getStep(page, 'Test TP-101')).toContainText(
    'Add a lock step for the energy point of TP-101',
  );
  await expect(page.getByRole('alert')).toContainText('Fix 1 step to publish');
  await expect(
    page.getByRole('button', { name: 'Publish', exact: true }),
  ).toBeDisabled();
  await expect(
    crew.planner.post(`/equipment/${pump.id}/tree/publish`),
  ).rejects.toThrow('cannot be published');
});

test('publishes the order and nesting set by dragging', async ({
  page,
  plant,
}) => {
  await plant.createMachine();
  await signIn(page, demoLogins.planner);
  await openTreeEditor(page, 'P-101');

  await dragStep(page, 'Lock V-101B', { toTitle: 'Lock V-101C' });
  await expect(getStep(page, 'Test PI-101B')).toContainText('2.1');
  await dragStep(page, 'Lock V-101C', { offsetX: 30 });

  await expect
    .poll(() => listSteps(page))
    .toEqual([
      '1 Lock Q-101',
      '1.1 Test TP-101',
      '2 Lock V-101B',
      '2.1 Test PI-101B',
      '2.2 Lock V-101C',
      '2.2.1 Test PI-101C',
      '3 Lock V-101A',
      '3.1 Test PI-101A',
    ]);
  await publishTree(page, 2);
  await expect(
    page.getByRole('group', { name: /^2\.2\.1 Test PI-101C/ }),
  ).toBeVisible();
});

test('scrolls rows of unequal height while a step is held at the edge', async ({
  page,
  plant,
}) => {
  const points = Array.from({ length: 12 }, (_, index) =>
    buildBreaker({
      code: `Q-${index + 1}`,
      name: 'Supply breaker',
      instruction: 'Wait for the capacitors to discharge. '.repeat(index % 3),
      tests: [buildVoltageTest(`TP-${index + 1}`)],
    }),
  );
  await plant.createMachine({ ...feedPump, points });
  await signIn(page, demoLogins.planner);
  await openTreeEditor(page, 'P-101');

  await startStepDrag(page, 'Lock Q-1', { y: 540 });
  await expect(getStep(page, 'Lock Q-1')).toHaveAccessibleName(/^12 /);
  await page.mouse.up();

  await expect(getStep(page, 'Test TP-1')).toHaveAccessibleName(/^12\.1 /);
});
