package isolation

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
)

const breakerTag = "04A1B2C3D4E5F6"

var (
	alice         = buildWorkerRequest("alice")
	bob           = buildWorkerRequest("bob")
	unassigned    = buildWorkerRequest("unassigned")
	issuer        = Request{Actor: Actor{UserID: deriveID("issuer"), HasIssuePermission: true}}
	administrator = Request{Actor: Actor{UserID: deriveID("administrator"), CanOverride: true}}
)

func deriveID(name string) uuid.UUID {
	return uuid.NewSHA1(uuid.Nil, []byte(name))
}

func parseDate(text string) time.Time {
	return lo.Must(time.Parse(time.DateOnly, text))
}

func buildTraining(issuedAt, expiresAt string, energyTypes ...EnergyType) Training {
	return Training{EnergyTypes: energyTypes, IssuedAt: parseDate(issuedAt), ExpiresAt: parseDate(expiresAt)}
}

func buildCertificate(isFit bool, validFrom, validTo string) HealthCertificate {
	return HealthCertificate{FitForLockout: isFit, ValidFrom: parseDate(validFrom), ValidTo: parseDate(validTo)}
}

// buildQualifications allows locking and testing electrical energy throughout 2027.
func buildQualifications() Qualifications {
	return Qualifications{
		HasLockPermission:  true,
		HasTestPermission:  true,
		Trainings:          []Training{buildTraining("2027-01-01", "2027-12-31", Electrical)},
		HealthCertificates: []HealthCertificate{buildCertificate(true, "2027-01-01", "2027-12-31")},
	}
}

func buildWorkerRequest(name string) Request {
	return Request{
		Actor: Actor{UserID: deriveID(name), DeviceID: "phone of " + name, Qualifications: buildQualifications()},
		Today: parseDate("2027-01-08"),
	}
}

func changeActor(request Request, change func(*Actor)) Request {
	change(&request.Actor)
	return request
}

// buildEnergyPoint returns an untagged point whose tests expect 0 with a tolerance of 0.5.
func buildEnergyPoint(code string, testCodes ...string) *EnergyPoint {
	point := &EnergyPoint{
		Point:       Point{ID: deriveID(code), Code: code, State: PointPending},
		EnergyType:  Electrical,
		MarkerState: MarkerUnlocked,
	}
	for _, testCode := range testCodes {
		point.Tests = append(point.Tests, &Test{
			Point:  Point{ID: deriveID(testCode), Code: testCode, State: PointPending},
			Limits: Limits{Tolerance: decimal.RequireFromString("0.5")},
		})
	}
	return point
}

func buildTaggedPoint(code string, testCodes ...string) *EnergyPoint {
	point := buildEnergyPoint(code, testCodes...)
	point.TagUID, point.IsScanRequired = breakerTag, true
	for _, test := range point.Tests {
		test.IsScanRequired = true
	}
	return point
}

// buildPermit returns an isolating permit that is assigned to alice and bob.
func buildPermit(points ...*EnergyPoint) *Permit {
	return &Permit{
		Number:      "WP-2027-0142",
		State:       StateIsolating,
		Version:     2,
		AssigneeIDs: []uuid.UUID{alice.Actor.UserID, bob.Actor.UserID},
		Points:      points,
	}
}

// buildPermitInState takes a permit with point Q1 and test T1 to state. alice has a lock on Q1 in
// every state but draft and closed.
func buildPermitInState(state PermitState) *Permit {
	permit := buildPermit(buildEnergyPoint("Q1", "T1"))
	if state == StateDraft {
		permit.State = StateDraft
		return permit
	}
	applyCurrent(permit, alice, buildLock("Q1"))
	if state == StateCancelled {
		permit.Cancel(issuer)
	}
	for _, advance := range []func(){
		func() { applyCurrent(permit, alice, buildPass("T1")) },
		func() { permit.Start(issuer) },
		func() { permit.EndWork(issuer, true) },
		func() { applyCurrent(permit, alice, buildRemoval("Q1")) },
	} {
		if permit.State != state {
			advance()
		}
	}
	return permit
}

func buildLock(code string) Action {
	return Action{Type: ActionLock, PointID: deriveID(code), LockID: uuid.New()}
}

func buildRemoval(code string) Action {
	return Action{Type: ActionRemove, PointID: deriveID(code)}
}

func buildConfirmation(code, reason string) Action {
	return Action{Type: ActionConfirmPoint, PointID: deriveID(code), ConfirmationReason: reason}
}

func buildPass(code string) Action {
	return Action{Type: ActionTest, PointID: deriveID(code), MeasuredValue: new(decimal.RequireFromString("0.3"))}
}

func buildFailure(code string) Action {
	return Action{Type: ActionTest, PointID: deriveID(code), MeasuredValue: new(decimal.RequireFromString("12"))}
}

func (a Action) withTag(tagUID string) Action {
	a.TagUID = tagUID
	return a
}

func (a Action) withLockNumber(lockNumber string) Action {
	a.LockNumber = lockNumber
	return a
}

func (a Action) withExpectedState(state PermitState) Action {
	a.ExpectedPermitState = state
	return a
}

func (a Action) withBaseVersion(version int) Action {
	a.BasePermitVersion = version
	return a
}

func (a Action) withOfflineFlag() Action {
	a.IsRecordedOffline = true
	return a
}

// applyCurrent applies action from a device that has seen the permit's current version.
func applyCurrent(permit *Permit, request Request, action Action) Outcome {
	return permit.ApplyAction(request, action.withBaseVersion(permit.Version))
}

func requireAccepted(t *testing.T, outcome Outcome) {
	t.Helper()
	require.Nil(t, outcome.Refusal)
}

// getRefusalCode returns "" for nil.
func getRefusalCode(refusal *Refusal) RefusalCode {
	return lo.FromPtr(refusal).Code
}

func listEventTypes(outcome Outcome) []EventType {
	return lo.Map(outcome.Events, func(event Event, _ int) EventType { return event.Type })
}

func listTestStates(point *EnergyPoint) []PointState {
	return lo.Map(point.Tests, func(test *Test, _ int) PointState { return test.State })
}
