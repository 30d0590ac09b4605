package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
)

// callerSet is a bit set of the kinds of caller.
type callerSet int

const (
	noToken callerSet = 1 << iota
	administrator
	planner
	issuer
	locker
	observer
	// These three keys act as an administrator, so only their scopes limit them.
	readKey
	writeKey
	revokedKey

	anyUser   = administrator | planner | issuer | locker | observer
	anyCaller = noToken | anyUser | readKey | writeKey | revokedKey
)

// allowedCallers states who may call each operation. It is deliberately not derived from
// openapi.yaml, so that a missing or wrong x-permission or x-api-key-scope fails a test.
var allowedCallers = map[string]callerSet{
	"getHealth":         anyCaller,
	"getSpecification":  anyCaller,
	"createSession":     anyCaller,
	"refreshSession":    anyCaller,
	"deleteSession":     anyCaller,
	"requestAccessCode": anyCaller,
	"setPassword":       anyCaller,

	"getAccount":          anyUser,
	"updateAccount":       anyUser,
	"changePassword":      anyUser,
	"getAccountDetail":    anyUser,
	"acknowledgeNotice":   anyUser,
	"getChanges":          anyUser,
	"listPermitSnapshots": anyUser,

	"listProfiles":            administrator,
	"createProfile":           administrator,
	"updateProfile":           administrator,
	"deleteProfile":           administrator,
	"listUsers":               administrator,
	"createUser":              administrator,
	"getUser":                 administrator,
	"updateUser":              administrator,
	"createAccessCode":        administrator,
	"sendAccessCode":          administrator,
	"createTraining":          administrator,
	"deleteTraining":          administrator,
	"createHealthCertificate": administrator,
	"deleteHealthCertificate": administrator,
	"listQualificationTypes":  administrator,
	"createQualificationType": administrator,
	"updateQualificationType": administrator,
	"deleteQualificationType": administrator,
	"listApiKeys":             administrator,
	"createApiKey":            administrator,
	"revokeApiKey":            administrator,
	"listAuditEntries":        administrator,
	"listEligibility":         administrator | issuer,

	"listLocations":       anyUser,
	"listEquipment":       anyUser,
	"getEquipment":        anyUser,
	"listEquipmentPoints": anyUser,
	"getPoint":            anyUser,
	"getTree":             anyUser,
	"getTreeVersion":      anyUser,
	"downloadMedia":       anyUser,

	"createLocation":         administrator | planner,
	"updateLocation":         administrator | planner,
	"deleteLocation":         administrator | planner,
	"createFloorPlan":        administrator | planner,
	"updateFloorPlan":        administrator | planner,
	"deleteFloorPlan":        administrator | planner,
	"confirmFloorPlanReview": administrator | planner,
	"setPlanPosition":        administrator | planner,
	"clearPlanPosition":      administrator | planner,
	"createPanorama":         administrator | planner,
	"renamePanorama":         administrator | planner,
	"deletePanorama":         administrator | planner,
	"setPointHotspot":        administrator | planner,
	"clearPointHotspot":      administrator | planner,
	"createEquipment":        administrator | planner,
	"updateEquipment":        administrator | planner,
	"deleteEquipment":        administrator | planner,
	"archiveEquipment":       administrator | planner,
	"restoreEquipment":       administrator | planner,
	"createEnergyPoint":      administrator | planner,
	"updateEnergyPoint":      administrator | planner,
	"createTestPoint":        administrator | planner,
	"updateTestPoint":        administrator | planner,
	"deletePoint":            administrator | planner,
	"archivePoint":           administrator | planner,
	"restorePoint":           administrator | planner,
	"bindTag":                administrator | planner,
	"unbindTag":              administrator | planner,
	"saveTreeDraft":          administrator | planner,
	"deleteTreeDraft":        administrator | planner,
	"validateTree":           administrator | planner,
	"publishTree":            administrator | planner,
	"uploadMedia":            administrator | planner,

	"listPermits":      anyUser | readKey,
	"getPermit":        anyUser | readKey,
	"listPermitPoints": anyUser | readKey,
	"listPermitEvents": anyUser | readKey,
	"createPermit":     administrator | issuer | writeKey,
	"updatePermit":     administrator | issuer | writeKey,
	"deletePermit":     administrator | issuer | writeKey,
	"reassignPermit":   administrator | issuer | writeKey,
	"extendPermit":     administrator | issuer | writeKey,
	"releasePermit":    administrator | issuer | writeKey,
	"withdrawPermit":   administrator | issuer | writeKey,
	"cancelPermit":     administrator | issuer | writeKey,
	"startPermit":      administrator | issuer | writeKey,
	"resumePermit":     administrator | issuer | writeKey,
	"endWork":          administrator | issuer | writeKey,
	// The isolation rules check the permission that each type of action needs.
	"recordAction": anyUser | writeKey,
}

func TestAccessTableHasRowForEveryOperation(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	var expected []string
	for _, item := range spec.Paths.Map() {
		for _, operation := range item.Operations() {
			expected = append(expected, operation.OperationID)
		}
	}

	require.ElementsMatch(t, expected, slices.Collect(maps.Keys(allowedCallers)), "allowedCallers must list the operations of openapi.yaml")
}

func TestEveryOperationMatchesAccessTable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	keyToRevoke := server.CreateAPIKey(server.Admin, api.APIKeyScopePermitsRead, api.APIKeyScopePermitsWrite)
	server.RevokeAPIKey(keyToRevoke)
	callers := []struct {
		name         string
		kind         callerSet
		client       *apitest.Client
		denialStatus int
	}{
		{"no token", noToken, server.Anonymous, http.StatusUnauthorized},
		{"administrator", administrator, server.Admin, http.StatusForbidden},
		{"planner", planner, server.CreateUser(apitest.PlannerProfile), http.StatusForbidden},
		{"issuer", issuer, server.CreateUser(apitest.IssuerProfile), http.StatusForbidden},
		{"locker", locker, server.CreateUser(apitest.LockerProfile), http.StatusForbidden},
		{"observer", observer, server.CreateUser(apitest.ObserverProfile), http.StatusForbidden},
		{"read key", readKey, server.CreateKeyClient(server.Admin, api.APIKeyScopePermitsRead), http.StatusForbidden},
		{"write key", writeKey, server.CreateKeyClient(server.Admin, api.APIKeyScopePermitsWrite), http.StatusForbidden},
		{"revoked key", revokedKey, server.NewTokenClient(keyToRevoke.Key), http.StatusUnauthorized},
	}
	// An allowed request reaches validation or its handler, where its body or id may be refused.
	allowedStatuses := []int{http.StatusOK, http.StatusNotFound, http.StatusUnprocessableEntity}

	for _, caller := range callers {
		for operation, status := range callEveryOperation(t, caller.client) {
			expectedStatuses := []int{caller.denialStatus}
			if allowedCallers[operation.OperationID]&caller.kind != 0 {
				expectedStatuses = allowedStatuses
			}
			assert.Contains(t, expectedStatuses, status, "%s with %s", operation.OperationID, caller.name)
		}
	}
}
