import { i18n } from '.';
import type { EnergyType, UserEligibility } from '../services/api';
import { formatList } from './format';

function formatEnergyTypePhrase(
  energyTypes: EnergyType[],
  conjunction: 'and' | 'or',
): string {
  return formatList(
    energyTypes.map(type => i18n.t(`common.energyTypes.${type}`).toLowerCase()),
    conjunction,
  );
}

/** States which of `energyTypes` one user may lock. Undefined if `energyTypes` is empty. */
export function describeLockEligibility(
  eligibility: UserEligibility,
  energyTypes: EnergyType[],
): string | undefined {
  if (energyTypes.length === 0) {
    return undefined;
  }
  const lockableTypes = energyTypes.filter(type =>
    eligibility.lockableEnergyTypes.includes(type),
  );
  if (lockableTypes.length === 0) {
    const canTest = energyTypes.some(type =>
      eligibility.testableEnergyTypes.includes(type),
    );
    return i18n.t(
      canTest ? 'permits.crew.mayTestOnly' : 'permits.crew.canLockNone',
    );
  }
  return lockableTypes.length === energyTypes.length
    ? i18n.t('permits.crew.canLockAll')
    : i18n.t('permits.crew.canLock', {
        energyTypes: formatEnergyTypePhrase(lockableTypes, 'and'),
      });
}

/** Names the `energyTypes` that no member of `crew` may lock or test. Empty if all are covered. */
export function describeCoverageGaps(
  crew: UserEligibility[],
  energyTypes: EnergyType[],
): string {
  const unlockableTypes = energyTypes.filter(
    type => !crew.some(member => member.lockableEnergyTypes.includes(type)),
  );
  const untestableTypes = energyTypes.filter(
    type =>
      !unlockableTypes.includes(type) &&
      !crew.some(member => member.testableEnergyTypes.includes(type)),
  );

  return [
    unlockableTypes.length > 0 &&
      i18n.t('permits.crew.noLocker', {
        energyTypes: formatEnergyTypePhrase(unlockableTypes, 'or'),
      }),
    untestableTypes.length > 0 &&
      i18n.t('permits.crew.noTester', {
        energyTypes: formatEnergyTypePhrase(untestableTypes, 'or'),
      }),
  ]
    .filter(Boolean)
    .join(' ');
}
