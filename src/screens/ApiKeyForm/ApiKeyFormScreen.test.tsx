import { screen } from '@testing-library/react-native';
import { buildPerson, ids } from '../../../test/builders';
import { buildApiKey } from '../../../test/builders/administration';
import { fillField, pressOption } from '../../../test/fillForm';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { ApiKeyFormScreen } from './ApiKeyFormScreen';

async function renderNamedForm() {
  const fixture = await renderScreen(ApiKeyFormScreen, {
    catalogue: { people: [buildPerson()] },
  });
  fixture.apiClient.respondWith('createApiKey', {
    ...buildApiKey(),
    key: 'hasp_K7QM4XTD',
  });
  fillField('Name', 'Historian');
  return fixture;
}

it('creates a read-only key by default', async () => {
  const { apiClient } = await renderNamedForm();

  await pressButton('Create key');

  expect(apiClient.getRequests('createApiKey')[0].body).toEqual({
    name: 'Historian',
    scopes: ['permits:read'],
  });
});

it('requires a person for a write key', async () => {
  await renderNamedForm();

  await pressOption('checkbox', 'Write');
  await pressButton('Create key');

  expect(
    screen.getByText('Choose the person that the key acts as.'),
  ).toBeOnTheScreen();
});

it('creates a write key that acts as the chosen person', async () => {
  const { apiClient } = await renderNamedForm();

  await pressOption('checkbox', 'Write');
  await pressButton(/^Acts as/);
  await pressButton('Ana Souza');
  await pressButton('Create key');

  expect(apiClient.getRequests('createApiKey')).toMatchObject([
    { body: { scopes: ['permits:read', 'permits:write'], userId: ids.user } },
  ]);
});

it('copies the new key', async () => {
  const { clipboard } = await renderNamedForm();
  await pressButton('Create key');

  await pressButton('Copy key');

  expect(clipboard.writeText).toHaveBeenCalledWith('hasp_K7QM4XTD');
});

it('asks before leaving a key that was not copied', async () => {
  await renderNamedForm();
  await pressButton('Create key');

  await pressButton('Done');

  expect(screen.getByText('Leave without copying the key?')).toBeOnTheScreen();
});

it('leaves without asking once the key is copied', async () => {
  const { getCurrentRoute } = await renderNamedForm();
  await pressButton('Create key');
  await pressButton('Copy key');

  await pressButton('Done');

  expect(getCurrentRoute().name).toBe('Previous');
});
