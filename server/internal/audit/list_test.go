package audit_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func listEntries(server *apitest.Server, query string) api.AuditEntryList {
	return apitest.Decode[api.AuditEntryList](server.Admin.Get("/audit-log?" + query))
}

func getLatestEntry(server *apitest.Server) api.AuditEntry {
	return listEntries(server, "limit=1").Items[0]
}

func listLabels(page api.AuditEntryList) []string {
	return lo.Map(page.Items, func(entry api.AuditEntry, _ int) string { return entry.Label })
}

func formatChanges(entry api.AuditEntry) []string {
	return lo.Map(entry.Changes, func(change api.AuditChange, _ int) string {
		return fmt.Sprintf("%s: %v -> %v", change.Field, change.OldValues, change.NewValues)
	})
}

func createBreaker(server *apitest.Server) (api.Equipment, api.EnergyPoint) {
	pump := server.CreateEquipment(server.CreateSite("Riverside Mill"), "P-101")
	return pump, server.CreateEnergyPoint(pump, "Q-101", api.EnergyTypeElectrical)
}

func TestUpdateShowsAuthorTimeAndChangedValues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateNamedUser("Ana Silva", apitest.LockerProfile)

	server.UpdateUser(worker, apitest.Object{"active": false, "profileId": server.GetProfile(apitest.ObserverProfile).ID}).RequireStatus(http.StatusOK)

	require.Equal(t, api.AuditEntry{
		ID:         "3",
		At:         apitest.StartTime,
		UserName:   new("Administrator"),
		Action:     "updated",
		EntityType: "user",
		EntityID:   worker.User.ID,
		Label:      "Ana Silva",
		Changes: []api.AuditChange{
			{Field: "profile", ValueType: "text", OldValues: []string{"Authorised locker"}, NewValues: []string{"Observer"}},
			{Field: "active", ValueType: "boolean", OldValues: []string{"true"}, NewValues: []string{"false"}},
		},
	}, getLatestEntry(server))
}

func TestCreationShowsValuesWithoutIDs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, breaker := createBreaker(server)

	server.CreateTestPoint(breaker, "T-101", apitest.Object{"tolerance": 0.00001})

	require.Equal(t, []string{
		"code: [] -> [T-101]",
		"energyPoint: [] -> [Q-101]",
		"testKind: [] -> [measurement]",
		"method: [] -> [Measure at the terminals]",
		"expectedValue: [] -> [0]",
		"tolerance: [] -> [0.00001]",
		"unit: [] -> [V]",
		"instrument: [] -> [Voltage tester]",
	}, formatChanges(getLatestEntry(server)))
}

func TestDeletionShowsOldValues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	certificate := server.AddHealthCertificate(server.Admin, false, "2027-01-01", "2027-03-01")

	server.Admin.Delete("/health-certificates/" + certificate.ID.String()).RequireStatus(http.StatusNoContent)

	actual := getLatestEntry(server)
	require.Equal(t, api.AuditActionDeleted, actual.Action)
	require.Equal(t, []string{"fitForLockout: [false] -> []", "validFrom: [2027-01-01] -> []", "validTo: [2027-03-01] -> []"}, formatChanges(actual))
}

func TestTagBindingNamesPointAndEquipment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, breaker := createBreaker(server)

	server.BindTag(breaker.ID, "04A1B2C3D4E5F6")

	actual := getLatestEntry(server)
	require.Equal(t, []string{"P-101", "Q-101"}, []string{*actual.ParentLabel, actual.Label})
	require.Equal(t, []string{"tag: [] -> [04A1B2C3D4E5F6]"}, formatChanges(actual))
}

func TestPlanPositionIsShownAsPercentages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	site := server.CreateSite("Riverside Mill")
	plan := server.CreateFloorPlan(site)

	server.CreateEnergyPoint(server.CreateEquipment(site, "P-101"), "Q-101", api.EnergyTypeElectrical,
		apitest.Object{"planId": plan.ID, "planX": 0.125, "planY": 0.5})

	require.Subset(t, formatChanges(getLatestEntry(server)),
		[]string{"floorPlan: [] -> [" + plan.Name + "]", "planPosition: [] -> [12.5% across, 50.0% down]"})
}

func TestTreeShowsStepsAsOutline(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	pump, breaker := createBreaker(server)
	valve := server.CreateEnergyPoint(pump, "V-101", api.EnergyTypeHydraulic)
	steps := apitest.BuildSteps(server.CreateTestPoint(breaker, "T-1"), server.CreateTestPoint(valve, "T-2"), server.CreateTestPoint(valve, "T-3"))
	steps[2].Instruction = new("Drain the line")

	server.Admin.Put("/equipment/"+pump.ID.String()+"/tree", apitest.Object{"steps": steps}).RequireStatus(http.StatusOK)

	change, _ := lo.Find(getLatestEntry(server).Changes, func(change api.AuditChange) bool { return change.Field == "steps" })
	require.Equal(t, []string{"1 Lock Q-101", "1.1 Test T-1", "2 Lock V-101: Drain the line", "2.1 Test T-2", "2.2 Test T-3"}, change.NewValues)
}

func TestEntryKeepsNameThatOtherRecordHadAtTheTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	pump, _ := createBreaker(server)

	renamedSite := apitest.Object{"name": "North Mill", "kind": "site", "timeZone": "UTC", "version": 1}
	server.Admin.Put("/locations/"+pump.LocationID.String(), renamedSite).RequireStatus(http.StatusOK)

	require.Contains(t, formatChanges(listEntries(server, "entityTypes=equipment").Items[0]), "location: [] -> [Riverside Mill]")
}

func TestCredentialChangesAreListedWithoutSecrets(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.RevokeAPIKey(server.CreateAPIKey(server.Admin, api.APIKeyScopePermitsRead))
	server.SetPassword("ana@example.com", server.CreateAccessCode(server.InviteUser())).RequireStatus(http.StatusOK)

	actual := lo.Map(listEntries(server, "entityTypes=api_key,access_code,password").Items, func(entry api.AuditEntry, _ int) string {
		return fmt.Sprintf("%s %s %s %s %v", *entry.UserName, entry.Action, entry.EntityType, entry.Label, formatChanges(entry))
	})
	require.Equal(t, []string{
		"Ana Silva updated password Ana Silva []",
		"Administrator created access_code Ana Silva []",
		"Administrator updated api_key Key 1 [revoked: [false] -> [true]]",
		"Administrator created api_key Key 1 [name: [] -> [Key 1] scopes: [] -> [permits:read] user: [] -> [Administrator]]",
	}, actual)
}

func TestFiltersSelectEntries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	pump, _ := createBreaker(server)
	planner := server.CreateNamedUser("Tom Berg", apitest.PlannerProfile)
	planner.Post("/equipment/"+pump.ID.String()+"/archive", nil).RequireStatus(http.StatusOK)
	expectedByQuery := map[string][]string{
		"entityTypes=location,energy_point":  {"Q-101", "Riverside Mill"},
		"entityId=" + pump.ID.String():       {"P-101", "P-101"},
		"userId=" + planner.User.ID.String(): {"P-101"},
		"search=+q-1+":                       {"Q-101"},
		"search=BERG":                        {"P-101", "Tom Berg"},
		"search=q-":                          {"Q-101"},
		"search=Q":                           {"Q-101"},
		"search=RG":                          {"P-101", "Tom Berg"},
		"search=zq":                          {},
		"entityTypes=user&search=berg":       {"Tom Berg"},
		"search=%25":                         {},
	}

	for query, expected := range expectedByQuery {
		require.Equal(t, expected, listLabels(listEntries(server, query)), query)
	}
}

func TestTypeFilterPagesAcrossTypes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createBreaker(server)
	server.CreateSite("Harbour Works")
	const query = "entityTypes=location,energy_point&limit=2"

	firstPage := listEntries(server, query)
	secondPage := listEntries(server, query+"&cursor="+*firstPage.NextCursor)

	require.Equal(t, []string{"Harbour Works", "Q-101"}, listLabels(firstPage))
	require.Equal(t, []string{"Riverside Mill"}, listLabels(secondPage))
	require.Nil(t, secondPage.NextCursor)
}

func TestPagesGoFromNewestToOldest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createBreaker(server)

	firstPage := listEntries(server, "limit=3")
	secondPage := listEntries(server, "limit=3&cursor="+*firstPage.NextCursor)

	require.Equal(t, []string{"Q-101", "P-101", "Riverside Mill"}, listLabels(firstPage))
	require.Equal(t, []string{"Administrator"}, listLabels(secondPage))
	require.Nil(t, secondPage.NextCursor)
}
