import {
  buildAccount,
  buildChanges,
  buildEligibility,
  ids,
} from '../../test/builders';
import { createTestStore, restartStore } from '../../test/createTestStore';
import { renderStoreHook } from '../../test/renderStoreHook';
import { saveCache } from '../redux/cache/thunks';
import { clockTicked } from '../redux/sync/slice';
import { useEligibility } from './useEligibility';

jest.useFakeTimers();

/** Syncs one hour before the health certificate ends, by the server's clock. */
function syncAtDeviceTime(deviceTime) {
  jest.setSystemTime(new Date(deviceTime));
  const lock = {
    isEligible: true,
    endsAt: '2027-01-09T00:00:00Z',
    code: 'health_certificate_expired',
    reason: 'health certificate expired',
  };
  return createTestStore({
    account: buildAccount({ eligibility: [buildEligibility({ lock })] }),
    arrange: ({ apiClient }) =>
      apiClient.respondWith(
        'getChanges',
        buildChanges({ serverTime: '2027-01-08T23:00:00Z' }),
      ),
  });
}

async function readEligibility(fixture) {
  const { result } = await renderStoreHook(fixture, () =>
    useEligibility(ids.site, 'electrical'),
  );
  return result.current;
}

it('is not ended early by a phone clock that is a day ahead', async () => {
  const fixture = await syncAtDeviceTime('2027-01-09T23:00:00Z');

  expect((await readEligibility(fixture)).lock.isEligible).toBe(true);
});

it('ends on time although the phone clock is a day behind', async () => {
  const fixture = await syncAtDeviceTime('2027-01-07T23:00:00Z');

  jest.setSystemTime(new Date('2027-01-08T00:00:00Z'));

  expect(await readEligibility(fixture)).toMatchObject({
    lock: { isEligible: false, code: 'health_certificate_expired' },
    test: { isEligible: true },
    healthCertificate: { status: 'expired' },
  });
});

it('stays ended after the clock is set back and the app restarts', async () => {
  const fixture = await syncAtDeviceTime('2027-01-08T23:00:00Z');
  fixture.store.dispatch(clockTicked(Date.parse('2027-01-09T01:00:00Z')));
  await fixture.store.dispatch(saveCache());
  jest.setSystemTime(new Date('2027-01-08T23:10:00Z'));

  const restarted = await restartStore(fixture, { isOnline: false });

  expect((await readEligibility(restarted)).lock.isEligible).toBe(false);
});
