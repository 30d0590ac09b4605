import {
  getCertificateValidity,
  getTrainingValidity,
  type Validity,
} from '../../domain/qualifications';
import { i18n } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { formatEnergyTypes } from '../../i18n/peopleText';
import type { Training, UserDetail } from '../../services/api';

/** A training record or a health certificate, prepared for display. */
export interface QualificationRecord {
  id: string;
  title: string;
  subtitle: string;
  validity: Validity;
  details: { label: string; value: string }[];
  /** Undefined for a health certificate. */
  training?: Training;
}

function formatEndDate(endDate: string, today: string): string {
  return i18n.t(
    endDate < today ? 'qualifications.ended' : 'qualifications.until',
    {
      date: formatDate(endDate),
    },
  );
}

export function listTrainingRecords(detail: UserDetail): QualificationRecord[] {
  return detail.trainings.map(training => ({
    id: training.id,
    title: training.qualificationTypeName,
    subtitle: formatEndDate(training.expiresAt, detail.today),
    validity: getTrainingValidity(training, detail),
    details: [
      {
        label: i18n.t('qualifications.training.covers'),
        value: formatEnergyTypes(training.energyTypes),
      },
      {
        label: i18n.t('qualifications.training.issuedAt'),
        value: formatDate(training.issuedAt),
      },
      {
        label: i18n.t('qualifications.training.expiresAt'),
        value: formatDate(training.expiresAt),
      },
    ],
    training,
  }));
}

export function listHealthRecords(detail: UserDetail): QualificationRecord[] {
  return detail.healthCertificates.map(certificate => {
    const { id, fitForLockout, validFrom, validTo } = certificate;
    const validity = getCertificateValidity(certificate, detail);
    return {
      id,
      title: i18n.t(`qualifications.health.${fitForLockout ? 'fit' : 'unfit'}`),
      subtitle:
        validity.status === 'upcoming'
          ? i18n.t('qualifications.starts', { date: formatDate(validFrom) })
          : formatEndDate(validTo, detail.today),
      validity,
      details: [
        {
          label: i18n.t('qualifications.health.validFrom'),
          value: formatDate(validFrom),
        },
        {
          label: i18n.t('qualifications.health.validTo'),
          value: formatDate(validTo),
        },
      ],
    };
  });
}
