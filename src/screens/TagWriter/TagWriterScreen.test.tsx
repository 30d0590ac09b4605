import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPointTag, buildSampleTag } from '../../../dev/nfc/simulatedTags';
import {
  buildAccount,
  buildEnergyPoint,
  buildEquipment,
  buildId,
  buildTestPoint,
  ids,
} from '../../../test/builders';
import { failSession, tapTag, waitForSession } from '../../../test/nfc/tapTag';
import { renderScreen } from '../../../test/renderScreen';
import { parseTagContent } from '../../domain/tagRecord';
import { TagWriterScreen } from './TagWriterScreen';

const breaker = buildEnergyPoint({ tagUid: undefined });
const testPoint = buildTestPoint({ tagUid: undefined });
const valve = buildEnergyPoint({
  id: buildId(900),
  code: 'V-101A',
  tagUid: '04AABBCCDDEEFF',
});
const valveReference = { pointType: 'energy', pointId: valve.id } as const;

function acceptBindings(apiClient) {
  apiClient.respondWith('bindTag', ({ url, body }) => {
    const point = [breaker, testPoint, valve].find(({ id }) =>
      url.includes(id),
    );
    const boundPoint = { ...point, ...body, version: point.version + 1 };
    return point === testPoint
      ? { testPoint: boundPoint }
      : { energyPoint: boundPoint };
  });
}

function renderWriter({
  pointIds = [breaker.id],
  availability = 'enabled',
  isOnline = true,
} = {}) {
  return renderScreen(TagWriterScreen, {
    params: { pointIds },
    account: buildAccount({ permissions: ['view', 'manage_catalogue'] }),
    catalogue: {
      equipment: [buildEquipment()],
      energyPoints: [breaker, valve],
      testPoints: [testPoint],
    },
    isOnline,
    arrange({ apiClient, tagIO }) {
      acceptBindings(apiClient);
      tagIO.setAvailability(availability);
    },
  });
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

describe('a blank tag', () => {
  it.each([
    ['energy', ids.energyPoint],
    ['test', ids.testPoint],
  ])(
    'is written and bound to an untagged %s point in one tap',
    async (pointType, pointId) => {
      const { tagIO, apiClient, haptics } = await renderWriter({
        pointIds: [pointId],
      });
      const tag = buildSampleTag('blank');

      await tapTag(tagIO, tag);

      expect(await screen.findByText('Tag installed')).toBeOnTheScreen();
      expect(parseTagContent(tag.records)).toEqual({
        kind: 'point',
        pointType,
        pointId,
      });
      expect(apiClient.getRequests('bindTag')).toMatchObject([
        { url: `/points/${pointId}/tag`, body: { tagUid: tag.uid } },
      ]);
      expect(haptics.play).toHaveBeenLastCalledWith('success');
    },
  );

  it('shows progress during the write', async () => {
    const { tagIO } = await renderWriter();
    tagIO.waitForTransfer = () => new Promise(() => undefined);

    await tapTag(tagIO, buildSampleTag('blank'));

    expect(screen.getByText('Keep the phone still')).toBeOnTheScreen();
    expect(screen.getByText('Writing the record…')).toBeOnTheScreen();
  });

  it('is not shown as installed before the server answers', async () => {
    const { tagIO, apiClient } = await renderWriter();
    apiClient.leavePending('bindTag');

    await tapTag(tagIO, buildSampleTag('blank'));

    expect(await screen.findByText('Registering the tag')).toBeOnTheScreen();
    expect(screen.queryByText('Tag installed')).toBeNull();
  });
});

describe('a failed write', () => {
  it.each([
    ['read_only', 'This tag is read-only', 'Use another tag'],
    ['too_small', 'This tag is too small', 'Use another tag'],
    ['random_uid', 'This kind of tag isn’t supported', 'Use another tag'],
    ['not_ndef', 'This tag isn’t formatted', 'Use another tag'],
    ['removed_during_write', 'The tag moved away too soon', 'Try again'],
    ['mismatch', 'The read-back didn’t match', 'Try again'],
  ])('explains a %s tag and binds nothing', async (kind, title, action) => {
    const { tagIO, apiClient } = await renderWriter();

    await tapTag(tagIO, buildSampleTag(kind));

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
    expect(apiClient.getRequests('bindTag')).toEqual([]);
  });

  it.each([
    ['timeout', 'No tag found', 'Try again'],
    ['system_busy', 'The NFC reader is busy', 'Try again'],
    ['write_failed', 'The tag couldn’t be written', 'Try again'],
    ['unknown', 'The NFC reader stopped', 'Try again'],
    ['cancelled', 'Ready to write', 'Write tag'],
  ])('can be repeated after %s', async (code, title, action) => {
    const { tagIO } = await renderWriter();
    await failSession(tagIO, code);
    await screen.findByText(title);

    await pressButton(action);
    await tapTag(tagIO, buildSampleTag('blank'));

    expect(await screen.findByText('Tag installed')).toBeOnTheScreen();
  });

  it('reports a build without NFC access', async () => {
    const { tagIO } = await renderWriter();

    await failSession(tagIO, 'configuration_error');

    expect(
      await screen.findByText('Hasp isn’t allowed to use NFC'),
    ).toBeOnTheScreen();
  });

  it('overwrites its own partial record without a confirmation', async () => {
    const { tagIO } = await renderWriter();
    const tag = buildSampleTag('removed_during_write');
    await tapTag(tagIO, tag);

    await pressButton('Try again');
    await tapTag(tagIO, tag);

    expect(await screen.findByText('Tag installed')).toBeOnTheScreen();
  });
});

describe('a tag with content', () => {
  it('is refused unchanged when it is bound to another point', async () => {
    const { tagIO } = await renderWriter();
    const tag = buildPointTag(valveReference, valve.tagUid);

    await tapTag(tagIO, tag);

    expect(
      await screen.findByText('This tag belongs to V-101A'),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Overwrite this tag' }),
    ).toBeNull();
    expect(parseTagContent(tag.records)).toMatchObject({ pointId: valve.id });
  });

  it('names the point of an unbound record before overwriting it', async () => {
    const { tagIO } = await renderWriter();

    await tapTag(tagIO, buildPointTag(valveReference));

    expect(
      await screen.findByText('This tag was written for V-101A'),
    ).toBeOnTheScreen();
  });

  it.each(['foreign', 'malformed', 'unregistered'])(
    'keeps %s content until the user confirms',
    async kind => {
      const { tagIO } = await renderWriter();
      const tag = buildSampleTag(kind);

      await tapTag(tagIO, tag);

      expect(await screen.findByText('This tag isn’t blank')).toBeOnTheScreen();
      expect(tag.records).toEqual(buildSampleTag(kind).records);
    },
  );

  it('is overwritten after the confirmation', async () => {
    const { tagIO } = await renderWriter();
    const tag = buildSampleTag('foreign');
    await tapTag(tagIO, tag);

    await pressButton('Overwrite this tag');
    await tapTag(tagIO, tag);

    expect(await screen.findByText('Tag installed')).toBeOnTheScreen();
  });

  it('is not overwritten by the confirmation for another tag', async () => {
    const { tagIO } = await renderWriter();
    const otherTag = buildSampleTag('foreign');
    await tapTag(tagIO, buildSampleTag('foreign'));

    await pressButton('Overwrite this tag');
    await tapTag(tagIO, otherTag);

    expect(parseTagContent(otherTag.records)).toEqual({ kind: 'foreign' });
  });
});

describe('an unformatted tag', () => {
  it('is bound only after a second tap', async () => {
    const { tagIO, apiClient } = await renderWriter();
    const tag = buildSampleTag('unformatted');
    await tapTag(tagIO, tag);
    await screen.findByText('Tap the tag once more');
    expect(apiClient.getRequests('bindTag')).toEqual([]);

    await tapTag(tagIO, tag);

    expect(await screen.findByText('Tag installed')).toBeOnTheScreen();
  });

  it('can still be verified after another tag was tapped by mistake', async () => {
    const { tagIO, apiClient } = await renderWriter();
    const tag = buildSampleTag('unformatted');
    await tapTag(tagIO, tag);
    await tapTag(tagIO, buildSampleTag('blank'));
    await screen.findByText('That is a different tag');

    await pressButton('Try again');
    await tapTag(tagIO, tag);

    await screen.findByText('Tag installed');
    expect(apiClient.getRequests('bindTag')).toMatchObject([
      { body: { tagUid: tag.uid } },
    ]);
  });
});

describe('a failed binding', () => {
  it('is retried without another tap', async () => {
    const { tagIO, apiClient } = await renderWriter();
    apiClient.failWith('bindTag', { code: 'timeout' });
    await tapTag(tagIO, buildSampleTag('blank'));
    await screen.findByText('Written, but not registered');
    acceptBindings(apiClient);

    await pressButton('Register again');

    expect(await screen.findByText('Tag installed')).toBeOnTheScreen();
  });

  it('names the point that bound the tag first', async () => {
    const { tagIO, apiClient } = await renderWriter();
    apiClient.failWith('bindTag', {
      status: 409,
      code: 'tag_already_bound',
      reason: 'This tag is installed on V-202.',
    });

    await tapTag(tagIO, buildSampleTag('blank'));

    expect(
      await screen.findByText('This tag is installed on V-202.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Use another tag' }),
    ).toBeOnTheScreen();
  });
});

describe('before the first tap', () => {
  it('explains a phone without NFC', async () => {
    await renderWriter({ availability: 'unsupported' });

    expect(await screen.findByText('This phone has no NFC')).toBeOnTheScreen();
  });

  it('resumes when NFC is switched on in the settings', async () => {
    const { tagIO } = await renderWriter({ availability: 'disabled' });

    await pressButton('Open NFC settings');

    await waitForSession(tagIO);
    expect(screen.getByText('Hold the phone to the tag')).toBeOnTheScreen();
  });

  it('opens no session while offline', async () => {
    const { tagIO } = await renderWriter({ isOnline: false });

    expect(
      await screen.findByText('Writing a tag needs a connection'),
    ).toBeOnTheScreen();
    expect(tagIO.getState().isListening).toBe(false);
  });

  it('warns that the current tag will stop working', async () => {
    await renderWriter({ pointIds: [valve.id] });

    expect(
      await screen.findByText(/The current tag stops working/),
    ).toBeOnTheScreen();
  });

  it('explains a point that is no longer in the catalogue', async () => {
    await renderWriter({ pointIds: [buildId(901)] });

    expect(await screen.findByText('Point not found')).toBeOnTheScreen();
  });
});

describe('several points', () => {
  const pointIds = [breaker.id, testPoint.id];

  it('refuses the tag that was written for the previous point', async () => {
    const { tagIO } = await renderWriter({ pointIds });
    const tag = buildSampleTag('blank');
    await tapTag(tagIO, tag);
    await pressButton('Next point');

    await tapTag(tagIO, tag);

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(
      await screen.findByText('This tag belongs to Q-101'),
    ).toBeOnTheScreen();
  });

  it('summarises installed and skipped points', async () => {
    const { tagIO } = await renderWriter({ pointIds });
    await tapTag(tagIO, buildSampleTag('blank'));
    await pressButton('Next point');

    await pressButton('Skip');

    expect(await screen.findByText('1 of 2 tags installed')).toBeOnTheScreen();
    expect(screen.getByText('Skipped')).toBeOnTheScreen();
  });

  it('returns to the skipped points from the summary', async () => {
    const { tagIO } = await renderWriter({ pointIds });
    await tapTag(tagIO, buildSampleTag('blank'));
    await pressButton('Next point');
    await pressButton('Finish');

    await pressButton('Write the skipped tag');

    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
    expect(screen.getByText(/^TP-101/)).toBeOnTheScreen();
  });
});
