import { act, render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { navigationRef } from '../src/navigation/navigationRef';
import { writeSession } from '../src/services/sessionStorage';
import { SimulatedTagIO } from '../dev/nfc/SimulatedTagIO';
import { buildSession, buildSnapshot, ids } from './builders';
import { createTestStore } from './createTestStore';
import { createFakeDevice } from './device/createFakeDevice';
import { FakeApiClient } from './FakeApiClient';
import { FakeRealtimeClient } from './FakeRealtimeClient';
import { flushPromises } from './flushPromises';
import { pressButton } from './pressButton';

// App owns its store, so a test cannot cancel the store's timers.
jest.useFakeTimers({ advanceTimers: true });

async function renderApp(device) {
  const apiClient = new FakeApiClient();
  apiClient.leavePending('getChanges');
  const dependencies = {
    ...device,
    apiClient,
    realtimeClient: new FakeRealtimeClient(),
    tagIO: new SimulatedTagIO(),
  };
  render(<App dependencies={dependencies} />);
  await act(flushPromises);
  return dependencies;
}

it('opens on the sign-in screen without a stored session', async () => {
  await renderApp(createFakeDevice());

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

it.each([
  [['view'], ['Home', 'Permits', 'Scan', 'Plant', 'More']],
  [['lock'], ['Home', 'Permits', 'Scan', 'More']],
  [[], ['Home', 'More']],
])('gives the permissions %j the tabs %j', async (permissions, expected) => {
  const device = createFakeDevice();
  await writeSession(device.tokenStorage, {
    serverUrl: device.config.defaultServerUrl,
    session: buildSession({ permissions }),
  });

  await renderApp(device);

  const tabs = await screen.findAllByRole('tab');
  expect(tabs.map(tab => tab.props.accessibilityLabel)).toEqual(expected);
});

it('offers a restart after an unhandled error', async () => {
  const device = createFakeDevice();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(device.networkStatus, 'subscribe').mockImplementationOnce(() => {
    throw new Error('subscribe failed');
  });
  await renderApp(device);

  await pressButton('Restart Hasp');

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

it('opens the permit of the reminder that launched the app', async () => {
  const fixture = await createTestStore({ permits: [buildSnapshot()] });
  fixture.terminate();
  fixture.networkStatus.setConnected(false);
  fixture.notifications.pressNotification(ids.permit);

  await renderApp(fixture.device);

  expect(
    await screen.findByRole('heading', { name: 'WP-2027-0142' }),
  ).toBeOnTheScreen();
});

it('closes the action sheet before it opens the permit of a reminder', async () => {
  const snapshot = buildSnapshot();
  const fixture = await createTestStore({ permits: [snapshot] });
  fixture.terminate();
  fixture.networkStatus.setConnected(false);
  await renderApp(fixture.device);
  await act(async () =>
    navigationRef.navigate('PointAction', {
      permitId: ids.permit,
      pointId: snapshot.points[0].pointId,
    }),
  );

  await act(async () => fixture.notifications.pressNotification(ids.permit));

  const { routes } = navigationRef.getRootState();
  expect(routes.map(route => route.name)).toEqual(['Tabs', 'PermitDetail']);
});

it('disconnects when Android destroys the activity', async () => {
  const fixture = await createTestStore();
  fixture.terminate();
  const { realtimeClient } = await renderApp(fixture.device);
  const disconnect = jest.spyOn(realtimeClient, 'disconnect');

  screen.unmount();

  expect(disconnect).toHaveBeenCalledTimes(1);
});
