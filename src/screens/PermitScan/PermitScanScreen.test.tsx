import { fireEvent, screen } from '@testing-library/react-native';

import { buildPointTag } from '../../../dev/nfc/simulatedTags';
import {
  buildEnergyPoint,
  buildEquipment,
  buildId,
  buildLockRow,
  buildSnapshot,
  buildTestPoint,
  buildTestRow,
  ids,
} from '../../../test/builders';
import { tapTag } from '../../../test/nfc/tapTag';
import { renderScreen } from '../../../test/renderScreen';
import { PermitScanScreen } from './PermitScanScreen';

const standbyPump = buildEquipment({
  id: buildId(900),
  code: 'P-102',
  name: 'Standby feed pump',
});
const breaker = buildEnergyPoint({ tagUid: '04000000000001' });
const valve = buildEnergyPoint({
  id: buildId(901),
  code: 'V-101A',
  tagUid: '04000000000002',
});
const standbyBreaker = buildEnergyPoint({
  id: buildId(902),
  equipmentId: standbyPump.id,
  code: 'Q-102',
  tagUid: '04000000000003',
});
const valveRow = buildLockRow({
  id: buildId(903),
  pointId: valve.id,
  energyPointId: valve.id,
  code: 'V-101A',
  stepIndex: 2,
});

function renderPermitScan({
  pointId,
  rows = [buildLockRow(), buildTestRow(), valveRow],
  ...options
} = {}) {
  return renderScreen(PermitScanScreen, {
    params: { permitId: ids.permit, pointId },
    permits: [buildSnapshot({}, rows)],
    catalogue: {
      equipment: [buildEquipment(), standbyPump],
      energyPoints: [breaker, valve, standbyBreaker],
      testPoints: [buildTestPoint({ tagUid: undefined })],
    },
    ...options,
  });
}

function tapPoint(tagIO, point) {
  return tapTag(
    tagIO,
    buildPointTag({ pointType: 'energy', pointId: point.id }, point.tagUid),
  );
}

it('opens the action sheet of the scanned point', async () => {
  const { tagIO, getCurrentRoute } = await renderPermitScan();

  await tapPoint(tagIO, breaker);

  expect(getCurrentRoute()).toEqual({
    name: 'PointAction',
    params: {
      permitId: ids.permit,
      pointId: ids.energyPoint,
      tagUid: '04000000000001',
    },
  });
});

it('names the permit’s next step when no step was chosen', async () => {
  await renderPermitScan();

  expect(screen.getByText('Next: Lock Q-101')).toBeOnTheScreen();
});

it('names the tag to scan for an untagged test point', async () => {
  await renderPermitScan({ pointId: ids.testPoint });

  expect(screen.getByText('Scan the tag on Q-101')).toBeOnTheScreen();
});

it('opens the intended test after a scan of its energy point', async () => {
  const { tagIO, getCurrentRoute } = await renderPermitScan({
    pointId: ids.testPoint,
  });

  await tapPoint(tagIO, breaker);

  expect(getCurrentRoute().params).toEqual({
    permitId: ids.permit,
    pointId: ids.testPoint,
    tagUid: '04000000000001',
  });
});

it('warns when the scanned point is not the intended one', async () => {
  const { tagIO } = await renderPermitScan({ pointId: ids.energyPoint });

  await tapPoint(tagIO, valve);

  expect(screen.getByText('This is V-101A, not Q-101.')).toBeOnTheScreen();
});

describe('a point outside the permit', () => {
  it('raises an alert', async () => {
    const { tagIO, haptics } = await renderPermitScan();

    await tapPoint(tagIO, standbyBreaker);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Q-102 is not in this permit/,
    );
    expect(haptics.play).toHaveBeenLastCalledWith('error');
  });

  it('is shown with the equipment that it belongs to', async () => {
    const { tagIO } = await renderPermitScan();

    await tapPoint(tagIO, standbyBreaker);

    expect(screen.getByText('P-102 · Standby feed pump')).toBeOnTheScreen();
  });

  it('does not prevent the next scan', async () => {
    const { tagIO, getCurrentRoute } = await renderPermitScan();
    await tapPoint(tagIO, standbyBreaker);

    await tapPoint(tagIO, breaker);

    expect(getCurrentRoute().name).toBe('PointAction');
  });
});

it('opens a manually selected point without a tag UID', async () => {
  const { getCurrentRoute } = await renderPermitScan({
    arrange: ({ tagIO }) => tagIO.setAvailability('unsupported'),
  });
  fireEvent.press(
    screen.getByRole('button', { name: 'Choose the point from a list' }),
  );

  fireEvent.press(screen.getByRole('button', { name: /^V-101A/ }));

  expect(getCurrentRoute()).toEqual({
    name: 'PointAction',
    params: { permitId: ids.permit, pointId: valve.id },
  });
});

it('continues without a scan to a point that had no tag at release', async () => {
  const { getCurrentRoute } = await renderPermitScan({
    pointId: ids.energyPoint,
    rows: [buildLockRow({ isScanRequired: false })],
  });

  fireEvent.press(screen.getByRole('button', { name: 'Continue to Q-101' }));

  expect(getCurrentRoute()).toEqual({
    name: 'PointAction',
    params: { permitId: ids.permit, pointId: ids.energyPoint },
  });
});
