import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPointTag, buildSampleTag } from '../../../dev/nfc/simulatedTags';
import {
  buildChanges,
  buildEnergyPoint,
  buildEquipment,
  buildId,
  buildLockRow,
  buildSnapshot,
  ids,
} from '../../../test/builders';
import { flushPromises } from '../../../test/flushPromises';
import { failSession, tapTag } from '../../../test/nfc/tapTag';
import { renderScreen } from '../../../test/renderScreen';
import { selectCatalogue } from '../../redux/catalogue/selectors';
import { CacheStore } from '../../services/CacheStore';
import { ScanScreen } from './ScanScreen';

const TAG_UID = '04A1B2C3D4E5F6';
const reference = { pointType: 'energy', pointId: ids.energyPoint };
const breaker = buildEnergyPoint({ tagUid: TAG_UID });
const breakerTag = buildPointTag(reference, TAG_UID);
const valve = buildEnergyPoint({
  id: buildId(900),
  code: 'V-101A',
  name: 'Suction valve',
  tagUid: undefined,
});
const secondPermitId = buildId(901);
const secondSnapshot = buildSnapshot(
  { id: secondPermitId, title: 'Align coupling' },
  [buildLockRow({ id: buildId(902), permitId: secondPermitId })],
);

function renderScan({ energyPoints = [valve, breaker], ...options } = {}) {
  return renderScreen(ScanScreen, {
    catalogue: { equipment: [buildEquipment()], energyPoints },
    ...options,
  });
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('a registered tag', () => {
  it('waits for a cached catalogue that is still being read', async () => {
    let finishRead;
    jest
      .spyOn(CacheStore.prototype, 'readTables')
      .mockResolvedValueOnce({ myPoints: {} })
      .mockReturnValueOnce(new Promise(resolve => (finishRead = resolve)));
    const { tagIO, store, getCurrentRoute } = await renderScan({
      isSynced: false,
    });
    await tapTag(tagIO, breakerTag);

    finishRead({
      ...selectCatalogue(store.getState()),
      energyPoints: { [breaker.id]: breaker },
    });
    await act(flushPromises);

    expect(getCurrentRoute().name).toBe('PointDetail');
  });

  it('opens point detail when no permit contains the point', async () => {
    const { tagIO, getCurrentRoute } = await renderScan();

    await tapTag(tagIO, breakerTag);

    expect(getCurrentRoute()).toEqual({
      name: 'PointDetail',
      params: { pointId: ids.energyPoint },
    });
  });

  it('opens point detail when the only permit is another crew’s', async () => {
    const { tagIO, getCurrentRoute } = await renderScan({
      permits: [buildSnapshot({ assignedUserIds: [buildId(903)] })],
    });

    await tapTag(tagIO, breakerTag);

    expect(getCurrentRoute().name).toBe('PointDetail');
  });

  it('opens the action sheet of the one matching permit while offline', async () => {
    const { tagIO, getCurrentRoute } = await renderScan({
      permits: [buildSnapshot()],
      isOnline: false,
    });

    await tapTag(tagIO, breakerTag);

    expect(getCurrentRoute()).toEqual({
      name: 'PointAction',
      params: {
        permitId: ids.permit,
        pointId: ids.energyPoint,
        tagUid: TAG_UID,
      },
    });
  });

  it('opens the permit that the user chooses among several', async () => {
    const { tagIO, getCurrentRoute } = await renderScan({
      permits: [buildSnapshot(), secondSnapshot],
    });
    await tapTag(tagIO, breakerTag);

    pressButton(/Align coupling/);

    expect(getCurrentRoute().params).toEqual({
      permitId: secondPermitId,
      pointId: ids.energyPoint,
      tagUid: TAG_UID,
    });
  });

  it('does not count the tag that launched the app as a scan', async () => {
    const tag = { uid: TAG_UID, content: { kind: 'point', ...reference } };

    const { getCurrentRoute } = await renderScan({
      params: { tag },
      permits: [buildSnapshot()],
    });

    expect(getCurrentRoute().name).toBe('PointDetail');
  });
});

describe('a tag that identifies no point', () => {
  it.each([
    ['unregistered', 'Tag not registered'],
    ['blank', 'This tag is blank'],
    ['foreign', 'This is not a lockout tag'],
    ['malformed', 'This tag is damaged'],
  ])('is reported as %s', async (kind, expectedTitle) => {
    const { tagIO } = await renderScan();

    await tapTag(tagIO, buildSampleTag(kind));

    expect(
      screen.getByRole('heading', { name: expectedTitle }),
    ).toBeOnTheScreen();
  });

  it('is reported as a copy when its UID differs', async () => {
    const { tagIO } = await renderScan();

    await tapTag(tagIO, buildPointTag(reference, '04000000000001'));

    expect(
      screen.getByText('This tag is a copy or was retired'),
    ).toBeOnTheScreen();
  });

  it('names an archived point', async () => {
    const { tagIO } = await renderScan({
      energyPoints: [{ ...breaker, archived: true }],
    });

    await tapTag(tagIO, breakerTag);

    expect(screen.getByText('Q-101 is archived')).toBeOnTheScreen();
  });

  it('treats a point of archived equipment as archived', async () => {
    const { tagIO } = await renderScan({
      catalogue: {
        equipment: [buildEquipment({ archived: true })],
        energyPoints: [breaker],
      },
    });

    await tapTag(tagIO, breakerTag);

    expect(screen.getByText('Q-101 is archived')).toBeOnTheScreen();
  });

  it('is not reported as unregistered before the catalogue is downloaded', async () => {
    const { tagIO } = await renderScreen(ScanScreen, {
      isSynced: false,
      isOnline: false,
    });

    await tapTag(tagIO, breakerTag);

    expect(screen.getByText('Catalogue not downloaded yet')).toBeOnTheScreen();
  });

  it('resolves without another tap once a sync delivers its point', async () => {
    const { tagIO, apiClient, getCurrentRoute } = await renderScan({
      energyPoints: [],
    });
    await tapTag(tagIO, breakerTag);
    apiClient.respondWith(
      'getChanges',
      buildChanges({ energyPoints: [breaker] }),
    );

    pressButton('Sync and check again');

    await waitFor(() => expect(getCurrentRoute().name).toBe('PointDetail'));
  });
});

describe('the NFC reader', () => {
  it('explains a failed read', async () => {
    const { tagIO } = await renderScan();

    await failSession(tagIO, 'tag_lost');

    expect(
      await screen.findByText('The tag moved away too soon'),
    ).toBeOnTheScreen();
  });

  it('listens again on request after it was busy', async () => {
    const { tagIO } = await renderScan();
    await failSession(tagIO, 'system_busy');

    fireEvent.press(await screen.findByRole('button', { name: 'Scan tag' }));

    expect(screen.getByText('Hold the phone to the tag')).toBeOnTheScreen();
  });

  it('offers the settings while NFC is off', async () => {
    await renderScan({
      arrange: ({ tagIO }) => tagIO.setAvailability('disabled'),
    });

    expect(
      screen.getByRole('button', { name: 'Open NFC settings' }),
    ).toBeOnTheScreen();
  });

  it('resumes when NFC is switched on', async () => {
    const fixture = await renderScan({
      arrange: ({ tagIO }) => tagIO.setAvailability('disabled'),
    });

    act(() => fixture.tagIO.setAvailability('enabled'));

    expect(
      await screen.findByText('Hold the phone to the tag'),
    ).toBeOnTheScreen();
  });

  it('reports a phone without NFC', async () => {
    await renderScan({
      arrange: ({ tagIO }) => tagIO.setAvailability('unsupported'),
    });

    expect(screen.getByText('This phone has no NFC')).toBeOnTheScreen();
  });
});

describe('manual selection', () => {
  it('lists the points of the user’s permits first', async () => {
    await renderScan({ permits: [buildSnapshot()] });

    pressButton('Choose the point from a list');

    expect(
      screen.getAllByRole('button', { name: /Boiler feed pump/ })[0],
    ).toHaveAccessibleName(/^Q-101/);
  });

  it('filters the points by the search text', async () => {
    const breakers = Array.from({ length: 6 }, (_, index) =>
      buildEnergyPoint({ id: buildId(910 + index), code: `Q-${index}` }),
    );
    await renderScan({ energyPoints: [valve, ...breakers] });
    pressButton('Choose the point from a list');

    fireEvent.changeText(screen.getByRole('searchbox'), 'suction');

    expect(
      screen.getByRole('button', { name: /Boiler feed pump/ }),
    ).toHaveAccessibleName(/^V-101A/);
  });

  describe('with more than 500 points', () => {
    const energyPoints = Array.from({ length: 502 }, (_, index) =>
      buildEnergyPoint({ id: buildId(1000 + index), code: `X-${index + 1}` }),
    );

    it('says that the list is cut short', async () => {
      await renderScan({ energyPoints });

      pressButton('Choose the point from a list');

      expect(screen.getByText(/^These are the first 500\./)).toBeOnTheScreen();
    });

    it('finds the last point', async () => {
      await renderScan({ energyPoints });
      pressButton('Choose the point from a list');

      fireEvent.changeText(screen.getByRole('searchbox'), 'x502');

      expect(screen.getByRole('button', { name: /^X-502/ })).toBeOnTheScreen();
    });
  });

  it('opens the action sheet without a tag UID', async () => {
    const { getCurrentRoute } = await renderScan({
      permits: [buildSnapshot()],
    });
    pressButton('Choose the point from a list');

    pressButton(/^Q-101/);

    expect(getCurrentRoute()).toEqual({
      name: 'PointAction',
      params: { permitId: ids.permit, pointId: ids.energyPoint },
    });
  });
});
