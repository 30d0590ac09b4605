import { fireEvent, screen } from '@testing-library/react-native';

import { buildAccount, buildEquipment, ids } from '../../../test/builders';
import {
  buildLockTestPairs,
  buildTree,
  buildTreeOverview,
} from '../../../test/builders/tree';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { TreeScreen } from './TreeScreen';

const { steps, ...points } = buildLockTestPairs(250);

function buildPublishedTree(overrides = {}) {
  return buildTree({
    status: 'published',
    steps: steps.slice(0, 2),
    ...overrides,
  });
}

function renderViewer(
  trees,
  { permissions = ['view'], equipment = buildEquipment(), ...options } = {},
) {
  return renderScreen(TreeScreen, {
    params: { equipmentId: ids.equipment },
    account: buildAccount({ permissions }),
    catalogue: { equipment: [equipment], ...points },
    arrange: ({ apiClient }) =>
      apiClient.respondWith('getTree', buildTreeOverview(...trees)),
    ...options,
  });
}

it('lists the published steps, not those of the draft', async () => {
  await renderViewer([
    buildTree({ version: 2, steps: steps.slice(2, 4) }),
    buildPublishedTree(),
  ]);

  expect(screen.getByLabelText('1.1 Test TP-1, 0 V ± 0.5')).toBeVisible();
  expect(screen.queryByText('Lock Q-2')).toBeNull();
});

it('shows the shutdown and restore instructions', async () => {
  await renderViewer([
    buildPublishedTree({
      shutdownInstructions: 'Stop the pump.',
      restoreInstructions: 'Refit the guard.',
    }),
  ]);

  expect(screen.getByText('Stop the pump.')).toBeVisible();
  expect(screen.getByText('Refit the guard.')).toBeVisible();
});

it('opens an earlier version', async () => {
  const retired = buildTree({ status: 'retired', steps: steps.slice(2, 4) });
  const { apiClient } = await renderViewer([
    buildPublishedTree({ version: 2 }),
    retired,
  ]);
  apiClient.respondWith('getTreeVersion', retired);

  await pressButton(/^Version 2/);
  await pressButton(/^Version 1/);

  expect(await screen.findByText('Lock Q-2')).toBeVisible();
  expect(screen.getByText('This is an earlier version')).toBeVisible();
});

it('marks a step whose point was archived after publication', async () => {
  const error = {
    stepId: 'lock-1',
    code: 'archived_point',
    reason: 'Q-1 is archived',
  };
  await renderViewer([buildPublishedTree({ validationErrors: [error] })]);

  expect(screen.getByLabelText('1 Lock Q-1, Q-1 is archived')).toBeVisible();
});

it('leads a planner from the empty state to the editor', async () => {
  const { getCurrentRoute } = await renderViewer([], {
    permissions: ['manage_catalogue'],
  });

  await pressButton('Build the tree');

  expect(getCurrentRoute()).toEqual({
    name: 'TreeEditor',
    params: { equipmentId: ids.equipment },
  });
});

it.each([
  ['without the permission', {}],
  [
    'for archived equipment',
    {
      permissions: ['manage_catalogue'],
      equipment: buildEquipment({ archived: true }),
    },
  ],
])('offers no editing %s', async (_name, options) => {
  await renderViewer([buildPublishedTree()], options);

  expect(screen.getByText('Lock Q-1')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Edit tree' })).toBeNull();
});

it('loads the tree on Retry after a failure', async () => {
  const { apiClient } = await renderViewer([], {
    arrange: fixture =>
      fixture.apiClient.failWith('getTree', { code: 'unknown' }),
  });
  apiClient.respondWith('getTree', buildTreeOverview(buildPublishedTree()));

  await pressButton('Retry');

  expect(await screen.findByText('Lock Q-1')).toBeVisible();
});

it('mounts only some of 500 steps', async () => {
  await renderViewer([buildPublishedTree({ steps })]);

  expect(screen.getAllByText(/^(Lock|Test) /).length).toBeLessThan(30);
});

it('finds the last lock of 500 steps', async () => {
  await renderViewer([buildPublishedTree({ steps })]);

  fireEvent.changeText(screen.getByLabelText('Search steps'), ' q250');

  expect(await screen.findByLabelText(/^250 Lock Q-250/)).toBeVisible();
});
