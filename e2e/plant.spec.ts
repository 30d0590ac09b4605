import { demoLogins } from '../dev/demo/logins';
import { pressButton } from './support/controls';
import { openTab, signIn } from './support/device';
import { expect, test } from './support/fixtures';
import { openPermit, pressSheetButton } from './support/permits';
import { addFirstEquipment, fillFields } from './support/plant';
import { applyLock } from './support/pointActions';
import { tapSampleTag, tapTag } from './support/tags';
import { openPumpAsPlanner } from './support/tagWriter';
import { getStep, publishTree } from './support/tree';

/** In isolation order: the discharge closes before the inlet. */
const processPumpPoints = [
  {
    fields: { Code: 'Q-140', Name: 'MCC breaker' },
    energyType: 'Electrical',
    devicePreset: 'Circuit breaker',
    testPreset: 'Try to start',
  },
  {
    fields: { Code: 'V-140B', Name: 'Discharge valve' },
    energyType: 'Hydraulic',
    devicePreset: 'Gate valve',
    testPreset: 'Drain runs dry',
  },
  {
    fields: { Code: 'V-140A', Name: 'Inlet valve' },
    energyType: 'Thermal',
    devicePreset: 'Gate valve',
    testPreset: 'Drain runs dry',
  },
];

async function enterPoints(page, points) {
  await pressButton(page, 'Add energy point');
  for (const point of points) {
    await page.getByRole('radio', { name: point.energyType }).click();
    await fillFields(page, point.fields);
    await pressButton(page, point.devicePreset);
    await pressButton(page, 'Save, add test');
    await pressButton(page, point.testPreset);
    await pressButton(
      page,
      point === points.at(-1) ? 'Save' : 'Save, next point',
    );
  }
}

/** Tags each energy point, and returns the tags by point code. */
async function writeTags(page) {
  const tagsByCode = {};
  await pressButton(page, 'Write 3 missing tags');
  for (const code of ['Q-140', 'V-140A', 'V-140B']) {
    await page.getByText(`${code} · `).waitFor();
    await tapSampleTag(page, 'blank');
    await pressButton(page, code === 'V-140B' ? 'Finish' : 'Next point');
    tagsByCode[code] = await page.evaluate(
      () => window.tagSimulator.getState().tappedTags[0],
    );
  }
  await pressButton(page, 'Done');
  return tagsByCode;
}

async function releasePermit(page, equipmentCode, title) {
  await pressButton(page, 'Create a permit');
  await fillFields(page, { Title: title });
  await pressButton(page, 'Equipment');
  await pressSheetButton(page, equipmentCode);
  await pressButton(page, 'Add people');
  await pressSheetButton(page, demoLogins.locker.name);
  await pressSheetButton(page, 'Done');
  await pressButton(page, 'Save draft');
  await pressButton(page, 'Release for isolation');
  await pressSheetButton(page, 'Release for isolation');
}

test('Acceptance check 1: a site, an area and equipment appear in the tree', async ({
  page,
}) => {
  await signIn(page, demoLogins.administrator);
  await openTab(page, 'Plant');

  await addFirstEquipment(page, 'P-101', 'Boiler feed pump');
  await pressButton(page, 'Back');

  for (const name of [
    'Riverside Mill, Site · 1 item',
    'Utilities, Area · 1 item',
    'P-101, Boiler feed pump',
  ]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});

test('the process pump is entered, tagged, published and isolated with only the screens', async ({
  page,
  openDevice,
  crew: _crew,
}) => {
  await signIn(page, demoLogins.planner);
  await openTab(page, 'Plant');
  await addFirstEquipment(page, 'P-140', 'Process pump');
  await enterPoints(page, processPumpPoints);
  const tagsByCode = await writeTags(page);

  await pressButton(page, /^LOTO tree/);
  await pressButton(page, 'Draft from points');
  await getStep(page, 'Lock V-140B').click();
  await pressSheetButton(page, 'Move up');
  await pressSheetButton(page, 'Done');
  await publishTree(page);

  const issuerPage = await openDevice(demoLogins.issuer);
  await releasePermit(issuerPage, 'P-140', 'Replace seal');

  const lockerPage = await openDevice(demoLogins.locker);
  await openPermit(lockerPage, 'Replace seal');
  for (const [index, { fields }] of processPumpPoints.entries()) {
    await pressButton(lockerPage, 'Scan tag');
    await tapTag(lockerPage, tagsByCode[fields.Code]);
    await applyLock(lockerPage, `041${index}`);
    await pressSheetButton(lockerPage, 'Next: ');
    await pressButton(lockerPage, 'Passed');
    await pressSheetButton(lockerPage, 'Back to permit');
  }

  await expect(
    issuerPage.getByRole('heading', { name: 'Ready to start' }),
  ).toBeVisible();
});

test('two planners who edit one record keep both edits', async ({
  page,
  plant,
  crew,
}) => {
  const { id, locationId, code, name, version } = await plant.createMachine();
  await openPumpAsPlanner(page);
  await pressButton(page, 'Actions for P-101');
  await pressButton(page, 'Edit');
  await fillFields(page, { Name: 'North feed pump' });
  await crew.planner.put(`/equipment/${id}`, {
    locationId,
    code,
    name,
    version,
    description: 'Uprated to 90 kW.',
  });

  await pressButton(page, 'Save');
  await expect(page.getByText('Someone else saved first')).toBeVisible();
  await pressButton(page, 'Save');

  await expect
    .poll(() => crew.planner.get(`/equipment/${id}`))
    .toMatchObject({
      name: 'North feed pump',
      description: 'Uprated to 90 kW.',
    });
});
