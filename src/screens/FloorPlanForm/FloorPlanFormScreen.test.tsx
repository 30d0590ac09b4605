import { fireEvent, screen } from '@testing-library/react-native';

import { buildAccount, buildLocation, ids } from '../../../test/builders';
import { buildFloorPlan } from '../../../test/builders/floorPlan';
import { buildMedia } from '../../../test/builders/media';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { FloorPlanFormScreen } from './FloorPlanFormScreen';

const plan = buildFloorPlan();
const media = buildMedia();

function renderForm(params) {
  return renderScreen(FloorPlanFormScreen, {
    params,
    account: buildAccount({ permissions: ['view', 'manage_users'] }),
    catalogue: { locations: [buildLocation()], floorPlans: [plan] },
    arrange: ({ apiClient }) => {
      apiClient.respondWith('uploadMedia', media);
      apiClient.respondWith('createFloorPlan', plan);
      apiClient.respondWith('updateFloorPlan', plan);
    },
  });
}

it('requires a drawing', async () => {
  await renderForm({ locationId: ids.site });

  await pressButton('Save');

  expect(screen.getByText('Add a drawing.')).toBeOnTheScreen();
});

it('opens the editor of a new plan', async () => {
  const { getCurrentRoute } = await renderForm({ locationId: ids.site });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Pump house');
  await pressButton('Choose from gallery');

  await pressButton('Save');

  expect(getCurrentRoute()).toEqual({
    name: 'FloorPlanEditor',
    params: { planId: plan.id },
  });
});

it('renames a plan without changing its drawing', async () => {
  const { apiClient } = await renderForm({ planId: plan.id });
  fireEvent.changeText(screen.getByLabelText('Name'), ' Mezzanine ');

  await pressButton('Save');

  expect(apiClient.getRequests('updateFloorPlan')[0].body).toEqual({
    name: 'Mezzanine',
    imageUrl: plan.imageUrl,
    version: 1,
  });
});

it('requests confirmation before leaving during an upload', async () => {
  const { apiClient } = await renderForm({ locationId: ids.site });
  apiClient.leavePending('uploadMedia');
  await pressButton('Choose from gallery');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
