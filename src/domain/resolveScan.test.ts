import {
  buildEnergyPoint,
  buildId,
  buildLockRow,
  buildPermit,
  buildTestPoint,
  buildTestRow,
  ids,
} from '../../test/builders';
import { resolveScan } from './resolveScan';

const energyPoint = buildEnergyPoint({ tagUid: '04A1B2C3D4E5F6' });
const tag = {
  uid: '04A1B2C3D4E5F6',
  content: { kind: 'point', pointType: 'energy', pointId: ids.energyPoint },
};

function buildCache({
  testPoint = buildTestPoint({ tagUid: undefined }),
  permits = [],
  ...overrides
} = {}) {
  return {
    isLoaded: true,
    findPoint: (pointType, pointId) =>
      [pointType === 'energy' ? energyPoint : testPoint].find(
        point => point.id === pointId,
      ),
    findPermitPoints: () => [buildLockRow(), buildTestRow()],
    listMatchingPermits: () => permits,
    ...overrides,
  };
}

describe('outside a permit', () => {
  it.each([
    ['open_detail', 0],
    ['open_action', 1],
    ['choose_permit', 2],
  ])('returns %s with %i matching permits', (expected, permitCount) => {
    const permits = Array.from({ length: permitCount }, (_, index) =>
      buildPermit({ id: buildId(900 + index) }),
    );

    expect(resolveScan(tag, buildCache({ permits })).outcome).toBe(expected);
  });
});

describe('within a permit', () => {
  const intent = { permitId: ids.permit };

  it('selects that permit although others contain the point', () => {
    const permits = [buildPermit({ id: buildId(900) }), buildPermit()];

    expect(resolveScan(tag, buildCache({ permits }), intent)).toEqual({
      outcome: 'open_action',
      permitId: ids.permit,
      point: energyPoint,
    });
  });

  it('refuses a point that only another permit contains', () => {
    const cache = buildCache({
      permits: [buildPermit({ id: buildId(900) })],
      findPermitPoints: () => [],
    });

    expect(resolveScan(tag, cache, intent).outcome).toBe('not_in_permit');
  });

  it('does not report a wrong point while the permit’s points are not cached', () => {
    const cache = buildCache({ findPermitPoints: () => undefined });

    expect(resolveScan(tag, cache, intent).outcome).toBe('catalogue_missing');
  });

  it('refuses a copy of the tag of one of its points', () => {
    expect(
      resolveScan({ ...tag, uid: '04000000000001' }, buildCache(), intent)
        .outcome,
    ).toBe('uid_mismatch');
  });
});

describe('with an intended test', () => {
  const intent = { permitId: ids.permit, pointId: ids.testPoint };

  it('identifies an untagged test point by its energy point’s tag', () => {
    expect(resolveScan(tag, buildCache(), intent).point.code).toBe('TP-101');
  });

  it('returns the energy point if the test point has its own tag', () => {
    const testPoint = buildTestPoint({ tagUid: '04000000000002' });

    expect(resolveScan(tag, buildCache({ testPoint }), intent).point.code).toBe(
      'Q-101',
    );
  });

  it('returns the energy point if the test belongs to another one', () => {
    const testPoint = buildTestPoint({
      tagUid: undefined,
      energyPointId: buildId(901),
    });

    expect(resolveScan(tag, buildCache({ testPoint }), intent).point.code).toBe(
      'Q-101',
    );
  });
});
