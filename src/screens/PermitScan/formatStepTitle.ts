import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import type { PermitPoint } from '../../services/api';

/** "Q-101 · Motor breaker" or "TP-101 · Zero-energy test". */
export function formatStepTitle(step: PermitPoint): string {
  return joinDetails(
    step.code,
    step.kind === 'lock' ? step.name : i18n.t('catalogue.zeroEnergyTest'),
  );
}
