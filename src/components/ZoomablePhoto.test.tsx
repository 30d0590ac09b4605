import { act, screen } from '@testing-library/react-native';

import { flushPromises } from '../../test/flushPromises';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
import { ZoomablePhoto } from './ZoomablePhoto';

function renderPhoto(options = {}) {
  return renderScreen(
    ({ route }) => <ZoomablePhoto url={route.params.url} label="Q-101" />,
    { params: { url: '/media/1' }, ...options },
  );
}

it('opens the full-screen view', async () => {
  const { getCurrentRoute } = await renderPhoto();

  await pressButton('Q-101');

  expect(getCurrentRoute()).toEqual({
    name: 'Photo',
    params: { url: '/media/1', title: 'Q-101' },
  });
});

it('loads when the connection returns', async () => {
  const { networkStatus } = await renderPhoto({ isOnline: false });
  expect(screen.getByText(/Not on this phone yet/)).toBeVisible();

  act(() => networkStatus.setConnected(true));
  await act(flushPromises);

  expect(screen.getByRole('button', { name: 'Q-101' })).toBeVisible();
});

it('retries a failed download', async () => {
  const { apiClient } = await renderPhoto({
    arrange: ({ apiClient }) =>
      apiClient.failWith('downloadMedia', {
        status: 500,
        code: 'internal_error',
      }),
  });
  apiClient.respondWith('downloadMedia', 'AAAA');

  await pressButton('Retry');
  await act(flushPromises);

  expect(screen.getByRole('button', { name: 'Q-101' })).toBeVisible();
});

it('hides the previous photo while the next one loads', async () => {
  const { apiClient, navigation } = await renderPhoto();
  apiClient.leavePending('downloadMedia');

  act(() => navigation.setParams({ url: '/media/2' }));

  expect(screen.queryByRole('button', { name: 'Q-101' })).toBeNull();
});
