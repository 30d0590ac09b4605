import {
  buildAccount,
  buildId,
  buildLock,
  buildLockedRow,
  buildLockInput,
  buildLockRow,
  buildReadySnapshot,
  buildSnapshot,
  buildTestInput,
  buildTestRow,
  ids,
} from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { submitAction } from '../queue/submitAction';
import { selectMyLocks, selectOtherPermitNumbers } from './lockSelectors';
import { selectMarkerState } from './markerSelectors';
import {
  selectMyTasks,
  selectNextStep,
  selectPermit,
  selectPermitPoints,
} from './selectors';

const otherPermit = { id: buildId(2), number: 'WP-2027-0137' };
const failingInput = buildTestInput({ measuredValue: 12 });

/** Returns the state after `inputs` were queued offline. */
async function buildState(permits, ...inputs) {
  const { store } = await createTestStore({ permits, isOnline: false });
  for (const input of inputs) {
    await store.dispatch(submitAction(input));
  }
  return store.getState();
}

describe('queue overlay', () => {
  it('lists a queued lock among the locks of the user', async () => {
    const state = await buildState([buildSnapshot()], buildLockInput());

    expect(selectMyLocks(state)).toMatchObject([
      { lock: { lockNumber: '0417', isPendingSync: true } },
    ]);
  });

  it('never shows a queued pass as tested', async () => {
    const state = await buildState(
      [buildSnapshot()],
      buildLockInput(),
      buildTestInput(),
    );

    expect(selectPermitPoints(state, ids.permit)).toMatchObject([
      { markerState: 'locked' },
      { state: 'pending', hasPendingPass: true, pendingValue: 0.3 },
    ]);
  });

  it('shows a queued failure as failed at once', async () => {
    const state = await buildState([buildReadySnapshot()], failingInput);

    expect(selectMarkerState(state, ids.energyPoint)).toBe('failed');
  });

  it('blocks Start after a queued failure', async () => {
    const state = await buildState([buildReadySnapshot()], failingInput);

    expect(selectPermit(state, ids.permit).startBlockers).toEqual([
      { code: 'test_failed', pointCount: 1 },
    ]);
  });

  it('applies a queued failure to another active permit with the point', async () => {
    const state = await buildState(
      [buildReadySnapshot(), buildReadySnapshot(otherPermit)],
      failingInput,
    );

    expect(selectPermit(state, otherPermit.id).markerCounts).toMatchObject({
      tested: 0,
      failed: 1,
    });
  });

  it('does not clear a failure with a queued pass', async () => {
    const state = await buildState(
      [buildReadySnapshot()],
      failingInput,
      buildTestInput(),
    );

    expect(selectMarkerState(state, ids.energyPoint)).toBe('failed');
  });

  it('keeps a point locked after a queued removal while another lock remains', async () => {
    const locks = [
      buildLock(),
      buildLock({ id: buildId(3), ownerId: buildId(4), lockNumber: '0288' }),
    ];
    const permit = buildSnapshot({ state: 'restoring' }, [
      buildLockedRow({ locks }),
    ]);

    const state = await buildState(
      [permit],
      buildLockInput({ type: 'remove' }),
    );

    expect(selectPermitPoints(state, ids.permit)).toMatchObject([
      { state: 'locked', locks: [{ lockNumber: '0288' }] },
    ]);
  });
});

describe('selectNextStep', () => {
  it('is the test after a queued lock', async () => {
    const state = await buildState([buildSnapshot()], buildLockInput());

    expect(selectNextStep(state, ids.permit)).toMatchObject({
      type: 'test',
      point: { code: 'TP-101' },
    });
  });

  it('is the confirmation of a manual lock once all is recorded', async () => {
    const state = await buildState(
      [buildSnapshot()],
      buildLockInput({ tagUid: undefined }),
      buildTestInput(),
    );

    expect(selectNextStep(state, ids.permit)).toMatchObject({
      type: 'confirm',
      point: { code: 'Q-101' },
    });
  });

  it('is the removal of the last lock during restoration', async () => {
    const rows = [
      buildLockedRow(),
      buildLockedRow({ pointId: buildId(3), code: 'V-101A', stepIndex: 2 }),
    ];

    const state = await buildState([
      buildSnapshot({ state: 'restoring' }, rows),
    ]);

    expect(selectNextStep(state, ids.permit)).toMatchObject({
      type: 'remove',
      point: { code: 'V-101A' },
    });
  });
});

describe('across permits', () => {
  it('selects the worst marker of a shared point', async () => {
    const state = await buildState([
      buildReadySnapshot(),
      buildSnapshot(otherPermit),
    ]);

    expect(selectMarkerState(state, ids.energyPoint)).toBe('unlocked');
  });

  it('ignores the markers of a draft', async () => {
    const state = await buildState([
      buildReadySnapshot(),
      buildSnapshot({ ...otherPermit, state: 'draft' }),
    ]);

    expect(selectMarkerState(state, ids.energyPoint)).toBe('tested');
  });

  it.each([
    ['the point', ids.energyPoint, buildId(4), ['WP-2027-0137']],
    ['the equipment', buildId(3), ids.equipment, ['WP-2027-0137']],
    ['neither', buildId(3), buildId(4), []],
  ])(
    'lists the other locked permits when one shares %s',
    async (_name, pointId, equipmentId, expected) => {
      const other = buildSnapshot({ ...otherPermit, equipmentId }, [
        buildLockedRow({ pointId }),
      ]);

      const state = await buildState([buildReadySnapshot(), other]);

      expect(
        selectOtherPermitNumbers(state, ids.permit, ids.energyPoint),
      ).toEqual(expected);
    },
  );
});

describe('selectMyTasks', () => {
  async function listTaskTypes(permissions, snapshot) {
    const { store } = await createTestStore({
      account: buildAccount({ permissions }),
      permits: [snapshot],
    });
    const now = Date.parse('2027-01-08T12:00:00Z');
    return selectMyTasks(store.getState(), now).map(task => task.type);
  }

  it('omits a test until its point is locked', async () => {
    expect(await listTaskTypes(['lock', 'test'], buildSnapshot())).toEqual([
      'lock',
    ]);
  });

  it('omits a test without the permission', async () => {
    const snapshot = buildSnapshot({}, [buildLockedRow(), buildTestRow()]);

    expect(await listTaskTypes(['lock'], snapshot)).toEqual([]);
  });

  it('includes the removal of an own lock without assignment or permission', async () => {
    const snapshot = buildSnapshot(
      { state: 'cancelled', isOpen: true, assignedUserIds: [] },
      [buildLockedRow()],
    );

    expect(await listTaskTypes(['view'], snapshot)).toEqual(['remove']);
  });

  it.each([
    ['release', { state: 'draft' }],
    ['start', { state: 'ready' }],
    [
      'reviewFailure',
      { markerCounts: { unlocked: 0, locked: 0, tested: 0, failed: 1 } },
    ],
    ['resolveStop', { state: 'in_progress', stopWorkReason: 'TP-101 failed.' }],
    ['extend', { state: 'in_progress', plannedEnd: '2027-01-08T11:00:00Z' }],
  ])('gives the issuer the task %s', async (expectedType, overrides) => {
    const snapshot = buildSnapshot({ ...overrides, issuerId: ids.user }, [
      buildLockRow(),
    ]);

    expect(await listTaskTypes(['issue_permit'], snapshot)).toEqual([
      expectedType,
    ]);
  });
});
