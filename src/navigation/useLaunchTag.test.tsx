import { act, waitFor } from '@testing-library/react-native';

import { buildPointTag } from '../../dev/nfc/simulatedTags';
import { buildChanges, buildEnergyPoint, ids } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';
import { syncNow } from '../redux/sync/thunks';
import { navigationRef } from './navigationRef';
import { useLaunchTag } from './useLaunchTag';

jest.mock('./navigationRef', () => ({
  navigationRef: { navigate: jest.fn(), getCurrentRoute: jest.fn() },
}));

const point = buildEnergyPoint({ tagUid: '04AABBCCDDEEFF' });
const reference = { pointType: 'energy', pointId: ids.energyPoint } as const;
const POINT_DETAIL_CALL = ['PointDetail', { pointId: ids.energyPoint }];

function Root() {
  useLaunchTag();
  return null;
}

async function renderRoot(options = { catalogue: { energyPoints: [point] } }) {
  const fixture = await renderScreen(Root, options);
  const tapPointTag = uid =>
    act(async () => fixture.tagIO.tapTag(buildPointTag(reference, uid)));
  return { ...fixture, tapPointTag };
}

beforeEach(() => {
  navigationRef.navigate.mockReset();
  navigationRef.getCurrentRoute.mockReset();
});

it('opens the point once, without passing the UID as a scan', async () => {
  const { tapPointTag } = await renderRoot();

  await tapPointTag(point.tagUid);

  expect(navigationRef.navigate.mock.calls).toEqual([POINT_DETAIL_CALL]);
});

it('waits for the first download of the catalogue', async () => {
  const { tapPointTag, apiClient, store } = await renderRoot({
    isSynced: false,
    arrange: fixture =>
      fixture.apiClient.failWith('getChanges', { code: 'timeout' }),
  });
  await tapPointTag(point.tagUid);
  apiClient.respondWith('getChanges', buildChanges({ energyPoints: [point] }));

  await act(() => store.dispatch(syncNow()));

  expect(navigationRef.navigate.mock.calls).toEqual([POINT_DETAIL_CALL]);
});

it('syncs before rejecting a tag that the cache does not know', async () => {
  const { tapPointTag, apiClient } = await renderRoot({
    catalogue: { energyPoints: [] },
  });
  apiClient.respondWith('getChanges', buildChanges({ energyPoints: [point] }));

  await tapPointTag(point.tagUid);

  await waitFor(() =>
    expect(navigationRef.navigate.mock.calls).toEqual([POINT_DETAIL_CALL]),
  );
});

it('sends a copied tag to the Scan tab', async () => {
  const { tapPointTag } = await renderRoot();

  await tapPointTag('04000000000001');

  await waitFor(() =>
    expect(navigationRef.navigate.mock.lastCall[1]).toMatchObject({
      screen: 'Scan',
    }),
  );
});

it('ignores the tag whose action sheet is open', async () => {
  const { tapPointTag } = await renderRoot();
  navigationRef.getCurrentRoute.mockReturnValue({
    name: 'PointAction',
    params: { tagUid: point.tagUid },
  });

  await tapPointTag(point.tagUid);

  expect(navigationRef.navigate).not.toHaveBeenCalled();
});
