import type { Validity } from '../../domain/qualifications';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme/colors';

export interface StatusBadge {
  label: string;
  tone: Tone;
}

const tones: Record<Validity['status'], Tone> = {
  valid: 'success',
  expiring: 'warning',
  expired: 'danger',
  unfit: 'danger',
  upcoming: 'primary',
  superseded: 'neutral',
};

export function getValidityBadge(validity: Validity): StatusBadge {
  return {
    label:
      validity.status === 'expiring'
        ? i18n.t('qualifications.validity.expiring', {
            count: validity.remainingDays,
          })
        : i18n.t(`qualifications.validity.${validity.status}`),
    tone: tones[validity.status],
  };
}
