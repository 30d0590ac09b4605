import { fireEvent, screen } from '@testing-library/react-native';

import {
  locations,
  planner,
  pumpHouse,
  site,
  utilities,
} from '../../../test/builders/plant';
import { pressOption } from '../../../test/fillForm';
import { pressButton } from '../../../test/pressButton';
import { fillFields } from '../../../test/recordForms';
import { renderScreen } from '../../../test/renderScreen';
import { LocationFormScreen } from './LocationFormScreen';

// An alias of Asia/Kolkata that Android reports.
jest
  .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
  .mockReturnValue({ timeZone: 'Asia/Calcutta' });

function renderForm(params) {
  return renderScreen(LocationFormScreen, {
    params,
    account: planner,
    catalogue: { locations },
    arrange: ({ apiClient }) => {
      apiClient.respondWith('createLocation', site);
      apiClient.respondWith('updateLocation', site);
    },
  });
}

it('creates a site in the time zone of the device', async () => {
  const { apiClient } = await renderForm({});
  await fillFields({ Name: ' Pune Works ' });

  await pressButton('Save');

  expect(apiClient.getRequests('createLocation')[0].body).toEqual({
    name: 'Pune Works',
    kind: 'site',
    timeZone: 'Asia/Calcutta',
  });
});

it.each(['sao paulo', 'rio de janeiro'])(
  'finds a time zone by "%s"',
  async query => {
    const { apiClient } = await renderForm({ locationId: site.id });
    await pressButton('Time zone');

    fireEvent.changeText(screen.getByRole('searchbox'), query);
    await pressButton(/^Sao Paulo · Brazil/);
    await pressButton('Save');

    expect(apiClient.getRequests('updateLocation')[0].body.timeZone).toBe(
      'America/Sao_Paulo',
    );
  },
);

it('creates a location under its parent', async () => {
  const { apiClient } = await renderForm({ parentId: utilities.id });
  await fillFields({ Name: 'MCC room' });
  await pressOption('radio', 'Room');

  await pressButton('Save');

  expect(apiClient.getRequests('createLocation')[0].body).toEqual({
    name: 'MCC room',
    kind: 'room',
    parentId: utilities.id,
  });
});

it('moves a location', async () => {
  const { apiClient } = await renderForm({ locationId: pumpHouse.id });
  await pressButton('Part of');
  await pressButton('Riverside Mill, Site');

  await pressButton('Save');

  expect(apiClient.getRequests('updateLocation')[0].body).toEqual({
    name: 'Pump house',
    kind: 'unit',
    parentId: site.id,
    version: 1,
  });
});

it('does not offer a location or its descendants as its parent', async () => {
  await renderForm({ locationId: utilities.id });

  await pressButton('Part of');

  expect(
    screen.queryByRole('button', { name: /^(Utilities|Pump house)/ }),
  ).not.toBeOnTheScreen();
});

it('requires a name', async () => {
  await renderForm({});

  await fillFields({ Name: '  ' });

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a name\./);
});
