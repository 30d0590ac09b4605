import { fireEvent, screen } from '@testing-library/react-native';

import { buildPointTag } from '../../../dev/nfc/simulatedTags';
import { buildEnergyPoint, ids } from '../../../test/builders';
import { tapTag } from '../../../test/nfc/tapTag';
import { renderScreen } from '../../../test/renderScreen';
import { TagProtectionScreen } from './TagProtectionScreen';

const UID = '04AABBCCDDEEFF';
const POINT = { pointType: 'energy', pointId: ids.energyPoint } as const;

function renderProtection(point = buildEnergyPoint({ tagUid: UID })) {
  return renderScreen(TagProtectionScreen, {
    params: { pointId: point.id },
    catalogue: { energyPoints: [point] },
  });
}

async function protectTag(tag) {
  const { tagIO } = await renderProtection();
  fireEvent.press(
    await screen.findByRole('button', { name: 'Protect permanently' }),
  );
  await tapTag(tagIO, tag);
}

it('opens no session before the confirmation', async () => {
  const { tagIO } = await renderProtection();

  expect(await screen.findByText(/This can’t be undone/)).toBeOnTheScreen();
  expect(tagIO.getState().isListening).toBe(false);
});

it('makes the installed tag read-only', async () => {
  const tag = buildPointTag(POINT, UID);

  await protectTag(tag);

  expect(await screen.findByText('Tag protected')).toBeOnTheScreen();
  expect(tag.isWritable).toBe(false);
});

it('leaves a copy of the tag writable', async () => {
  const copy = buildPointTag(POINT);

  await protectTag(copy);

  expect(await screen.findByText('That is a different tag')).toBeOnTheScreen();
  expect(copy.isWritable).toBe(true);
});

it('reports a tag that cannot be protected', async () => {
  await protectTag({ ...buildPointTag(POINT, UID), fault: 'unprotectable' });

  expect(
    await screen.findByText('The tag couldn’t be protected'),
  ).toBeOnTheScreen();
});

it('explains a point without a tag', async () => {
  await renderProtection(buildEnergyPoint({ tagUid: undefined }));

  expect(screen.getByText('No tag to protect')).toBeOnTheScreen();
});
