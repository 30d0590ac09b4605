import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildEnergyPoint,
  buildEquipment,
  buildId,
  buildLocation,
  buildLockedRow,
  buildSnapshot,
  ids,
} from '../../../test/builders';
import { buildPanorama } from '../../../test/builders/panorama';
import { flushPromises } from '../../../test/flushPromises';
import {
  emitPageEvent,
  getLastCommand,
  getWebView,
  loadPage,
} from '../../../test/panoramaPage';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { PanoramaScreen } from './PanoramaScreen';

const panorama = buildPanorama();
const breaker = buildEnergyPoint({
  panoramaId: panorama.id,
  panoYaw: -114,
  panoPitch: 2.5,
});
const valve = buildEnergyPoint({
  id: buildId(1),
  code: 'V-101A',
  name: 'Suction valve',
});
const planner = buildAccount({ permissions: ['view', 'manage_catalogue'] });

function renderPanorama({ pointId, catalogue, ...options } = {}) {
  return renderScreen(PanoramaScreen, {
    params: { panoramaId: panorama.id, pointId },
    catalogue: {
      locations: [buildLocation()],
      equipment: [buildEquipment()],
      energyPoints: [breaker, valve],
      panoramas: [panorama],
      ...catalogue,
    },
    ...options,
  });
}

async function renderLoadedPanorama(options = {}) {
  const fixture = await renderPanorama(options);
  await loadPage();
  return fixture;
}

describe('loading', () => {
  it('sends the image to the page, facing the requested point', async () => {
    const { WebView } = await renderPanorama({ pointId: breaker.id });

    await emitPageEvent({ type: 'ready' });

    expect(getLastCommand(WebView, 'showImage')).toEqual({
      type: 'showImage',
      dataUrl: 'data:image/jpeg;base64,aW1hZ2U=',
      direction: { yaw: -114, pitch: 2.5 },
    });
  });

  it('explains that an uncached image needs a connection', async () => {
    const { apiClient } = await renderPanorama({ isOnline: false });
    apiClient.failWith('downloadMedia', { code: 'unreachable' });

    await emitPageEvent({ type: 'ready' });

    expect(screen.getByText(/not on your phone yet/)).toBeOnTheScreen();
  });

  it("restores the markers on Retry after the page's process ends", async () => {
    const { WebView } = await renderLoadedPanorama();
    fireEvent(getWebView(), 'failure');
    WebView.postMessage.mockClear();

    await pressButton('Retry');
    await loadPage();

    expect(getLastCommand(WebView, 'setMarkers').markers).toMatchObject([
      { code: 'Q-101' },
    ]);
  });

  it('reports a deleted view', async () => {
    await renderPanorama({ catalogue: { panoramas: [] } });

    expect(screen.getByText('View not found')).toBeOnTheScreen();
  });
});

describe('markers', () => {
  it('updates a marker when its point is locked', async () => {
    const { WebView, realtimeClient } = await renderLoadedPanorama({
      permits: [buildSnapshot()],
    });

    await act(async () => {
      realtimeClient.emitPoints([buildLockedRow({ version: 9 })]);
      await flushPromises();
    });

    expect(getLastCommand(WebView, 'setMarkers').markers).toMatchObject([
      { code: 'Q-101', state: 'locked', isLive: true },
    ]);
  });

  it('marks the markers as stale when the connection drops', async () => {
    const { WebView, realtimeClient } = await renderLoadedPanorama();

    act(() => realtimeClient.dropConnection());

    expect(getLastCommand(WebView, 'setMarkers').markers).toMatchObject([
      {
        accessibleName: 'Q-101, Motor breaker, Unlocked when last synced',
        isLive: false,
      },
    ]);
  });

  it('lists a failed point first', async () => {
    const placedValve = {
      ...valve,
      panoramaId: panorama.id,
      panoYaw: 170,
      panoPitch: 0,
    };
    const failedRow = buildLockedRow({
      pointId: valve.id,
      energyPointId: valve.id,
      markerState: 'failed',
    });

    await renderLoadedPanorama({
      catalogue: { energyPoints: [breaker, placedValve] },
      permits: [buildSnapshot({}, [failedRow])],
    });

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(
      'V-101A, Suction valve, Test failed',
    );
  });

  it('hides the points of archived equipment', async () => {
    await renderLoadedPanorama({
      catalogue: { equipment: [buildEquipment({ archived: true })] },
    });

    expect(screen.getByText('No hotspots yet')).toBeOnTheScreen();
  });

  it('opens point detail from a marker', async () => {
    const { getCurrentRoute } = await renderLoadedPanorama();

    await emitPageEvent({ type: 'markerPressed', pointId: breaker.id });

    expect(getCurrentRoute()).toEqual({
      name: 'PointDetail',
      params: { pointId: ids.energyPoint },
    });
  });

  it('turns to a point chosen from the list', async () => {
    const { WebView } = await renderLoadedPanorama();

    fireEvent.press(screen.getByRole('radio', { name: /^Q-101/ }));

    expect(getLastCommand(WebView, 'lookAt').direction).toEqual({
      yaw: -114,
      pitch: 2.5,
    });
  });
});

describe('motion', () => {
  function toggleMotion() {
    fireEvent.press(screen.getByRole('switch', { name: 'Motion' }));
  }

  it("turns by the shorter angle when the phone's yaw crosses 180°", async () => {
    const { WebView, motionSensor } = await renderLoadedPanorama();
    motionSensor.setDirection({ yaw: 175 });
    toggleMotion();

    motionSensor.setDirection({ yaw: -175, pitch: 20 });

    expect(getLastCommand(WebView, 'turn')).toEqual({
      type: 'turn',
      yawDelta: 10,
      pitch: 20,
    });
  });

  it('ignores yaw while the phone lies flat', async () => {
    const { WebView, motionSensor } = await renderLoadedPanorama();
    toggleMotion();

    motionSensor.setDirection({ yaw: 120, pitch: -88 });

    expect(getLastCommand(WebView, 'turn')).toEqual({
      type: 'turn',
      yawDelta: 0,
      pitch: -88,
    });
  });

  it('stops the sensor while another screen is open', async () => {
    const { motionSensor } = await renderLoadedPanorama();
    toggleMotion();

    await emitPageEvent({ type: 'markerPressed', pointId: breaker.id });

    expect(motionSensor.isRunning).toBe(false);
  });

  it('explains that the phone has no sensor', async () => {
    const { motionSensor } = await renderLoadedPanorama();
    motionSensor.isAvailable = false;

    toggleMotion();

    expect(screen.getByText(/has no motion sensor/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Motion' })).not.toBeChecked();
  });
});

describe('editing', () => {
  async function aimBreaker(direction = { yaw: 32.5, pitch: -4 }) {
    const fixture = await renderLoadedPanorama({
      account: planner,
      pointId: breaker.id,
    });
    await pressButton('Move or remove Q-101');
    await emitPageEvent({ type: 'aimed', direction });
    return fixture;
  }

  it('offers no editing without the catalogue permission', async () => {
    await renderLoadedPanorama({ pointId: breaker.id });

    expect(
      screen.queryByRole('button', {
        name: /Add hotspot|Move or remove|More actions/,
      }),
    ).toBeNull();
  });

  it('offers only the points of the site that are not in the view', async () => {
    const remotePump = buildEquipment({ id: buildId(2), siteId: buildId(3) });
    const remoteValve = buildEnergyPoint({
      id: buildId(4),
      equipmentId: remotePump.id,
      code: 'V-900',
    });
    await renderLoadedPanorama({
      account: planner,
      catalogue: {
        equipment: [buildEquipment(), remotePump],
        energyPoints: [breaker, valve, remoteValve],
      },
    });

    await pressButton('Add hotspot');

    expect(
      screen.getByRole('button', { name: /^[QV]-\w+ · / }),
    ).toHaveTextContent(/V-101A/);
  });

  it("moves a hotspot to the crosshair's direction", async () => {
    const { WebView, apiClient } = await aimBreaker();
    apiClient.respondWith('setPointHotspot', ({ body }) => ({
      ...breaker,
      ...body,
      version: 2,
    }));

    await pressButton('Save hotspot');

    expect(getLastCommand(WebView, 'setMarkers').markers).toMatchObject([
      { direction: { yaw: 32.5, pitch: -4 } },
    ]);
  });

  it('ignores a direction that is out of range', async () => {
    await aimBreaker({ yaw: 400, pitch: 0 });

    expect(screen.getByRole('button', { name: 'Save hotspot' })).toBeDisabled();
  });

  it('keeps the direction after a refused save', async () => {
    const { apiClient } = await aimBreaker();
    const reason = 'Q-101 is archived. Restore it first.';
    apiClient.failWith('setPointHotspot', {
      status: 409,
      code: 'archived',
      reason,
    });

    await pressButton('Save hotspot');

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByText('32.5° right · 4° down')).toBeOnTheScreen();
  });

  it('cancels the placement on Back, and keeps the view open', async () => {
    const { WebView, getCurrentRoute } = await aimBreaker();

    await pressButton('Back');

    expect(getLastCommand(WebView, 'setAiming').isAiming).toBe(false);
    expect(getCurrentRoute().name).toBe('Subject');
  });

  it('removes a hotspot after confirmation', async () => {
    const { apiClient } = await aimBreaker();
    apiClient.respondWith(
      'clearPointHotspot',
      buildEnergyPoint({ version: 2 }),
    );

    await pressButton('Remove hotspot');
    await pressButton('Remove');

    expect(screen.getByText('No hotspots yet')).toBeOnTheScreen();
  });

  it('renames the view', async () => {
    const { apiClient } = await renderLoadedPanorama({ account: planner });
    apiClient.respondWith('renamePanorama', ({ body }) => ({
      ...panorama,
      name: body.name,
      version: 2,
    }));
    await pressButton('More actions');
    await pressButton('Rename view');

    fireEvent.changeText(screen.getByLabelText('Name'), 'North aisle');
    await pressButton('Save');

    expect(
      screen.getByRole('heading', { name: 'North aisle' }),
    ).toBeOnTheScreen();
  });

  it('keeps a screen that the user opened during the deletion', async () => {
    const { apiClient, getCurrentRoute, navigation } =
      await renderLoadedPanorama({ account: planner });
    const respond = apiClient.leavePending('deletePanorama');
    await pressButton('More actions');
    await pressButton('Delete view');
    await pressButton('Delete');
    await act(async () => navigation.navigate('PointDetail'));

    await act(async () => {
      respond(null);
      await flushPromises();
    });

    expect(navigation.getRootState().routes).toHaveLength(3);
    expect(getCurrentRoute().name).toBe('PointDetail');
  });

  it('goes back after deleting the view', async () => {
    const { apiClient, getCurrentRoute } = await renderLoadedPanorama({
      account: planner,
    });
    apiClient.respondWith('deletePanorama');
    await pressButton('More actions');

    await pressButton('Delete view');
    await pressButton('Delete');

    expect(getCurrentRoute().name).toBe('Previous');
  });
});

it('warns a user who cannot read every permit about hidden locks', async () => {
  await renderPanorama({ account: buildAccount({ permissions: ['lock'] }) });
  await loadPage();

  expect(screen.getByText(/locks that you can’t see/)).toBeOnTheScreen();
});
