import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns';
import { buildApiKey, buildPage } from '../../../test/builders/administration';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { IntegrationsScreen } from './IntegrationsScreen';

const revokedKey = buildApiKey({ revoked: true });

function renderKeys(apiKeys) {
  return renderScreen(IntegrationsScreen, {
    arrange: ({ apiClient }) =>
      apiClient.respondWith('listApiKeys', buildPage(apiKeys)),
  });
}

it('offers to create the first key', async () => {
  const { getCurrentRoute } = await renderKeys([]);

  await pressButton('Create key');

  expect(getCurrentRoute().name).toBe('ApiKeyForm');
});

it.each([
  ['Never used', undefined],
  ['Last used 3 hours ago', subHours(Date.now(), 3).toISOString()],
])('describes a key as "%s"', async (expectedText, lastUsedAt) => {
  await renderKeys([buildApiKey({ lastUsedAt })]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('lists a key as revoked after confirmation', async () => {
  const { apiClient } = await renderKeys([buildApiKey()]);
  apiClient.respondWith('revokeApiKey', revokedKey);
  apiClient.respondWith('listApiKeys', buildPage([revokedKey]));

  await pressButton(/^Historian/);
  await pressButton('Revoke key');
  await pressButton('Revoke');

  expect(
    await screen.findByRole('heading', { name: 'Revoked' }),
  ).toBeOnTheScreen();
});

it('keeps the key when the confirmation is cancelled', async () => {
  const { apiClient } = await renderKeys([buildApiKey()]);

  await pressButton(/^Historian/);
  await pressButton('Revoke key');
  await pressButton('Cancel');

  expect(apiClient.getRequests('revokeApiKey')).toEqual([]);
});
