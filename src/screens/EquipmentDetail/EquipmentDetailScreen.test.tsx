import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildEnergyPoint,
  buildEquipment,
  buildId,
  buildLocation,
  buildSnapshot,
  buildTestPoint,
  ids,
} from '../../../test/builders';
import { planner } from '../../../test/builders/plant';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { EquipmentDetailScreen } from './EquipmentDetailScreen';

const breaker = buildEnergyPoint({ tagUid: '04000000000001' });
const valve = buildEnergyPoint({
  id: buildId(900),
  code: 'V-101A',
  name: 'Suction valve',
  tagUid: undefined,
});
const archivedValve = buildEnergyPoint({
  id: buildId(901),
  code: 'V-101X',
  tagUid: undefined,
  archived: true,
});

function renderDetail({
  equipment = buildEquipment(),
  energyPoints = [breaker, valve, archivedValve],
  ...options
} = {}) {
  return renderScreen(EquipmentDetailScreen, {
    params: { equipmentId: ids.equipment },
    catalogue: {
      locations: [buildLocation()],
      equipment: [equipment],
      energyPoints,
      testPoints: [buildTestPoint({ tagUid: undefined })],
    },
    arrange: ({ apiClient }) =>
      apiClient.respondWith('getTree', {
        published: { steps: [{ kind: 'lock', pointId: breaker.id }] },
      }),
    ...options,
  });
}

it.each([
  'Q-101, Motor breaker, Tag installed',
  'V-101A, Suction valve, No tag',
  'TP-101, Test for Q-101, Shared tag',
])('lists the point "%s"', async name => {
  await renderDetail();

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('names the unarchived energy points that the published tree leaves out', async () => {
  await renderDetail();

  expect(
    await screen.findByText(
      'The published LOTO tree does not lock V-101A, so permits leave it live.',
    ),
  ).toBeOnTheScreen();
});

it('opens the pressed point', async () => {
  const { getCurrentRoute } = await renderDetail();

  fireEvent.press(screen.getByRole('button', { name: /^V-101A/ }));

  expect(getCurrentRoute()).toEqual({
    name: 'PointDetail',
    params: { pointId: valve.id },
  });
});

it('finds one point among 500', async () => {
  const energyPoints = Array.from({ length: 500 }, (_, index) =>
    buildEnergyPoint({ id: buildId(1000 + index), code: `V-${1000 + index}` }),
  );
  await renderDetail({ energyPoints });

  fireEvent.changeText(screen.getByRole('searchbox'), 'v1499');

  expect(screen.getByRole('button', { name: /^V-/ })).toHaveAccessibleName(
    /^V-1499/,
  );
});

it('summarises the published tree', async () => {
  await renderDetail({
    equipment: buildEquipment({ treeVersion: 2, treeStepCount: 8 }),
  });

  expect(screen.getByText('Version 2 · 8 steps')).toBeOnTheScreen();
});

it('opens the equipment’s open permit', async () => {
  const { getCurrentRoute } = await renderDetail({
    permits: [buildSnapshot({ lockCount: 3 })],
  });

  fireEvent.press(
    screen.getByRole('button', {
      name: 'Being isolated, WP-2027-0142 · 3 locks on',
    }),
  );

  expect(getCurrentRoute()).toEqual({
    name: 'PermitDetail',
    params: { permitId: ids.permit },
  });
});

it('does not describe stopped work as in progress', async () => {
  await renderDetail({
    permits: [
      buildSnapshot({ state: 'in_progress', stopWorkReason: 'TP-101 failed.' }),
    ],
  });

  expect(screen.getByText('Work stopped')).toBeOnTheScreen();
});

describe('writing missing tags', () => {
  it('passes the untagged energy points that are not archived to the tag writer', async () => {
    const { getCurrentRoute } = await renderDetail({ account: planner });

    fireEvent.press(
      screen.getByRole('button', { name: 'Write 1 missing tag' }),
    );

    expect(getCurrentRoute()).toEqual({
      name: 'TagWriter',
      params: { pointIds: [valve.id] },
    });
  });

  it('offers the untagged test points in the menu', async () => {
    const { getCurrentRoute } = await renderDetail({ account: planner });

    await pressButton('Actions for P-101');
    await pressButton('Write tags for test points');

    expect(getCurrentRoute()).toEqual({
      name: 'TagWriter',
      params: { pointIds: [ids.testPoint] },
    });
  });

  it('omits the tests of an archived energy point', async () => {
    await renderDetail({
      account: planner,
      energyPoints: [{ ...breaker, archived: true }, valve],
    });

    await pressButton('Actions for P-101');

    expect(screen.queryByText('Write tags for test points')).toBeNull();
  });

  it('is absent without manage_catalogue', async () => {
    await renderDetail();

    expect(
      screen.queryByRole('button', { name: /missing tag/ }),
    ).not.toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    await renderDetail({ account: planner, isOnline: false });

    expect(
      screen.getByRole('button', { name: 'Write 1 missing tag' }),
    ).toBeDisabled();
  });
});

it('explains equipment without points', async () => {
  await renderDetail({ energyPoints: [] });

  expect(screen.getByText('No energy points yet')).toBeOnTheScreen();
});

it('reports equipment that is not in the catalogue', async () => {
  await renderDetail({ params: { equipmentId: buildId(999) } });

  expect(screen.getByText('Equipment not found')).toBeOnTheScreen();
});

describe('for a planner', () => {
  const ownDraft = buildEquipment({
    treeVersion: undefined,
    createdBy: ids.user,
  });

  async function renderMenu(options) {
    const fixture = await renderDetail({ account: planner, ...options });
    await pressButton('Actions for P-101');
    return fixture;
  }

  it.each([
    ['Add energy point', 'EnergyPointForm'],
    ['Add test point', 'TestPointForm'],
    [/^LOTO tree/, 'Tree'],
  ])('opens %s', async (label, name) => {
    const { getCurrentRoute } = await renderDetail({ account: planner });

    await pressButton(label);

    expect(getCurrentRoute()).toEqual({
      name,
      params: { equipmentId: ids.equipment },
    });
  });

  it('opens the editor of an unpublished tree', async () => {
    const { getCurrentRoute } = await renderDetail({
      account: planner,
      equipment: ownDraft,
    });

    await pressButton(/^LOTO tree/);

    expect(getCurrentRoute().name).toBe('TreeEditor');
  });

  it('archives after confirmation', async () => {
    const { apiClient } = await renderMenu();
    apiClient.respondWith(
      'archiveEquipment',
      buildEquipment({ archived: true, version: 2 }),
    );
    await pressButton('Archive');

    await pressButton('Archive');

    expect(screen.getByText(/kept for its history/)).toBeOnTheScreen();
  });

  it('names the open permit that prevents archiving', async () => {
    await renderMenu({ permits: [buildSnapshot()] });

    expect(
      screen.getByHintText('It is in use by WP-2027-0142.'),
    ).toBeDisabled();
  });

  it('restores archived equipment', async () => {
    const { apiClient } = await renderMenu({
      equipment: buildEquipment({ archived: true }),
    });
    apiClient.respondWith('restoreEquipment', buildEquipment({ version: 2 }));

    await pressButton('Restore');

    expect(
      screen.getByRole('button', { name: 'Add energy point' }),
    ).toBeOnTheScreen();
  });

  it('deletes their own draft and leaves the screen', async () => {
    const { apiClient, getCurrentRoute } = await renderMenu({
      equipment: ownDraft,
    });
    apiClient.respondWith('deleteEquipment');
    await pressButton('Delete');

    await pressButton('Delete');

    expect(getCurrentRoute().name).toBe('Previous');
  });

  it('disables deletion once a tree is published', async () => {
    await renderMenu({ equipment: { ...ownDraft, treeVersion: 1 } });

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('does not offer to delete another planner’s draft', async () => {
    await renderMenu({ equipment: { ...ownDraft, createdBy: ids.issuer } });

    expect(
      screen.queryByRole('button', { name: 'Delete' }),
    ).not.toBeOnTheScreen();
  });
});
