package permit_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

func listPermitNumbers(client *apitest.Client, query string) []string {
	permits := apitest.Decode[api.PermitList](client.Get("/permits?" + query)).Items
	return lo.Map(permits, func(permit api.Permit, _ int) string { return permit.Number })
}

func TestListFiltersPermits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createIsolatingPermit()
	fan := f.createFan(f.voltage)
	decodePermit(f.issuer.Post("/permits", f.buildInput(apitest.Object{"equipmentId": fan.ID, "title": "Inspect 100% of blades"})))

	for query, expected := range map[string][]string{
		"":                               {"WP-2027-0002", "WP-2027-0001"},
		"state=draft":                    {"WP-2027-0002"},
		"isOpen=true":                    {"WP-2027-0001"},
		"equipmentId=" + fan.ID.String(): {"WP-2027-0002"},
		"search=+SEAL+":                  {"WP-2027-0001"},
		"search=f-201":                   {"WP-2027-0002"},
		"search=0001":                    {"WP-2027-0001"},
		"search=BL":                      {"WP-2027-0002"},
		"search=0%25":                    {"WP-2027-0002"},
		"search=zq":                      {},
		"search=%25":                     {"WP-2027-0002"},
		"search=_":                       {},
	} {
		assert.Equal(t, expected, listPermitNumbers(f.issuer, query), "query %q", query)
	}
}

func TestListContinuesFromCursor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 3 {
		f.issuer.CreateDraftPermit(f.pump)
	}

	cursor := apitest.Decode[api.PermitList](f.issuer.Get("/permits?limit=2")).NextCursor

	require.NotNil(t, cursor)
	assert.Equal(t, []string{"WP-2027-0001"}, listPermitNumbers(f.issuer, "cursor="+*cursor))
}

func TestUserWithoutViewReadsOwnAndOverlappingPermits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	contractor := f.CreateUser(f.CreateProfile(api.PermissionLock).Name)
	boiler := f.CreateEquipment(f.site, "B-301")
	f.PublishTree(boiler, f.CreateTestPoint(f.CreateEnergyPoint(boiler, "V-301", api.EnergyTypeThermal), "T-301"))
	own := f.createIsolatingPermit(contractor)
	sameEquipment := f.createIsolatingPermit()
	samePoint := f.issuer.CreateReleasedPermit(f.createFan(f.voltage))
	unrelated := f.issuer.CreateReleasedPermit(boiler)

	assert.Equal(t, []string{samePoint.Number, sameEquipment.Number, own.Number}, listPermitNumbers(contractor, ""))
	for _, suffix := range []string{"", "/points", "/events"} {
		contractor.Get(apitest.BuildPermitPath(unrelated, suffix)).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestHistoryContinuesFromCursor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := apitest.BuildPermitPath(f.createLockedPermit(), "/events?limit=2")
	cursor := apitest.Decode[api.PermitEventList](f.issuer.Get(path)).NextCursor
	require.NotNil(t, cursor)

	actual := apitest.Decode[api.PermitEventList](f.issuer.Get(path + "&cursor=" + *cursor))

	require.Len(t, actual.Items, 1)
	assert.Equal(t, api.PermitEventTypeCreated, actual.Items[0].Type)
	assert.Nil(t, actual.NextCursor)
}

func TestDatabaseRefusesToChangeHistory(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createIsolatingPermit()

	for _, statement := range []string{"UPDATE permit_events SET type = 'closed'", "DELETE FROM permit_events", "TRUNCATE permit_events"} {
		_, err := f.Pool.Exec(t.Context(), statement)

		assert.ErrorContains(t, err, "table permit_events is append-only")
	}
}
