package user_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func getEligibility(t *testing.T, client *apitest.Client, site api.Location, energyType api.EnergyType) api.Eligibility {
	t.Helper()
	for _, eligibility := range apitest.Decode[api.Account](client.Get("/account")).Eligibility {
		if eligibility.SiteID == site.ID && eligibility.EnergyType == energyType {
			return eligibility
		}
	}
	t.Fatalf("account has no eligibility for site %s and energyType %s", site.ID, energyType)
	return api.Eligibility{}
}

func TestAccountReportsWhenAndWhyEligibilityEnds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	site := server.CreateSiteInZone("Hudson Works", "America/New_York")
	server.AddTraining(server.Admin, "2027-06-30", api.EnergyTypeElectrical)
	server.AddHealthCertificate(server.Admin, true, "2026-01-01", "2027-01-31")

	actual := getEligibility(t, server.Admin, site, api.EnergyTypeElectrical)

	require.Equal(t, api.EligibilityResult{
		IsEligible: true,
		EndsAt:     new(time.Date(2027, time.February, 1, 5, 0, 0, 0, time.UTC)),
		Code:       "health_certificate_expired",
		Reason:     "health certificate expired",
	}, actual.Lock)
	require.Equal(t, "2027-06-30", actual.Training.ValidTo.String())
	require.Equal(t, "2027-01-31", actual.HealthCertificate.ValidTo.String())
}

func TestAccountUsesEachSitesDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	london := server.CreateSiteInZone("Riverside Mill", "Europe/London")
	auckland := server.CreateSiteInZone("Harbour Mill", "Pacific/Auckland")
	server.AddTraining(server.Admin, "2027-01-08", api.EnergyTypeElectrical)

	require.True(t, getEligibility(t, server.Admin, london, api.EnergyTypeElectrical).Test.IsEligible)
	require.False(t, getEligibility(t, server.Admin, auckland, api.EnergyTypeElectrical).Test.IsEligible)
}

func TestAccountReportsMissingTrainingWithoutDates(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	site := server.CreateSite("Riverside Mill")
	server.AddTraining(server.Admin, "2027-06-30", api.EnergyTypeElectrical)

	actual := getEligibility(t, server.Admin, site, api.EnergyTypeThermal)

	require.Equal(t, api.ErrorCodeTrainingMissing, actual.Lock.Code)
	require.Nil(t, actual.Lock.EndsAt)
	require.Equal(t, api.QualificationCheck{Status: "missing"}, actual.Training)
}

func TestDetailUsesLatestDateAmongSites(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateSiteInZone("Riverside Mill", "Europe/London")
	server.CreateSiteInZone("Harbour Mill", "Pacific/Auckland")

	require.Equal(t, "2027-01-09", getDetail(server.Admin).Today.String())
}

func TestDetailReportsNewerUnfitCertificate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateQualifiedWorker()

	server.AddHealthCertificate(worker, false, "2027-01-01", "2027-03-01")

	actual := getDetail(worker)
	require.Equal(t, api.QualificationStatusUnfit, actual.Health.Status)
	require.Empty(t, actual.LockableEnergyTypes)
}

func TestListEligibilityCoversActiveUsersOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	site := server.CreateSite("Riverside Mill")
	server.AddTraining(server.Admin, "2027-06-30", api.EnergyTypeElectrical)
	server.UpdateUser(server.CreateQualifiedWorker(), apitest.Object{"active": false}).RequireStatus(http.StatusOK)

	actual := apitest.Decode[api.UserEligibilityList](server.Admin.Get("/eligibility?siteId=" + site.ID.String()))

	require.Equal(t, []api.UserEligibility{{
		UserID:              server.Admin.User.ID,
		LockableEnergyTypes: []api.EnergyType{},
		TestableEnergyTypes: []api.EnergyType{"electrical"},
	}}, actual.Items)
}

func TestListEligibilityCountsRecordsUntilTheirLastDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	site := server.CreateSite("Riverside Mill")
	server.AddTraining(server.Admin, "2027-01-08", api.EnergyTypeElectrical)
	server.AddTraining(server.Admin, "2027-01-07", api.EnergyTypePneumatic)
	server.AddHealthCertificate(server.Admin, true, "2026-01-01", "2027-01-08")

	actual := apitest.Decode[api.UserEligibilityList](server.Admin.Get("/eligibility?siteId=" + site.ID.String()))

	require.Equal(t, []api.EnergyType{"electrical"}, actual.Items[0].LockableEnergyTypes)
}

func TestListEligibilityAppliesLaterUnfitCertificate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	site := server.CreateSite("Riverside Mill")
	server.AddTraining(server.Admin, "2027-06-30", api.EnergyTypeElectrical)
	server.AddHealthCertificate(server.Admin, true, "2026-01-01", "2027-06-30")
	server.AddHealthCertificate(server.Admin, false, "2027-01-01", "2027-01-08")

	actual := apitest.Decode[api.UserEligibilityList](server.Admin.Get("/eligibility?siteId=" + site.ID.String()))

	require.Empty(t, actual.Items[0].LockableEnergyTypes)
}

func TestListEligibilityRefusesLocationThatIsNotSite(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	area := server.CreateLocation(server.CreateSite("Riverside Mill"), "Utilities")

	server.Admin.Get("/eligibility?siteId="+area.ID.String()).RequireError(http.StatusNotFound, "not_found")
}
