package isolation

import (
	"slices"
	"time"
)

// QualificationStatus is the standing of a user's training or health on one date.
type QualificationStatus string

// The qualification statuses.
const (
	QualificationValid   QualificationStatus = "valid"
	QualificationExpired QualificationStatus = "expired"
	QualificationMissing QualificationStatus = "missing"
	QualificationUnfit   QualificationStatus = "unfit"
)

// QualificationCheck describes the record that decides a QualificationStatus.
type QualificationCheck struct {
	Status QualificationStatus
	// ValidTo is the record's last valid date. It is zero if Status is QualificationMissing.
	ValidTo time.Time
}

// GetTrainingCheck reports on the issued training for energyType that expires last.
func GetTrainingCheck(trainings []Training, energyType EnergyType, today time.Time) QualificationCheck {
	var expiryDates []time.Time
	for _, training := range trainings {
		if slices.Contains(training.EnergyTypes, energyType) && !training.IssuedAt.After(today) {
			expiryDates = append(expiryDates, training.ExpiresAt)
		}
	}
	return getExpiryCheck(expiryDates, today)
}

// GetHealthCheck reports on the certificate that governs today, or else the one that expired last.
func GetHealthCheck(certificates []HealthCertificate, today time.Time) QualificationCheck {
	var governing *HealthCertificate
	var pastExpiryDates []time.Time
	for _, certificate := range certificates {
		switch {
		case certificate.ValidTo.Before(today):
			pastExpiryDates = append(pastExpiryDates, certificate.ValidTo)
		case certificate.ValidFrom.After(today):
			continue
		case governing == nil || certificate.hasPrecedenceOver(*governing):
			governing = &certificate
		}
	}

	switch {
	case governing == nil:
		return getExpiryCheck(pastExpiryDates, today)
	case governing.FitForLockout:
		return QualificationCheck{Status: QualificationValid, ValidTo: governing.ValidTo}
	default:
		return QualificationCheck{Status: QualificationUnfit, ValidTo: governing.ValidTo}
	}
}

func getExpiryCheck(expiryDates []time.Time, today time.Time) QualificationCheck {
	if len(expiryDates) == 0 {
		return QualificationCheck{Status: QualificationMissing}
	}
	validTo := slices.MaxFunc(expiryDates, time.Time.Compare)
	if validTo.Before(today) {
		return QualificationCheck{Status: QualificationExpired, ValidTo: validTo}
	}
	return QualificationCheck{Status: QualificationValid, ValidTo: validTo}
}

// hasPrecedenceOver prefers the later ValidFrom, and "unfit" when the dates are equal.
func (c HealthCertificate) hasPrecedenceOver(other HealthCertificate) bool {
	if c.ValidFrom.Equal(other.ValidFrom) {
		return !c.FitForLockout
	}
	return c.ValidFrom.After(other.ValidFrom)
}
