import { demoLogins } from '../../dev/demo/logins';
import { feedPump } from '../../dev/demo/machines/utilities';
import { lockPoint, recordTests } from '../../dev/demo/permitActions';
import { pumpHouse } from '../../dev/demo/plans/pumpHouse';
import { createFloorPlan } from '../../dev/demo/seedFloorPlans';
import { seedPanorama } from '../../dev/demo/seedPanorama';
import { createHotspot } from '../../src/domain/hotspot';
import { openFromMore } from '../support/administration';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { openTab, restartApp, setOffline, signIn } from '../support/device';
import { test } from '../support/fixtures';
import { openFloorPlan } from '../support/floorPlans';
import { openSync } from '../support/offline';
import { waitForImage } from '../support/panoramas';
import { openPermit, pressSheetButton } from '../support/permits';
import {
  applyLock,
  recordReading,
  scanInPermit,
} from '../support/pointActions';

const PERMIT_TITLE =
  'Annual shutdown: replace the mechanical seal and both bearings';
const LOCATION_NAME = 'Pump house and demineralised water treatment building';

/** Returns 40 characters that offer no line break. */
function padCode(code: string) {
  return code.replace('-', '').padEnd(40, '_RIVERSIDE_UTILITIES_PUMPHOUSE');
}

async function captureState(page, name, visibleText) {
  await page.getByText(visibleText).filter({ visible: true }).last().waitFor();
  await captureScreen(page, name);
}

let pump;

test.beforeEach(async ({ crew, plant }) => {
  const { id, email, profileId } = crew.locker.user;
  await crew.administrator.put(`/users/${id}`, {
    name: 'Ana Carolina Albuquerque de Souza-Featherstonehaugh',
    email,
    profileId,
    active: true,
  });
  const { kind, parentId, version } = plant.location;
  await crew.planner.put(`/locations/${plant.location.id}`, {
    name: LOCATION_NAME,
    kind,
    parentId,
    version,
  });
  pump = await plant.createMachine({
    ...feedPump,
    code: padCode(feedPump.code),
    name: 'High-pressure multistage boiler feed pump, north train',
    points: feedPump.points.map(point => ({
      ...point,
      code: padCode(point.code),
      name: `${point.name} behind the north access platform`,
      tests: point.tests.map(testPoint => ({
        ...testPoint,
        code: padCode(testPoint.code),
      })),
    })),
  });
});

test('locking', async ({ page, crew, plant }) => {
  const permit = await plant.createPermit(pump, { title: PERMIT_TITLE });
  await lockPoint(crew.locker, permit, pump.points[1]);
  await signIn(page, demoLogins.locker);
  await captureState(page, 'home', 'Your next steps');
  await pressButton(page, /^Lock Q101/);
  await captureState(page, 'permit-scan', 'Hold the phone');
  await pressButton(page, 'Back');
  await openPermit(page, permit.title);
  await captureScreen(page, 'permit');

  await setOffline(page, true);
  await scanInPermit(page, pump.points[0]);
  await captureState(page, 'lock', 'Your lock number');
  await applyLock(page, '0417');
  await captureState(page, 'lock-queued', 'Next: Test');
  await pressSheetButton(page, 'Next: Test');
  await captureState(page, 'test', 'Measured value');
  await recordReading(page, '0');
  await pressSheetButton(page, 'Back to permit');

  await restartApp(page);
  await pressButton(page, /My locks/);
  await captureScreen(page, 'my-locks');
  await pressButton(page, 'Back');
  await openSync(page);
  await captureState(page, 'sync', 'Waiting to send');
});

test('catalogue', async ({ page }) => {
  await signIn(page, demoLogins.planner);
  await openTab(page, 'Plant');
  await captureState(page, 'plant', LOCATION_NAME);
  await pressButton(page, /^P101/);
  await pressButton(page, /^LOTO tree/);
  await captureState(page, 'tree', 'Lock Q101');
  await pressButton(page, 'Back');
  await pressButton(page, /^Q101/);
  await captureState(page, 'point', 'How to isolate');
  await pressButton(page, /^Actions for Q101/);
  await pressButton(page, 'Edit');
  await captureState(page, 'point-form', 'Edit energy point');
  await pressButton(page, 'Back');
  await pressButton(page, /^Manage tag/);
  await pressSheetButton(page, 'Replace tag');
  await captureState(page, 'tag-writer', 'Tap the new tag');
});

test('plan and 360° view', async ({ page, crew, plant }) => {
  const [breaker] = pump.points;
  const positions = { [breaker.code]: pumpHouse.positions['Q-101'] };
  await createFloorPlan(
    crew.planner,
    { ...pumpHouse, name: LOCATION_NAME, positions },
    [pump],
  );
  const panorama = await seedPanorama(crew.planner, plant.location.id, []);
  await crew.planner.put(
    `/energy-points/${breaker.id}/hotspot`,
    createHotspot(panorama.id, { yaw: 0, pitch: 0 }),
  );
  const permit = await plant.createPermit(pump, { title: PERMIT_TITLE });
  await lockPoint(crew.locker, permit, breaker);
  await recordTests(crew.locker, permit, breaker, 12);

  await signIn(page, demoLogins.observer);
  await openFloorPlan(page);
  await captureScreen(page, 'plan');
  await pressButton(page, 'Back');
  await openTab(page, 'Plant');
  await pressButton(page, /^Pump house/);
  await captureState(page, 'location', 'Floor plans');
  await pressButton(page, /^Pump aisle/);
  await waitForImage(page);
  await captureScreen(page, 'panorama');
});

test('start and alarm', async ({ page, crew, plant }) => {
  const permit = await plant.createPermit(pump, {
    title: PERMIT_TITLE,
    state: 'ready',
  });
  await signIn(page, demoLogins.issuer);
  await openPermit(page, permit.title);
  await pressButton(page, 'Start work');
  await captureState(page, 'start', 'Oldest test');
  await crew.issuer.post(`/permits/${permit.id}/start`, {
    isCrewContacted: true,
  });
  await recordTests(crew.locker, permit, pump.points[0], 12);
  await captureState(page, 'alarm', 'I understand');
});

test('administration', async ({ page }) => {
  await signIn(page, demoLogins.administrator);
  await openFromMore(page, 'Audit log');
  await captureState(page, 'audit', 'LOTO tree added');
  await pressButton(page, 'Back');
  await openFromMore(page, 'People');
  await captureState(page, 'people', 'Ben Carter');
  await pressButton(page, /^Ana Carolina/);
  await captureState(page, 'person', 'May lock today');
});
