import type { CataloguePoint } from '../domain/cataloguePoint';
import type { EnergyPoint, PermitTest, TestPoint } from '../services/api';
import { formatReading, joinDetails } from './format';
import { i18n } from './index';

/** "Motor breaker", or "Zero-energy test" for a test point. */
export function formatPointName(point: CataloguePoint): string {
  return 'energyPointId' in point
    ? i18n.t('catalogue.zeroEnergyTest')
    : point.name || point.device;
}

/** "Electrical · 400 V" */
export function formatEnergy(point: EnergyPoint): string {
  return joinDetails(
    i18n.t(`common.energyTypes.${point.energyType}`),
    point.energyMagnitude,
  );
}

/** "0 V ± 0.5" or "Pass or fail". */
export function formatTestLimits(
  point: Pick<TestPoint, 'kind' | 'expectedValue' | 'unit' | 'tolerance'>,
): string {
  if (point.kind === 'pass_fail') {
    return i18n.t('catalogue.passFail');
  }
  return i18n.t('catalogue.limits', {
    expected: formatReading(point.expectedValue, point.unit),
    tolerance: formatReading(point.tolerance),
  });
}

/** "0.3 V". Undefined for a pass/fail test, whose value only encodes its result. */
export function formatTestReading(
  test: PermitTest | undefined,
  value: number | undefined,
): string | undefined {
  return test?.kind === 'measurement' && value !== undefined
    ? formatReading(value, test.unit)
    : undefined;
}
