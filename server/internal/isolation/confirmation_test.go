package isolation

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

const gaugeTag = "04FFEEDDCCBBAA"

// buildUnconfirmedPermit returns a permit whose tagged point alice locked and tested without a scan.
func buildUnconfirmedPermit() *Permit {
	permit := buildPermit(buildTaggedPoint("Q1", "T1"))
	applyCurrent(permit, alice, buildLock("Q1"))
	applyCurrent(permit, alice, buildPass("T1"))
	return permit
}

func TestManualSelectionOfTaggedPointBlocksStart(t *testing.T) {
	permit := buildUnconfirmedPermit()

	assert.Equal(t, []StartBlocker{{Code: "scan_required", PointCount: 2}}, permit.ListStartBlockers())
	assert.Equal(t, MarkerLocked, permit.Points[0].MarkerState)
}

func TestConfirmationMakesPermitReady(t *testing.T) {
	tests := map[string]struct {
		request Request
		action  Action
	}{
		"scan by an assignee": {bob, buildConfirmation("Q1", "").withTag(breakerTag)},
		"scan by an issuer":   {issuer, buildConfirmation("Q1", "").withTag(breakerTag)},
		"scanned lock":        {bob, buildLock("Q1").withTag(breakerTag)},
		"scanned test":        {bob, buildPass("T1").withTag(breakerTag)},
		"issuer's reason":     {issuer, buildConfirmation("Q1", "Tag is cracked")},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			permit := buildUnconfirmedPermit()

			requireAccepted(t, applyCurrent(permit, test.request, test.action))

			assert.Equal(t, StateReady, permit.State)
		})
	}
}

func TestRefusedConfirmationChangesNothing(t *testing.T) {
	aliceAsIssuer := changeActor(alice, func(actor *Actor) { actor.HasIssuePermission = true })
	tests := map[string]struct {
		request  Request
		action   Action
		expected RefusalCode
	}{
		"scan by an unassigned user": {unassigned, buildConfirmation("Q1", "").withTag(breakerTag), "not_assigned"},
		"another tag":                {bob, buildConfirmation("Q1", "").withTag(gaugeTag), "tag_mismatch"},
		"worker's reason":            {bob, buildConfirmation("Q1", "Tag is cracked"), "permission_denied"},
		"issuer without a reason":    {issuer, buildConfirmation("Q1", ""), "reason_required"},
		"issuer's own records":       {aliceAsIssuer, buildConfirmation("Q1", "Tag is cracked"), "permission_denied"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			actual := applyCurrent(buildUnconfirmedPermit(), test.request, test.action)

			assert.Equal(t, test.expected, getRefusalCode(actual.Refusal))
			assert.Empty(t, actual.Events)
		})
	}
}

func TestScanConfirmsOnlyWhatItsDeviceKnew(t *testing.T) {
	// The manual lock produces version 3, and the manual test version 4.
	tests := map[string]struct {
		request     Request
		baseVersion int
		expected    []StartBlocker
	}{
		"before both":             {bob, 2, []StartBlocker{{Code: "scan_required", PointCount: 2}}},
		"between them":            {bob, 3, []StartBlocker{{Code: "scan_required", PointCount: 1}}},
		"before database restore": {bob, 9, []StartBlocker{{Code: "scan_required", PointCount: 2}}},
		"same device":             {alice, 2, []StartBlocker{}},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			permit := buildUnconfirmedPermit()

			permit.ApplyAction(test.request, buildConfirmation("Q1", "").withTag(breakerTag).withBaseVersion(test.baseVersion))

			assert.Equal(t, test.expected, permit.ListStartBlockers())
		})
	}
}

func TestEnergyPointScanDoesNotConfirmTestWithOwnTag(t *testing.T) {
	permit := buildUnconfirmedPermit()
	permit.Points[0].Tests[0].TagUID = gaugeTag

	applyCurrent(permit, bob, buildConfirmation("Q1", "").withTag(breakerTag))

	assert.False(t, permit.Points[0].HasUnconfirmedLock())
	assert.True(t, permit.Points[0].Tests[0].IsUnconfirmed)
}

func TestScanOfTestPointTagDoesNotConfirmLock(t *testing.T) {
	permit := buildUnconfirmedPermit()
	permit.Points[0].Tests[0].TagUID = gaugeTag

	applyCurrent(permit, bob, buildConfirmation("T1", "").withTag(gaugeTag))

	assert.True(t, permit.Points[0].HasUnconfirmedLock())
	assert.False(t, permit.Points[0].Tests[0].IsUnconfirmed)
}

func TestTestPointWithOwnTagRefusesEnergyPointTag(t *testing.T) {
	permit := buildUnconfirmedPermit()
	permit.Points[0].Tests[0].TagUID = gaugeTag

	actual := applyCurrent(permit, bob, buildPass("T1").withTag(breakerTag))

	assert.Equal(t, CodeTagMismatch, getRefusalCode(actual.Refusal))
}
