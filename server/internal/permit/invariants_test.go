package permit_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/apitest"
	"hasp/server/internal/isolationtest"
)

// Package isolation runs many more sequences in memory. These add storage, and the fifth invariant.
func TestInvariantsHoldOverRandomRequests(t *testing.T) {
	t.Parallel()
	for seed := range 3 {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			t.Parallel()
			isolationtest.RunSteps(t, newHTTPSystem(t), isolationtest.GenerateSteps(200).Example(seed))
		})
	}
}

// httpSystem sends the steps to a server.
type httpSystem struct {
	t        *testing.T
	admin    *apitest.Client
	users    [isolationtest.UserCount]*apitest.Client
	pointIDs map[string]uuid.UUID
	permits  []api.Permit
	// histories holds the events that each permit had when it was last read, newest first.
	histories map[uuid.UUID][]api.PermitEvent
}

func newHTTPSystem(t *testing.T) *httpSystem {
	t.Helper()
	server := apitest.NewServer(t)
	s := &httpSystem{
		t:         t,
		admin:     server.Admin,
		users:     [...]*apitest.Client{server.CreateQualifiedWorker(), server.CreateQualifiedWorker(), server.Admin},
		pointIDs:  map[string]uuid.UUID{},
		histories: map[uuid.UUID][]api.PermitEvent{},
	}
	site := server.CreateSite("Riverside Mill")
	switchboard := server.CreateEquipment(site, "MCC-1")

	energyPoints, testPoints := map[string]api.EnergyPoint{}, map[string]api.TestPoint{}
	for _, code := range lo.UniqValues(isolationtest.EnergyPointCodes) {
		energyPoints[code] = server.CreateEnergyPoint(switchboard, code, api.EnergyTypeElectrical)
		s.pointIDs[code] = energyPoints[code].ID
	}
	for code, energyPointCode := range isolationtest.EnergyPointCodes {
		testPoints[code] = server.CreateTestPoint(energyPoints[energyPointCode], code)
		s.pointIDs[code] = testPoints[code].ID
	}
	server.BindTag(s.pointIDs[isolationtest.TaggedPointCode], isolationtest.TagUID)

	for index, testCodes := range isolationtest.PermitTestCodes {
		equipment := server.CreateEquipment(site, fmt.Sprintf("P-%d", index))
		server.PublishTree(equipment, lo.Map(testCodes, func(code string, _ int) api.TestPoint { return testPoints[code] })...)
		s.permits = append(s.permits, s.admin.CreateDraftPermit(equipment, s.users[0], s.users[1]))
	}
	return s
}

func (s *httpSystem) RunCommand(permitIndex int, command isolationtest.Command) api.ErrorCode {
	permit := s.permits[permitIndex]
	var body any
	if command == isolationtest.EndWork {
		body = apitest.Object{"isAreaClear": true}
	}
	refusalCode := s.getRefusalCode(s.admin.Post(apitest.BuildPermitPath(permit, "/"+string(command)), body))
	s.requireAppendOnlyHistory(permit)
	return refusalCode
}

// SendAction sends every action twice, as a device does after a lost response.
func (s *httpSystem) SendAction(action isolationtest.Action) api.ErrorCode {
	body := apitest.Object{
		"actionId":            action.ID,
		"type":                action.Type,
		"pointId":             s.pointIDs[action.PointCode],
		"tagUid":              action.TagUID,
		"lockId":              action.LockID,
		"lockNumber":          action.Padlock.Number,
		"measuredValue":       action.MeasuredValue,
		"overrideReason":      "Owner is off site",
		"basePermitVersion":   action.BasePermitVersion,
		"expectedPermitState": action.ExpectedPermitState,
		"isRecordedOffline":   action.IsRecordedOffline,
	}
	maps.DeleteFunc(body, func(_ string, value any) bool { return value == "" })
	client := s.users[action.Device.UserIndex].WithDeviceID(action.Device.ID)

	response := client.SendAction(s.permits[action.PermitIndex], body)
	expectedPermits := s.ListPermits()
	replayResponse := client.SendAction(s.permits[action.PermitIndex], body)

	require.JSONEq(s.t, string(response.Body), string(replayResponse.Body), "invariant 5: the replay has another outcome")
	require.Equal(s.t, expectedPermits, s.ListPermits(), "invariant 5: the replay changed a permit")
	return s.getRefusalCode(response)
}

func (s *httpSystem) ListPermits() []isolationtest.PermitView {
	ids := lo.Map(s.permits, func(permit api.Permit, _ int) string { return permit.ID.String() })
	views := make([]isolationtest.PermitView, len(ids))
	for _, snapshot := range apitest.Decode[api.PermitSnapshotList](s.admin.Get("/sync/permits?ids=" + strings.Join(ids, ","))).Items {
		views[slices.Index(ids, snapshot.Permit.ID.String())] = s.buildView(snapshot)
	}
	return views
}

func (s *httpSystem) buildView(snapshot api.PermitSnapshot) isolationtest.PermitView {
	view := isolationtest.PermitView{
		State:         snapshot.Permit.State,
		Version:       snapshot.Permit.Version,
		IsWorkStopped: snapshot.Permit.StopWorkReason != nil,
		MarkerStates:  map[string]api.MarkerState{},
	}
	for _, point := range snapshot.Points {
		if point.Kind != api.StepKindLock {
			continue
		}
		view.MarkerStates[point.Code] = *point.MarkerState
		for _, lock := range *point.Locks {
			ownerIndex := slices.IndexFunc(s.users[:], func(user *apitest.Client) bool { return user.User.ID == lock.OwnerID })
			padlock := isolationtest.Padlock{PointCode: point.Code, OwnerIndex: ownerIndex, Number: *lock.LockNumber}
			view.Locks = append(view.Locks, isolationtest.ListedLock{Padlock: padlock, ID: lock.ID, IsRejected: lock.IsRejected})
		}
	}
	return view
}

func (s *httpSystem) requireAppendOnlyHistory(permit api.Permit) {
	events := apitest.Decode[api.PermitEventList](s.admin.Get(apitest.BuildPermitPath(permit, "/events?limit=200"))).Items
	if previousEvents := s.histories[permit.ID]; previousEvents != nil {
		require.Equal(s.t, previousEvents, events[len(events)-len(previousEvents):], "invariant 5: earlier events changed")
	}
	s.histories[permit.ID] = events
}

// getRefusalCode returns "" for a successful response, which has no code field.
func (s *httpSystem) getRefusalCode(response *apitest.Response) api.ErrorCode {
	var body api.Error
	require.NoError(s.t, json.Unmarshal(response.Body, &body))
	require.NotEqual(s.t, api.ErrorCodeInternalError, body.Code)
	return body.Code
}
