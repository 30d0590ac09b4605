import { screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildEnergyPoint,
  buildEquipment,
  buildPermit,
  buildPerson,
  ids,
} from '../../../../test/builders';
import { locations, planner } from '../../../../test/builders/plant';
import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderScreen';
import { HomeScreen } from '../HomeScreen';

const administrator = buildAccount({
  permissions: ['view', 'manage_users', 'manage_catalogue', 'issue_permit'],
});
const withEquipment = {
  locations,
  equipment: [buildEquipment({ treeVersion: undefined })],
};
const withPoints = { ...withEquipment, energyPoints: [buildEnergyPoint()] };
const withTree = { ...withPoints, equipment: [buildEquipment()] };
const withCrew = {
  ...withTree,
  people: [buildPerson(), buildPerson({ id: ids.issuer })],
};
const params = { equipmentId: ids.equipment };

function renderHome({ serverPermits = [], ...options }) {
  return renderScreen(HomeScreen, {
    account: administrator,
    arrange: ({ apiClient }) =>
      apiClient.respondWith('listPermits', {
        items: serverPermits,
        nextCursor: null,
      }),
    ...options,
  });
}

it.each([
  ['Add site', {}, { name: 'LocationForm' }],
  ['Add equipment', { locations }, { name: 'EquipmentForm' }],
  ['Add energy points', withEquipment, { name: 'EquipmentDetail', params }],
  ['Build the tree', withPoints, { name: 'TreeEditor', params }],
  ['Add people', withTree, { name: 'People' }],
  ['Create permit', withCrew, { name: 'PermitForm' }],
])('leads to the step "%s"', async (label, catalogue, expected) => {
  const { getCurrentRoute } = await renderHome({ catalogue });

  await pressButton(label);

  expect(getCurrentRoute()).toMatchObject(expected);
});

it('offers to add people before the plant exists', async () => {
  const { getCurrentRoute } = await renderHome({});

  await pressButton('Add people');

  expect(getCurrentRoute()).toMatchObject({ name: 'People' });
});

it('offers to add a site with only manage_users', async () => {
  await renderHome({
    account: buildAccount({ permissions: ['manage_users'] }),
  });

  expect(screen.getByRole('button', { name: 'Add site' })).toBeOnTheScreen();
});

it('counts the finished steps', async () => {
  await renderHome({ catalogue: withCrew });

  expect(screen.getByText('5 of 6 done')).toBeOnTheScreen();
});

it.each([
  [
    'once the server has a closed permit',
    { catalogue: withCrew, serverPermits: [buildPermit({ state: 'closed' })] },
  ],
  [
    'for a planner once a tree is published',
    { catalogue: withTree, account: planner },
  ],
  ['for a locker', { account: buildAccount() }],
])('is absent %s', async (_description, options) => {
  await renderHome(options);

  expect(screen.queryByText('Set up your plant')).not.toBeOnTheScreen();
});
