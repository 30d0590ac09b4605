import fc from 'fast-check';
import { demoLogins } from '../dev/demo/logins';
import { feedPump } from '../dev/demo/machines/utilities';
import { lockPoint, recordTests } from '../dev/demo/permitActions';
import { expect, listActionEvents, test } from './support/headlessFixtures';
import { HeadlessPhone } from './support/HeadlessPhone';

const SEED = Number(process.env.QUEUE_TEST_SEED ?? 2027);
const RUN_COUNT = Number(process.env.QUEUE_TEST_RUN_COUNT ?? 15);

const stepWeights = {
  lock: 8,
  pass: 8,
  failure: 4,
  reconnect: 6,
  disconnect: 2,
  restart: 3,
  colleagueFailure: 2,
  cancel: 1,
};

const stepArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(stepWeights).map(([type, weight]) => ({
      arbitrary: fc.constant(type),
      weight,
    })),
  ),
  pointIndex: fc.nat(feedPump.points.length - 1),
  faults: fc.array(
    fc.constantFrom('none', 'dropRequest', 'dropResponse', 'crash'),
    { maxLength: 3 },
  ),
});

/** Every action has its own lock number or reading, which identifies it without its actionId. */
function getKey({ lockNumber, measuredValue }) {
  return lockNumber ?? measuredValue;
}

/** Returns the step's key and outcome if it is an action on the phone. */
async function runStep({ crew, permit, phone, points }, step, stepIndex) {
  const point = points[step.pointIndex];
  phone.faults = [...step.faults];
  switch (step.type) {
    case 'lock': {
      const key = `L${stepIndex}`;
      return { key, ...(await phone.applyLock(permit, point, key)) };
    }
    case 'pass':
    case 'failure': {
      const key = step.type === 'pass' ? stepIndex / 10_000 : 100 + stepIndex;
      return { key, ...(await phone.recordReading(permit, point, key)) };
    }
    case 'reconnect':
      await phone.reconnect();
      break;
    case 'disconnect':
      phone.setOffline(true);
      break;
    case 'restart':
      await phone.restart();
      break;
    case 'colleagueFailure':
      await recordTests(crew.secondLocker, permit, points[0], 12).catch(
        expectInvalidState,
      );
      break;
    case 'cancel':
      await cancelPermit(crew, permit);
      break;
  }
}

function cancelPermit(crew, permit) {
  return crew.issuer
    .post(`/permits/${permit.id}/cancel`)
    .catch(expectInvalidState);
}

/** The server may refuse a colleague's step because the permit's state has changed. */
function expectInvalidState(error: Error) {
  expect(error.message).toContain('invalid_state');
}

/** Runs `steps`, then restarts the phone on a reliable network. */
async function runSteps(fixture, steps) {
  const actions = [];
  for (const [stepIndex, step] of steps.entries()) {
    const action = await runStep(fixture, step, stepIndex);
    if (action) {
      actions.push({ ...action, type: step.type });
    }
  }
  fixture.phone.faults = [];
  fixture.phone.setOffline(false);
  await fixture.phone.restart();
  return actions;
}

function expectOneOutcomeEach(actions, events, conflicts) {
  const acceptedKeys = events
    .filter(event => !event.payload.reason)
    .map(event => getKey(event.payload));
  const conflictKeys = conflicts.map(entry => getKey(entry.action));
  const refusedKeys = actions
    .filter(action => action.status === 'refused')
    .map(action => action.key);

  expect([...acceptedKeys, ...conflictKeys, ...refusedKeys].sort()).toEqual(
    actions.map(action => action.key).sort(),
  );
}

function expectHistoryInOrderWithoutRepeats(actions, events) {
  const eventKeys = events.map(event => getKey(event.payload));

  expect(eventKeys).toEqual(
    actions.map(action => action.key).filter(key => eventKeys.includes(key)),
  );
}

function expectQueuedLocksAndFailuresInHistory(actions, events) {
  const expectedKeys = actions
    .filter(action => action.status === 'queued' && action.type !== 'pass')
    .map(action => action.key);

  expect(events.map(event => getKey(event.payload))).toEqual(
    expect.arrayContaining(expectedKeys),
  );
}

test('every action is applied once or shown as refused, whatever is dropped or restarted', async ({
  crew,
  plant,
  server,
}) => {
  const pump = await plant.createMachine();
  const { points } = pump;

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async steps => {
      const permit = await plant.createPermit(pump);
      await lockPoint(crew.secondLocker, permit, points[0]);
      const phone = new HeadlessPhone(server.url);
      await phone.restart();
      await phone.signIn(demoLogins.locker);

      const actions = await runSteps({ crew, permit, phone, points }, steps);
      phone.terminate();
      // An active permit would receive the failures of every later run.
      await cancelPermit(crew, permit);

      const events = await listActionEvents(crew.issuer, permit);
      expect(phone.listPendingEntries()).toEqual([]);
      expectOneOutcomeEach(actions, events, phone.listConflicts());
      expectHistoryInOrderWithoutRepeats(actions, events);
      expectQueuedLocksAndFailuresInHistory(actions, events);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true });
});
