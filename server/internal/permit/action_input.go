package permit

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/isolation"
	"hasp/server/internal/textinput"
)

// checkAction checks the dependencies between fields, which the API schema cannot express.
func checkAction(action api.Action) error {
	hasReplayFields := action.ActionID != nil && action.BasePermitVersion != nil && action.ExpectedPermitState != nil
	switch {
	case action.Type != api.ActionTypeStart && action.PointID == nil:
		return apperror.NewInvalidField("pointId", "Choose a point.")
	case action.Type == api.ActionTypeTest && action.MeasuredValue == nil:
		return apperror.NewInvalidField("measuredValue", "Enter the reading.")
	case lo.FromPtr(action.IsRecordedOffline) && !hasReplayFields:
		return apperror.NewInvalidField("isRecordedOffline", "An offline action needs actionId, basePermitVersion and expectedPermitState.")
	case action.TagUID != nil && isolation.NormalizeTagUID(*action.TagUID) == "":
		return apperror.NewInvalidField("tagUid", "The tag could not be identified. Scan it again.")
	default:
		return nil
	}
}

// buildIsolationAction assumes that a caller who sent no basePermitVersion has seen currentVersion.
func buildIsolationAction(input api.Action, currentVersion int) isolation.Action {
	action := isolation.Action{
		Type:                isolation.ActionType(input.Type),
		PointID:             lo.FromPtr(input.PointID),
		TagUID:              isolation.NormalizeTagUID(lo.FromPtr(input.TagUID)),
		LockID:              lo.FromPtr(input.LockID),
		LockNumber:          textinput.TrimToEmpty(input.LockNumber),
		OverrideReason:      textinput.TrimToEmpty(input.OverrideReason),
		ConfirmationReason:  textinput.TrimToEmpty(input.ConfirmationReason),
		BasePermitVersion:   lo.FromPtrOr(input.BasePermitVersion, currentVersion),
		ExpectedPermitState: isolation.PermitState(lo.FromPtr(input.ExpectedPermitState)),
		IsRecordedOffline:   lo.FromPtr(input.IsRecordedOffline),
	}
	if input.Type == api.ActionTypeLock {
		action.LockID = uuid.New()
	}
	if input.MeasuredValue != nil {
		action.MeasuredValue = new(decimal.NewFromFloat(*input.MeasuredValue))
	}
	return action
}

func buildRequestDetails(action api.Action) requestDetails {
	details := requestDetails{actionID: action.ActionID, deviceTime: &action.DeviceTime}
	details.payload.IsRecordedOffline = action.IsRecordedOffline
	if action.Type == api.ActionTypeStart {
		details.payload.IsCrewContacted = new(false)
	} else {
		details.payload.IsScanned = new(action.TagUID != nil)
	}
	return details
}
