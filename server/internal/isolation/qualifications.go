package isolation

import (
	"cmp"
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
	switch GetTrainingCheck(trainings, energyType, today).Status {
	case QualificationValid:
		return nil
	case QualificationExpired:
		return newRefusal(CodeTrainingExpired, "training for "+string(energyType)+" energy expired")
	default:
		return newRefusal(CodeTrainingMissing, "no training for "+string(energyType)+" energy")
	}
}

func checkHealthCertificate(certificates []HealthCertificate, today time.Time) *Refusal {
	switch GetHealthCheck(certificates, today).Status {
	case QualificationValid:
		return nil
	case QualificationExpired:
		return newRefusal(CodeHealthCertificateExpired, "health certificate expired")
	case QualificationUnfit:
		return newRefusal(CodeHealthCertificateUnfit, "health certificate does not allow lockout")
	default:
		return newRefusal(CodeHealthCertificateMissing, "no valid health certificate")
	}
}
