import { differenceInCalendarDays, parseISO } from 'date-fns';

import type { HealthCertificate, Training, UserDetail } from '../services/api';

// Matches the server's `expiring` user filter.
const EXPIRY_WARNING_DAYS = 30;

export type Validity =
  | { status: 'valid' | 'expired' | 'unfit' | 'upcoming' | 'superseded' }
  | { status: 'expiring'; remainingDays: number };

/** Both parameters are calendar dates (YYYY-MM-DD). A record is still valid on `endDate`. */
export function getValidity(endDate: string, today: string): Validity {
  const remainingDays = differenceInCalendarDays(
    parseISO(endDate),
    parseISO(today),
  );
  if (remainingDays < 0) {
    return { status: 'expired' };
  }
  return remainingDays <= EXPIRY_WARNING_DAYS
    ? { status: 'expiring', remainingDays }
    : { status: 'valid' };
}

export function getTrainingValidity(
  training: Training,
  { trainings, today }: UserDetail,
): Validity {
  const isRenewed = trainings.some(
    other =>
      other.qualificationTypeId === training.qualificationTypeId &&
      other.expiresAt > training.expiresAt,
  );
  return isRenewed
    ? { status: 'superseded' }
    : getValidity(training.expiresAt, today);
}

/** Finds the certificate on which the server based `health`. Certificates are sorted newest first. */
function findGoverningCertificate({
  health,
  healthCertificates,
  today,
}: UserDetail): HealthCertificate | undefined {
  return healthCertificates.find(
    certificate =>
      certificate.validFrom <= today &&
      certificate.validTo === health.validTo &&
      (health.status === 'expired' ||
        certificate.fitForLockout === (health.status === 'valid')),
  );
}

export function getCertificateValidity(
  certificate: HealthCertificate,
  detail: UserDetail,
): Validity {
  if (certificate.validFrom > detail.today) {
    return { status: 'upcoming' };
  }
  if (certificate.id !== findGoverningCertificate(detail)?.id) {
    return { status: 'superseded' };
  }
  return detail.health.status === 'unfit'
    ? { status: 'unfit' }
    : getValidity(certificate.validTo, detail.today);
}
