import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildEnergyPoint,
  buildSnapshot,
  ids,
} from '../../../../test/builders';
import { renderScreen } from '../../../../test/renderScreen';
import { TagSection } from './TagSection';

const taggedPoint = buildEnergyPoint({ tagUid: '04AABBCCDDEEFF' });
const untaggedPoint = buildEnergyPoint({
  tagUid: undefined,
  version: taggedPoint.version + 1,
});

function renderSection(
  point,
  { permissions = ['view', 'manage_catalogue'], ...options } = {},
) {
  return renderScreen(() => <TagSection pointId={point.id} />, {
    account: buildAccount({ permissions }),
    catalogue: { energyPoints: [point] },
    ...options,
  });
}

async function selectMenuAction(name) {
  fireEvent.press(screen.getByRole('button', { name: 'Manage tag' }));
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function retireTag() {
  await selectMenuAction('Retire tag');
  await screen.findByText('Retire the tag of Q-101?');
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Retire tag' })),
  );
}

it('shows only the status without manage_catalogue', async () => {
  await renderSection(taggedPoint, { permissions: ['view'] });

  expect(screen.getByText('Tag installed')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

it('opens the writer for an untagged point', async () => {
  const { getCurrentRoute } = await renderSection(untaggedPoint);

  fireEvent.press(screen.getByRole('button', { name: 'Write NFC tag' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'TagWriter',
    params: { pointIds: [ids.energyPoint] },
  });
});

it('offers no writing for an archived point', async () => {
  await renderSection({ ...untaggedPoint, archived: true });

  expect(screen.queryByRole('button')).toBeNull();
});

it('disables writing while offline', async () => {
  await renderSection(untaggedPoint, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Write NFC tag' })).toBeDisabled();
});

it.each([
  ['Replace tag', 'TagWriter'],
  ['Protect tag', 'TagProtection'],
])('navigates from "%s" to %s', async (action, routeName) => {
  const { getCurrentRoute } = await renderSection(taggedPoint);

  await selectMenuAction(action);

  expect(getCurrentRoute().name).toBe(routeName);
});

it('retires the tag after a confirmation', async () => {
  const { apiClient } = await renderSection(taggedPoint);
  apiClient.respondWith('unbindTag', { energyPoint: untaggedPoint });

  await retireTag();

  expect(await screen.findByText('No tag')).toBeOnTheScreen();
});

it('keeps the tag and shows the reason when retiring fails', async () => {
  const { apiClient } = await renderSection(taggedPoint);
  apiClient.failWith('unbindTag', {
    status: 403,
    code: 'permission_denied',
    reason: 'Your profile does not allow this.',
  });

  await retireTag();

  expect(
    await screen.findByText('Your profile does not allow this.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Tag installed')).toBeOnTheScreen();
});

it('names the open permits that use the tag before retiring it', async () => {
  await renderSection(taggedPoint, { permits: [buildSnapshot()] });

  await selectMenuAction('Retire tag');

  expect(await screen.findByText(/part of WP-2027-0142/)).toBeOnTheScreen();
});
