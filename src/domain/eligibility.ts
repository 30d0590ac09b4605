import type { Eligibility, EligibilityResult } from '../services/api';

function hasEnded(result: EligibilityResult, serverTime: number): boolean {
  return (
    result.isEligible &&
    result.endsAt !== undefined &&
    Date.parse(result.endsAt) <= serverTime
  );
}

/** Returns the cached `eligibility` as it stands at `serverTime`. */
export function applyExpiry(
  eligibility: Eligibility,
  serverTime: number,
): Eligibility {
  const current = { ...eligibility };
  for (const activity of ['lock', 'test'] as const) {
    const result = eligibility[activity];
    if (!hasEnded(result, serverTime)) {
      continue;
    }
    current[activity] = { ...result, isEligible: false };
    const check = result.code.startsWith('training')
      ? 'training'
      : 'healthCertificate';
    const isUnfit = result.code === 'health_certificate_unfit';
    current[check] = {
      ...eligibility[check],
      status: isUnfit ? 'unfit' : 'expired',
    };
  }
  return current;
}
