package isolation

import (
	"slices"
	"time"
)

// Eligibility is a conclusion that an offline device can apply without knowing the rules.
type Eligibility struct {
	IsEligible bool
	// EndsAt is the first instant at which the user is not eligible. It is zero unless IsEligible.
	EndsAt time.Time
	// Refusal applies from EndsAt if IsEligible, and now otherwise.
	Refusal Refusal
}

// EligibilityRule is CheckLockEligibility or CheckTestEligibility.
type EligibilityRule func(qualifications Qualifications, energyType EnergyType, today time.Time) *Refusal

// GetLockEligibility returns whether, and until when, the user may lock energyType at a site in zone.
func GetLockEligibility(qualifications Qualifications, energyType EnergyType, now time.Time, zone *time.Location) Eligibility {
	return getEligibility(CheckLockEligibility, qualifications, energyType, now, zone)
}

// GetTestEligibility returns whether, and until when, the user may test energyType at a site in zone.
func GetTestEligibility(qualifications Qualifications, energyType EnergyType, now time.Time, zone *time.Location) Eligibility {
	return getEligibility(CheckTestEligibility, qualifications, energyType, now, zone)
}

// GetLocalDate returns the calendar date of instant in zone, as midnight UTC.
func GetLocalDate(instant time.Time, zone *time.Location) time.Time {
	year, month, day := instant.In(zone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

func getEligibility(check EligibilityRule, qualifications Qualifications, energyType EnergyType, now time.Time, zone *time.Location) Eligibility {
	today := GetLocalDate(now, zone)
	if refusal := check(qualifications, energyType, today); refusal != nil {
		return Eligibility{Refusal: *refusal}
	}

	// Every training expires, so check refuses on one of these dates.
	eligibility := Eligibility{IsEligible: true}
	for _, date := range listBoundaryDates(qualifications, today) {
		if refusal := check(qualifications, energyType, date); refusal != nil {
			eligibility.EndsAt = getStartOfDay(date, zone)
			eligibility.Refusal = *refusal
			break
		}
	}
	return eligibility
}

// listBoundaryDates returns the dates after today on which eligibility can end, in ascending order.
func listBoundaryDates(qualifications Qualifications, today time.Time) []time.Time {
	var dates []time.Time
	for _, training := range qualifications.Trainings {
		dates = append(dates, training.ExpiresAt.AddDate(0, 0, 1))
	}
	for _, certificate := range qualifications.HealthCertificates {
		dates = append(dates, certificate.ValidFrom, certificate.ValidTo.AddDate(0, 0, 1))
	}
	dates = slices.DeleteFunc(dates, func(date time.Time) bool { return !date.After(today) })
	slices.SortFunc(dates, time.Time.Compare)
	return dates
}

func getStartOfDay(date time.Time, zone *time.Location) time.Time {
	midnight := time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, zone)
	if GetLocalDate(midnight, zone).Before(date) {
		// Daylight saving time skips this midnight, so the day starts at the transition.
		_, transition := midnight.ZoneBounds()
		return transition
	}
	return midnight
}
