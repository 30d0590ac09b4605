import { demoLogins } from '../dev/demo/logins';
import { lockPoint } from '../dev/demo/permitActions';
import { signIn } from './support/device';
import { expect, test } from './support/fixtures';

test('Home stops being live while the server is down, then recovers', async ({
  page,
  crew,
  plant,
  server,
}) => {
  const pump = await plant.createMachine();
  const permit = await plant.createPermit(pump);
  await signIn(page, demoLogins.locker);
  const liveMarkers = page.getByRole('img', { name: 'Unlocked', exact: true });
  await expect(liveMarkers).toHaveCount(4);

  await server.stop();
  await expect(liveMarkers).toHaveCount(0);
  await server.start();
  await expect(liveMarkers).toHaveCount(4);
  await lockPoint(crew.secondLocker, permit, pump.points[0]);

  await expect(page.getByText('Test TP-101')).toBeVisible();
});
