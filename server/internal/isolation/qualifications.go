package isolation

import (
	"cmp"
	"fmt"
	"slices"
	"time"
)

// Training is valid from IssuedAt to ExpiresAt inclusive. Like every date in this package, both
// are midnight UTC of a calendar date.
type Training struct {
	EnergyTypes []EnergyType
	IssuedAt    time.Time
	ExpiresAt   time.Time
}

// HealthCertificate is in force from ValidFrom to ValidTo inclusive.
type HealthCertificate struct {
	FitForLockout bool
	ValidFrom     time.Time
	ValidTo       time.Time
}

// Qualifications is everything that decides whether one user may lock and test.
type Qualifications struct {
	HasLockPermission  bool
	HasTestPermission  bool
	Trainings          []Training
	HealthCertificates []HealthCertificate
}

// CheckLockEligibility returns nil if the user may lock energyType on the date today.
func CheckLockEligibility(qualifications Qualifications, energyType EnergyType, today time.Time) *Refusal {
	return cmp.Or(
		checkLockPermission(qualifications),
		checkTraining(qualifications.Trainings, energyType, today),
		checkHealthCertificate(qualifications.HealthCertificates, today),
	)
}

// CheckTestEligibility returns nil if the user may test energyType on the date today.
func CheckTestEligibility(qualifications Qualifications, energyType EnergyType, today time.Time) *Refusal {
	return cmp.Or(
		checkTestPermission(qualifications),
		checkTraining(qualifications.Trainings, energyType, today),
	)
}

func checkLockPermission(qualifications Qualifications) *Refusal {
	if qualifications.HasLockPermission {
		return nil
	}
	return newRefusal(CodePermissionDenied, "Your profile does not allow applying locks.")
}

func checkTestPermission(qualifications Qualifications) *Refusal {
	if qualifications.HasTestPermission {
		return nil
	}
	return newRefusal(CodePermissionDenied, "Your profile does not allow recording tests.")
}

func checkTraining(trainings []Training, energyType EnergyType, today time.Time) *Refusal {
	hasExpiredTraining := false
	for _, training := range trainings {
		if !slices.Contains(training.EnergyTypes, energyType) || training.IssuedAt.After(today) {
			continue
		}
		if !training.ExpiresAt.Before(today) {
			return nil
		}
		hasExpiredTraining = true
	}
	if hasExpiredTraining {
		return newRefusal(CodeTrainingExpired, fmt.Sprintf("training for %s energy expired", energyType))
	}
	return newRefusal(CodeTrainingMissing, fmt.Sprintf("no training for %s energy", energyType))
}

func checkHealthCertificate(certificates []HealthCertificate, today time.Time) *Refusal {
	var governing *HealthCertificate
	hasExpiredCertificate := false
	for _, certificate := range certificates {
		switch {
		case certificate.ValidTo.Before(today):
			hasExpiredCertificate = true
		case certificate.ValidFrom.After(today):
			continue
		case governing == nil || certificate.hasPrecedenceOver(*governing):
			governing = &certificate
		}
	}

	switch {
	case governing == nil && hasExpiredCertificate:
		return newRefusal(CodeHealthCertificateExpired, "health certificate expired")
	case governing == nil:
		return newRefusal(CodeHealthCertificateMissing, "no valid health certificate")
	case !governing.FitForLockout:
		return newRefusal(CodeHealthCertificateUnfit, "health certificate does not allow lockout")
	default:
		return nil
	}
}

// hasPrecedenceOver prefers the later ValidFrom, and "unfit" when the dates are equal.
func (c HealthCertificate) hasPrecedenceOver(other HealthCertificate) bool {
	if c.ValidFrom.Equal(other.ValidFrom) {
		return !c.FitForLockout
	}
	return c.ValidFrom.After(other.ValidFrom)
}
