package isolationtest

import (
	"strconv"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
)

// TestingT is implemented by both *testing.T and *rapid.T.
type TestingT interface {
	require.TestingT
	Logf(format string, arguments ...any)
}

type simulation struct {
	t      TestingT
	system System
	oracle *oracle
	// permits is the result of the last System.ListPermits.
	permits []PermitView
	queues  map[Device][]Action
}

// RunSteps applies steps to system, and checks the invariants after every request.
func RunSteps(t TestingT, system System, steps []Step) {
	s := &simulation{t: t, system: system, oracle: newOracle(t), permits: system.ListPermits(), queues: map[Device][]Action{}}
	for index, step := range steps {
		s.oracle.now = index + 1
		if step.command != "" {
			s.runCommand(step)
			continue
		}
		s.queues[step.device] = append(s.queues[step.device], s.buildAction(step))
		if !step.isOffline {
			s.replayQueue(step.device)
		}
	}
}

func (s *simulation) runCommand(step Step) {
	refusalCode := s.system.RunCommand(step.permitIndex, step.command)
	s.t.Logf("%s of permit %d: %q", step.command, step.permitIndex, refusalCode)
	if refusalCode == "" {
		s.oracle.observeCommand(step.permitIndex, step.command, s.permits)
	}
	s.checkPermits()
}

func (s *simulation) replayQueue(device Device) {
	for _, action := range s.queues[device] {
		refusalCode := s.system.SendAction(action)
		s.t.Logf("%+v: %q", action, refusalCode)
		s.oracle.observeAction(action, refusalCode, s.permits)
		s.checkPermits()
	}
	delete(s.queues, device)
}

func (s *simulation) checkPermits() {
	s.permits = s.system.ListPermits()
	for index, permit := range s.permits {
		s.oracle.checkPermit(index, permit)
	}
}

func (s *simulation) buildAction(step Step) Action {
	permit := s.permits[step.permitIndex]
	energyPointCode := EnergyPointCodes[step.testCode]
	action := Action{
		ID:                  uuid.New(),
		PermitIndex:         step.permitIndex,
		Device:              step.device,
		Type:                step.actionType,
		PointCode:           energyPointCode,
		BasePermitVersion:   permit.Version,
		ExpectedPermitState: permit.State,
		IsRecordedOffline:   step.isOffline,
		recordedAt:          s.oracle.now,
	}
	if energyPointCode == TaggedPointCode && !step.isManual {
		action.TagUID = TagUID
	}

	switch {
	case step.actionType == api.ActionTypeLock:
		action.Padlock = Padlock{energyPointCode, step.device.UserIndex, strconv.Itoa(step.lockIndex % 2)}
	case step.actionType == api.ActionTypeRemove && len(permit.Locks) > 0:
		lock := permit.Locks[step.lockIndex%len(permit.Locks)]
		action.Padlock, action.LockID = lock.Padlock, lock.ID
		action.PointCode, action.TagUID = lock.PointCode, ""
	case step.actionType == api.ActionTypeRemove:
		action.LockID = uuid.New()
	case step.actionType == api.ActionTypeTest:
		action.PointCode = step.testCode
		if step.isFailing {
			action.MeasuredValue = 12
		}
	}
	return action
}
