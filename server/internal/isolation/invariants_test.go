package isolation

import (
	"encoding/json"
	"flag"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hasp/server/api"
	"hasp/server/internal/isolationtest"
)

// TestMain makes the random sequences repeatable. Flags on the command line take precedence.
func TestMain(m *testing.M) {
	lo.Must0(flag.Set("rapid.seed", "1"))
	lo.Must0(flag.Set("rapid.checks", "200"))
	lo.Must0(flag.Set("rapid.nofailfile", "true"))
	m.Run()
}

func TestInvariantsHoldOverRandomSequences(t *testing.T) {
	observed := map[string]int{}

	rapid.Check(t, func(t *rapid.T) {
		isolationtest.RunSteps(t, newMemorySystem(t, observed), isolationtest.GenerateSteps(300).Draw(t, "steps"))
	})

	// Sequences that never reached these outcomes would satisfy the invariants trivially.
	assert.Subset(t, lo.Keys(observed), []string{
		"started", "work_stopped", "resumed", "withdrawn", "closed", "lock_rejected", "lock_overridden",
		"point_confirmed", "stale_test", "last_lock_required", "permit_state_changed",
	})
}

// memorySystem applies the rules to permits in memory.
type memorySystem struct {
	t       *rapid.T
	permits []*Permit
	users   [isolationtest.UserCount]Request
	// observed counts event types and refusal codes.
	observed map[string]int
}

func newMemorySystem(t *rapid.T, observed map[string]int) *memorySystem {
	overrider := changeActor(unassigned, func(actor *Actor) { actor.CanOverride = true })
	system := &memorySystem{t: t, users: [...]Request{alice, bob, overrider}, observed: observed}
	for _, testCodes := range isolationtest.PermitTestCodes {
		permit := buildPermit()
		permit.State = StateDraft
		for _, codes := range lo.PartitionBy(testCodes, func(code string) string { return isolationtest.EnergyPointCodes[code] }) {
			code := isolationtest.EnergyPointCodes[codes[0]]
			build := lo.Ternary(code == isolationtest.TaggedPointCode, buildTaggedPoint, buildEnergyPoint)
			permit.Points = append(permit.Points, build(code, codes...))
		}
		system.permits = append(system.permits, permit)
	}
	return system
}

func (s *memorySystem) RunCommand(permitIndex int, command isolationtest.Command) api.ErrorCode {
	permit := s.permits[permitIndex]
	run := map[isolationtest.Command]func(Request) Outcome{
		isolationtest.Release:  permit.Release,
		isolationtest.Withdraw: permit.Withdraw,
		isolationtest.Cancel:   permit.Cancel,
		isolationtest.Start:    permit.Start,
		isolationtest.Resume:   permit.Resume,
		isolationtest.EndWork:  func(request Request) Outcome { return permit.EndWork(request, true) },
	}[command]
	if command == isolationtest.Release && permit.State == StateDraft {
		s.copyUnresolvedFailedTests(permit)
	}
	outcome := s.checkOperation(permit, func() Outcome { return run(issuer) })
	return api.ErrorCode(getRefusalCode(outcome.Refusal))
}

// copyUnresolvedFailedTests adds the steps that the permit service adds at release.
func (s *memorySystem) copyUnresolvedFailedTests(permit *Permit) {
	for _, point := range permit.Points {
		for _, otherPoint := range s.listOtherActivePoints(permit, point.Code) {
			for _, test := range otherPoint.Tests {
				if test.State == PointFailed && point.findTest(test.ID) == nil {
					step := Point{ID: test.ID, Code: test.Code, IsScanRequired: test.IsScanRequired, State: PointPending}
					point.Tests = append(point.Tests, &Test{Point: step, Limits: test.Limits})
				}
			}
		}
	}
}

func (s *memorySystem) listOtherActivePoints(permit *Permit, energyPointCode string) []*EnergyPoint {
	return lo.FilterMap(lo.Without(s.permits, permit), func(other *Permit, _ int) (*EnergyPoint, bool) {
		point, _ := other.findPoint(deriveID(energyPointCode))
		return point, point != nil && other.State.IsActive()
	})
}

func (s *memorySystem) SendAction(input isolationtest.Action) api.ErrorCode {
	permit := s.permits[input.PermitIndex]
	request := changeActor(s.users[input.Device.UserIndex], func(actor *Actor) { actor.DeviceID = input.Device.ID })
	action := Action{
		Type:                ActionType(input.Type),
		PointID:             deriveID(input.PointCode),
		TagUID:              input.TagUID,
		LockID:              lo.Ternary(input.Type == api.ActionTypeLock, uuid.New(), input.LockID),
		LockNumber:          input.Padlock.Number,
		MeasuredValue:       new(decimal.NewFromFloat(input.MeasuredValue)),
		OverrideReason:      "Owner is off site",
		BasePermitVersion:   input.BasePermitVersion,
		ExpectedPermitState: PermitState(input.ExpectedPermitState),
		IsRecordedOffline:   input.IsRecordedOffline,
	}
	otherPoints := s.listOtherActivePoints(permit, isolationtest.EnergyPointCodes[input.PointCode])
	action.IsLockedInOtherPermit = slices.ContainsFunc(otherPoints, (*EnergyPoint).IsLocked)

	outcome := s.checkOperation(permit, func() Outcome { return permit.ApplyAction(request, action) })
	if outcome.Failure != nil {
		for _, other := range lo.Without(s.permits, permit) {
			s.checkOperation(other, func() Outcome { return other.ReceiveFailure(request, *outcome.Failure) })
		}
	}
	return api.ErrorCode(getRefusalCode(outcome.Refusal))
}

// checkOperation requires that an operation with events increments the version, and that one
// without events changes nothing.
func (s *memorySystem) checkOperation(permit *Permit, run func() Outcome) Outcome {
	previousVersion, previousJSON := permit.Version, lo.Must(json.Marshal(permit))
	outcome := run()
	if len(outcome.Events) > 0 {
		require.Equal(s.t, previousVersion+1, permit.Version)
	} else {
		require.True(s.t, slices.Equal(previousJSON, lo.Must(json.Marshal(permit))), "an operation without events changed the permit")
	}

	s.observed[string(getRefusalCode(outcome.Refusal))]++
	for _, event := range outcome.Events {
		s.observed[string(event.Type)]++
	}
	return outcome
}

func (s *memorySystem) ListPermits() []isolationtest.PermitView {
	var views []isolationtest.PermitView
	for _, permit := range s.permits {
		view := isolationtest.PermitView{
			State:         api.PermitState(permit.State),
			Version:       permit.Version,
			IsWorkStopped: permit.StopWorkReason != "",
			MarkerStates:  map[string]api.MarkerState{},
		}
		for _, point := range permit.Points {
			view.MarkerStates[point.Code] = api.MarkerState(point.MarkerState)
			for _, lock := range point.Locks {
				ownerIndex := slices.IndexFunc(s.users[:], func(user Request) bool { return user.Actor.UserID == lock.Origin.UserID })
				padlock := isolationtest.Padlock{PointCode: point.Code, OwnerIndex: ownerIndex, Number: lock.Number}
				view.Locks = append(view.Locks, isolationtest.ListedLock{Padlock: padlock, ID: lock.ID, IsRejected: lock.IsRejected})
			}
		}
		views = append(views, view)
	}
	return views
}
