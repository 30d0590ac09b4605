// Package isolationtest checks the invariants of docs/isolation-rules.md over random sequences of
// actions. It does not import package isolation: its oracle restates the rules from what was
// physically done, so that one mistake cannot be in both.
package isolationtest

import (
	"github.com/google/uuid"

	"hasp/server/api"
)

// The simulated plant has two energy points, of which only TaggedPointCode has a tag. Every test
// expects 0 with a tolerance of 0.5, and has no tag of its own.
const (
	TaggedPointCode = "Q1"
	TagUID          = "04A1B2C3D4E5F6"
)

// EnergyPointCodes maps the code of each test point to that of its energy point.
var EnergyPointCodes = map[string]string{"T1": "Q1", "T1B": "Q1", "T2": "Q2"}

// PermitTestCodes lists the tests of each permit. All permits share Q1, but not all its tests.
var PermitTestCodes = [][]string{{"T1", "T2"}, {"T1B"}, {"T1", "T1B", "T2"}}

// Users 0 and 1 are qualified assignees of every permit. AdministratorIndex has every permission and
// no assignment, so its locks are rejected and its readings refused.
const (
	AdministratorIndex = 2
	UserCount          = 3
)

// Device is one user's phone.
type Device struct {
	UserIndex int
	ID        string
}

// Command is an issuer's operation, named like the last segment of its route.
type Command string

// The commands.
const (
	Release  Command = "release"
	Withdraw Command = "withdraw"
	Cancel   Command = "cancel"
	Start    Command = "start"
	Resume   Command = "resume"
	EndWork  Command = "end-work"
)

// Action is something that a Device recorded, and may send much later.
type Action struct {
	ID          uuid.UUID
	PermitIndex int
	Device      Device
	Type        api.ActionType
	PointCode   string
	// TagUID is empty for a manually selected point.
	TagUID string
	// Padlock is the one that is applied or removed. LockID is set for a removal only.
	Padlock             Padlock
	LockID              uuid.UUID
	MeasuredValue       float64
	BasePermitVersion   int
	ExpectedPermitState api.PermitState
	IsRecordedOffline   bool

	// recordedAt is the index of the Step in which the action physically happened.
	recordedAt int
}

// Padlock identifies a physical padlock on a point.
type Padlock struct {
	PointCode  string
	OwnerIndex int
	Number     string
}

// ListedLock is a Padlock as a System reports it.
type ListedLock struct {
	Padlock
	ID         uuid.UUID
	IsRejected bool
}

// PermitView is a permit as a System reports it.
type PermitView struct {
	State         api.PermitState
	Version       int
	IsWorkStopped bool
	// MarkerStates is keyed by energy point code.
	MarkerStates map[string]api.MarkerState
	Locks        []ListedLock
}

// System is an implementation under test. It starts with a draft for each of PermitTestCodes.
// RunCommand and SendAction return the code of the refusal, which is empty on acceptance.
type System interface {
	RunCommand(permitIndex int, command Command) api.ErrorCode
	SendAction(action Action) api.ErrorCode
	ListPermits() []PermitView
}
