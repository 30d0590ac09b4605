import { applyExpiry } from '../domain/eligibility';
import { advanceClock } from '../domain/serverClock';
import { useAppSelector } from '../redux/hooks';
import { selectCachedEligibility } from '../redux/session/selectors';
import type { Eligibility, EnergyType } from '../services/api';
import { useNow } from './useNow';

/** The user's eligibility now, by the server's clock. Undefined until synced. */
export function useEligibility(
  siteId: string | undefined,
  energyType: EnergyType | undefined,
): Eligibility | undefined {
  const deviceTime = useNow();
  const clock = useAppSelector(state => state.sync.clock);
  const eligibility = useAppSelector(state =>
    selectCachedEligibility(state, siteId, energyType),
  );
  return (
    eligibility &&
    clock &&
    applyExpiry(eligibility, advanceClock(clock, deviceTime).serverTime)
  );
}
