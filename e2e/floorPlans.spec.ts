import { once } from 'node:events';
import { io } from 'socket.io-client';

import { createApiSession } from '../dev/demo/ApiSession';
import { demoLogins } from '../dev/demo/logins';
import {
  isolatePoints,
  lockPoint,
  recordTests,
} from '../dev/demo/permitActions';
import { pumpHouse } from '../dev/demo/plans/pumpHouse';
import { createFloorPlan } from '../dev/demo/seedFloorPlans';
import { signIn } from './support/device';
import { expect, test } from './support/fixtures';
import {
  getMarker,
  holdMarker,
  moveMouseToPosition,
  openFloorPlan,
} from './support/floorPlans';
import { chooseImage, createImage } from './support/images';
import { openPermit, pressSheetButton } from './support/permits';
import { applyLock, scanInPermit } from './support/pointActions';

const LOCKED_FILL = 'rgb(245, 163, 0)';

test('Acceptance check 4: a lock turns the point amber on a second device’s floor plan', async ({
  page,
  plant,
  crew,
  openDevice,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await createFloorPlan(crew.planner, pumpHouse, [pump]);
  await signIn(page, demoLogins.locker);
  await openPermit(page, permit.title);
  await scanInPermit(page, pump.points[0]);
  const observerPage = await openDevice(demoLogins.observer);
  await openFloorPlan(observerPage);
  await expect(getMarker(observerPage, 'Q-101, Unlocked')).toBeVisible();

  await applyLock(page, '0417');

  // The limit is the acceptance check's, and is too short for the periodic sync to meet.
  await expect(
    getMarker(observerPage, 'Q-101, Locked').getByRole('img'),
  ).toHaveCSS('background-color', LOCKED_FILL, { timeout: 5_000 });
});

test('a plan pauses while the server restarts, then shows the changes that it missed', async ({
  page,
  plant,
  crew,
  server,
  secondServer,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await createFloorPlan(crew.planner, pumpHouse, [pump]);
  await isolatePoints(crew.locker, permit, [pump.points[0]]);
  const locker = await createApiSession(secondServer.url, demoLogins.locker);
  await signIn(page, demoLogins.observer);
  await openFloorPlan(page);

  await server.stop();
  await expect(page.getByText('Live updates paused').last()).toBeVisible();
  await recordTests(locker, permit, pump.points[0], 1);
  await expect(getMarker(page, 'Q-101, Tested when last synced')).toBeVisible();
  await server.start();

  await expect(getMarker(page, 'Q-101, Test failed')).toBeVisible();
  await lockPoint(locker, permit, pump.points[1]);
  await expect(getMarker(page, 'V-101C, Locked')).toBeVisible();
});

test('a lock recorded on one server process reaches a client of another', async ({
  plant,
  crew,
  secondServer,
}) => {
  const pump = await plant.createMachine();
  const plan = await createFloorPlan(crew.planner, pumpHouse, [pump]);
  const permit = await plant.createPermit(pump);
  const observer = await createApiSession(
    secondServer.url,
    demoLogins.observer,
  );
  const socket = io(secondServer.url, {
    transports: ['websocket'],
    auth: { token: observer.accessToken },
  });
  const events = [];
  socket.on('point:state', event => events.push(event));
  await once(socket, 'session:ready');
  await socket.emitWithAck('plan:join', { planId: plan.id });

  await lockPoint(crew.locker, permit, pump.points[0]);

  await expect
    .poll(() => events)
    .toContainEqual(
      expect.objectContaining({
        permitId: permit.id,
        pointId: pump.points[0].id,
        state: 'locked',
        actorId: crew.locker.user.id,
      }),
    );
  socket.close();
});

test('a double tap zooms the plan but not its markers', async ({
  page,
  plant,
  crew,
}) => {
  await createFloorPlan(crew.planner, pumpHouse, [await plant.createMachine()]);
  await signIn(page, demoLogins.observer);
  await openFloorPlan(page);
  const image = page.getByRole('img', { name: 'Floor plan of Pump house' });
  const symbol = getMarker(page, 'V-101C, Unlocked').getByRole('img');

  await page.getByTestId('plan-canvas').dblclick();

  await expect
    .poll(() => image.boundingBox())
    .toMatchObject({ width: expect.closeTo(748) });
  expect(await symbol.boundingBox()).toMatchObject({
    width: expect.closeTo(32),
  });
});

test('a planner uploads a plan, drags a point onto it and moves it when zoomed in', async ({
  page,
  plant,
  crew,
}) => {
  const pump = await plant.createMachine();
  async function getPosition() {
    const { energyPoint } = await crew.planner.get(
      `/points/${pump.points[0].id}`,
    );
    return [energyPoint.planX, energyPoint.planY];
  }
  await signIn(page, demoLogins.planner);
  await page.getByRole('button', { name: 'Floor plan', exact: true }).click();
  await page.getByRole('button', { name: 'Add floor plan' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ground floor');
  await page.getByRole('button', { name: 'Location' }).click();
  await pressSheetButton(page, 'Pump house');
  await chooseImage(page, createImage(800, 800));
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Place Q-101' }).hover();
  await page.mouse.down();
  await moveMouseToPosition(page, 0.4, 0.4);
  await page.mouse.up();
  await expect
    .poll(getPosition)
    .toEqual([expect.closeTo(0.4), expect.closeTo(0.4)]);

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await holdMarker(page, getMarker(page, 'Move Q-101'));
  await moveMouseToPosition(page, 0.6, 0.5);
  await page.mouse.up();
  await expect
    .poll(getPosition)
    .toEqual([expect.closeTo(0.6), expect.closeTo(0.5, 1)]);
});
