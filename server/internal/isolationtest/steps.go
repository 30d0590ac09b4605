package isolationtest

import (
	"slices"

	"pgregory.net/rapid"

	"hasp/server/api"
)

// Step is one random choice: a command if command is set, and otherwise an action.
type Step struct {
	permitIndex int
	command     Command
	device      Device
	actionType  api.ActionType
	testCode    string
	// lockIndex chooses the number of a new padlock, or the listed lock to remove.
	lockIndex int
	isFailing bool
	isManual  bool
	isOffline bool
}

// A value's frequency in these lists is its weight. The weights favour progress, so that most
// sequences reach in_progress.
var (
	weightedCommands = slices.Concat(
		slices.Repeat([]Command{Release, Start, Start, Resume}, 8),
		[]Command{Withdraw, Withdraw, EndWork, EndWork, Cancel, Withdraw},
	)
	weightedActionTypes = []api.ActionType{
		api.ActionTypeTest, api.ActionTypeLock, api.ActionTypeTest, api.ActionTypeRemove,
		api.ActionTypeTest, api.ActionTypeLock, api.ActionTypeTest, api.ActionTypeConfirmPoint,
	}
	devices = []Device{{0, "phone-a"}, {1, "phone-b"}, {0, "phone-c"}, {1, "phone-a"}, {AdministratorIndex, "phone-d"}}
)

// GenerateSteps returns a generator of sequences of stepCount steps.
func GenerateSteps(stepCount int) *rapid.Generator[[]Step] {
	return rapid.SliceOfN(rapid.Custom(drawStep), stepCount, stepCount)
}

func drawStep(t *rapid.T) Step {
	permitIndex := rapid.IntRange(0, len(PermitTestCodes)-1).Draw(t, "permitIndex")
	if drawRareFlag(t, "isCommand") {
		return Step{permitIndex: permitIndex, command: rapid.SampledFrom(weightedCommands).Draw(t, "command")}
	}
	return Step{
		permitIndex: permitIndex,
		device:      rapid.SampledFrom(devices).Draw(t, "device"),
		actionType:  rapid.SampledFrom(weightedActionTypes).Draw(t, "actionType"),
		testCode:    rapid.SampledFrom([]string{"T1", "T1B", "T2"}).Draw(t, "testCode"),
		lockIndex:   rapid.IntRange(0, 5).Draw(t, "lockIndex"),
		isFailing:   drawRareFlag(t, "isFailing") && rapid.Bool().Draw(t, "isFailing"),
		isManual:    drawRareFlag(t, "isManual"),
		isOffline:   drawRareFlag(t, "isOffline"),
	}
}

// drawRareFlag returns true with probability 1/4.
func drawRareFlag(t *rapid.T, label string) bool {
	first, second := rapid.Bool().Draw(t, label), rapid.Bool().Draw(t, label)
	return first && second
}
