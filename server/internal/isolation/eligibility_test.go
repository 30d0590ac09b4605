package isolation

import (
	"testing"
	"time"
	_ "time/tzdata"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

func TestTrainingDecidesEligibility(t *testing.T) {
	expired := buildTraining("2026-01-01", "2027-01-07", Electrical)
	tests := map[string]struct {
		trainings []Training
		expected  RefusalCode
	}{
		"expires today":       {[]Training{buildTraining("2026-01-01", "2027-01-08", Electrical)}, ""},
		"issued today":        {[]Training{buildTraining("2027-01-08", "2028-01-08", Thermal, Electrical)}, ""},
		"renewed":             {[]Training{buildTraining("2027-01-02", "2028-01-02", Electrical), expired}, ""},
		"expired yesterday":   {[]Training{expired}, "training_expired"},
		"issued tomorrow":     {[]Training{buildTraining("2027-01-09", "2028-01-09", Electrical)}, "training_missing"},
		"another energy type": {[]Training{buildTraining("2026-01-01", "2028-01-01", Hydraulic)}, "training_missing"},
		"none":                {nil, "training_missing"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			qualifications := buildQualifications()
			qualifications.Trainings = test.trainings

			assert.Equal(t, test.expected, getRefusalCode(CheckLockEligibility(qualifications, Electrical, parseDate("2027-01-08"))))
			assert.Equal(t, test.expected, getRefusalCode(CheckTestEligibility(qualifications, Electrical, parseDate("2027-01-08"))))
		})
	}
}

func TestHealthCertificateDecidesLockEligibility(t *testing.T) {
	fit, unfit := buildCertificate(true, "2026-06-01", "2027-06-01"), buildCertificate(false, "2026-06-01", "2027-06-01")
	tests := map[string]struct {
		certificates []HealthCertificate
		expected     RefusalCode
	}{
		"valid today only":         {[]HealthCertificate{buildCertificate(true, "2027-01-08", "2027-01-08")}, ""},
		"newer fit":                {[]HealthCertificate{unfit, buildCertificate(true, "2026-12-01", "2027-02-01")}, ""},
		"newer unfit has ended":    {[]HealthCertificate{fit, buildCertificate(false, "2026-12-01", "2027-01-07")}, ""},
		"newer unfit":              {[]HealthCertificate{buildCertificate(false, "2026-12-01", "2027-02-01"), fit}, "health_certificate_unfit"},
		"same start, unfit first":  {[]HealthCertificate{unfit, fit}, "health_certificate_unfit"},
		"same start, unfit second": {[]HealthCertificate{fit, unfit}, "health_certificate_unfit"},
		"expired yesterday":        {[]HealthCertificate{buildCertificate(true, "2026-01-01", "2027-01-07")}, "health_certificate_expired"},
		"starts tomorrow":          {[]HealthCertificate{buildCertificate(true, "2027-01-09", "2028-01-09")}, "health_certificate_missing"},
		"none":                     {nil, "health_certificate_missing"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			qualifications := buildQualifications()
			qualifications.HealthCertificates = test.certificates

			assert.Equal(t, test.expected, getRefusalCode(CheckLockEligibility(qualifications, Electrical, parseDate("2027-01-08"))))
		})
	}
}

func TestTesterNeedsNoHealthCertificate(t *testing.T) {
	qualifications := buildQualifications()
	qualifications.HealthCertificates = nil

	assert.True(t, GetTestEligibility(qualifications, Electrical, parseDate("2027-01-08"), time.UTC).IsEligible)
}

func TestEligibilityUsesDateAtSite(t *testing.T) {
	now := time.Date(2027, 12, 31, 12, 0, 0, 0, time.UTC)

	actual := GetLockEligibility(buildQualifications(), Electrical, now, lo.Must(time.LoadLocation("Pacific/Auckland")))

	assert.Equal(t, Eligibility{Refusal: Refusal{Code: "training_expired", Reason: "training for electrical energy expired"}}, actual)
}

func TestEligibilityEndsAtStartOfFirstIneligibleDay(t *testing.T) {
	untilMarch := buildCertificate(true, "2027-01-01", "2027-03-01")
	tests := map[string]struct {
		timeZone       string
		certificates   []HealthCertificate
		expectedEndsAt string
		expectedCode   RefusalCode
	}{
		"certificate expires first": {"UTC", []HealthCertificate{untilMarch}, "2027-03-02T00:00:00Z", "health_certificate_expired"},
		"site is east of UTC":       {"Asia/Tokyo", []HealthCertificate{untilMarch}, "2027-03-01T15:00:00Z", "health_certificate_expired"},
		"renewal leaves no gap": {
			"UTC", []HealthCertificate{untilMarch, buildCertificate(true, "2027-03-02", "2029-01-01")},
			"2028-01-01T00:00:00Z", "training_expired",
		},
		"unfit from a later date": {
			"UTC", []HealthCertificate{untilMarch, buildCertificate(false, "2027-02-01", "2027-02-10")},
			"2027-02-01T00:00:00Z", "health_certificate_unfit",
		},
		"daylight saving time skips midnight": {
			"America/Santiago", []HealthCertificate{buildCertificate(true, "2027-01-01", "2027-09-04")},
			"2027-09-05T04:00:00Z", "health_certificate_expired",
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			qualifications := buildQualifications()
			qualifications.HealthCertificates = test.certificates

			actual := GetLockEligibility(qualifications, Electrical, parseDate("2027-01-08"), lo.Must(time.LoadLocation(test.timeZone)))

			assert.True(t, actual.IsEligible)
			assert.Equal(t, test.expectedEndsAt, actual.EndsAt.UTC().Format(time.RFC3339))
			assert.Equal(t, test.expectedCode, actual.Refusal.Code)
		})
	}
}
