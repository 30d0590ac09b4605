import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildId,
  buildPermit,
  buildReadySnapshot,
  buildSnapshot,
  ids,
} from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { PermitListScreen } from './PermitListScreen';

const seal = buildSnapshot();
const belt = buildReadySnapshot({
  id: buildId(901),
  number: 'WP-2027-0139',
  title: 'Splice conveyor belt',
  equipmentCode: 'CV-220',
});
const closedPermit = buildPermit({
  id: buildId(902),
  state: 'closed',
  title: 'Replace impeller',
});

function renderList(options = {}) {
  return renderScreen(PermitListScreen, { permits: [seal, belt], ...options });
}

it('counts the permits on each filter', async () => {
  await renderList();

  expect(screen.getByRole('radio', { name: 'Open 2' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Ready 1' })).toBeOnTheScreen();
});

it('filters by state', async () => {
  await renderList();

  fireEvent.press(screen.getByRole('radio', { name: 'Ready 1' }));

  expect(await screen.findByText('Splice conveyor belt')).toBeOnTheScreen();
  expect(screen.queryByText('Replace mechanical seal')).toBeNull();
});

it('searches by equipment code in any letter case', async () => {
  await renderList();

  fireEvent.changeText(screen.getByRole('searchbox'), ' cv-220 ');

  expect(await screen.findByText('Splice conveyor belt')).toBeOnTheScreen();
  expect(screen.queryByText('Replace mechanical seal')).toBeNull();
});

it('opens a permit', async () => {
  const { getCurrentRoute } = await renderList();

  fireEvent.press(screen.getByText('Replace mechanical seal'));

  expect(getCurrentRoute()).toEqual({
    name: 'PermitDetail',
    params: { permitId: ids.permit },
  });
});

it('shows a failed test as it happens', async () => {
  const { realtimeClient } = await renderList();
  const markerCounts = { unlocked: 0, locked: 0, tested: 0, failed: 1 };

  await act(async () =>
    realtimeClient.emitPermit(buildPermit({ markerCounts, version: 2 })),
  );

  expect(await screen.findByText('Test failed')).toBeOnTheScreen();
});

it('does not show a cached permit as ready while offline', async () => {
  await renderList({ isOnline: false });

  expect(screen.getByText('Last seen ready')).toBeOnTheScreen();
  expect(screen.queryByText('Ready')).toBeNull();
});

it('pages through closed permits on the server', async () => {
  const { apiClient } = await renderList();
  const olderPermit = {
    ...closedPermit,
    id: buildId(903),
    title: 'Clean the strainer',
  };
  apiClient.respondWith('listPermitPages', ({ params }) =>
    params.cursor
      ? { items: [olderPermit], nextCursor: null }
      : { items: [closedPermit], nextCursor: 'page-2' },
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Closed' }));
  fireEvent(await screen.findByText('Replace impeller'), 'endReached');

  expect(await screen.findByText('Clean the strainer')).toBeOnTheScreen();
  expect(
    apiClient.getRequests('listPermitPages').map(({ params }) => params),
  ).toEqual([{ state: 'closed' }, { state: 'closed', cursor: 'page-2' }]);
});

it('lists a permit that closes while the Closed filter is shown', async () => {
  const { apiClient, realtimeClient } = await renderList();
  apiClient.respondWith('listPermitPages', { items: [], nextCursor: null });
  fireEvent.press(screen.getByRole('radio', { name: 'Closed' }));
  await screen.findByText('No closed permits');
  const permit = buildPermit({ state: 'closed', version: 2 });
  apiClient.respondWith('listPermitPages', {
    items: [permit],
    nextCursor: null,
  });

  await act(async () => realtimeClient.emitPermit(permit));

  expect(await screen.findByText('Replace mechanical seal')).toBeOnTheScreen();
});

it('retries closed permits after a failed request', async () => {
  const { apiClient } = await renderList();
  apiClient.failWith('listPermitPages', {
    status: 500,
    code: 'internal',
    reason: 'Try again.',
  });
  fireEvent.press(screen.getByRole('radio', { name: 'Closed' }));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  apiClient.respondWith('listPermitPages', {
    items: [closedPermit],
    nextCursor: null,
  });

  fireEvent.press(retryButton);

  expect(await screen.findByText('Replace impeller')).toBeOnTheScreen();
});

it('lets an issuer create a permit', async () => {
  const { getCurrentRoute } = await renderList({
    account: buildAccount({ permissions: ['issue_permit'] }),
  });

  fireEvent.press(screen.getByRole('button', { name: 'New permit' }));

  expect(getCurrentRoute().name).toBe('PermitForm');
});

it('offers no new permit without issue_permit', async () => {
  await renderList({ permits: [] });

  expect(screen.getByText('No open permits')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New permit' })).toBeNull();
});
