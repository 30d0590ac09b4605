import { buildId } from '../../test/builders';
import {
  buildHealthCertificate,
  buildTraining,
  buildUserDetail,
} from '../../test/builders/administration';
import {
  getCertificateValidity,
  getTrainingValidity,
  getValidity,
} from './qualifications';

function listCertificateStatuses(overrides) {
  const detail = buildUserDetail(overrides);
  return detail.healthCertificates.map(
    certificate => getCertificateValidity(certificate, detail).status,
  );
}

it.each([
  ['2027-01-07', { status: 'expired' }],
  ['2027-01-08', { status: 'expiring', remainingDays: 0 }],
  ['2027-02-07', { status: 'expiring', remainingDays: 30 }],
  ['2027-02-08', { status: 'valid' }],
])('classifies the end date %s on 2027-01-08', (endDate, expected) => {
  expect(getValidity(endDate, '2027-01-08')).toEqual(expected);
});

it('does not supersede training with training of another type', () => {
  const expired = buildTraining({
    qualificationTypeId: buildId(1),
    expiresAt: '2026-11-30',
  });
  const detail = buildUserDetail({ trainings: [buildTraining(), expired] });

  expect(getTrainingValidity(expired, detail)).toEqual({ status: 'expired' });
});

it('supersedes a fit certificate while an unfit one of the same period governs', () => {
  const actual = listCertificateStatuses({
    health: { status: 'unfit', validTo: '2027-06-01' },
    healthCertificates: [
      buildHealthCertificate(),
      buildHealthCertificate({ id: buildId(1), fitForLockout: false }),
    ],
  });

  expect(actual).toEqual(['superseded', 'unfit']);
});

it('keeps the current certificate until its renewal begins', () => {
  const actual = listCertificateStatuses({
    healthCertificates: [
      buildHealthCertificate({ id: buildId(1), validFrom: '2027-01-09' }),
      buildHealthCertificate(),
    ],
  });

  expect(actual).toEqual(['upcoming', 'valid']);
});
