package permit

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"hasp/server/api"
	"hasp/server/internal/isolation"
	"hasp/server/internal/store"
)

func convertPermit(row store.Permit) api.Permit {
	return api.Permit{
		ID:                   row.ID,
		Number:               row.Number,
		Title:                row.Title,
		Description:          row.Description,
		EquipmentID:          row.EquipmentID,
		EquipmentCode:        row.EquipmentCode,
		EquipmentName:        row.EquipmentName,
		SiteID:               row.SiteID,
		TreeVersion:          int(row.TreeVersion),
		State:                api.PermitState(row.State),
		StateChangedAt:       row.StateChangedAt,
		IsOpen:               row.IsOpen,
		PlannedStart:         row.PlannedStart,
		PlannedEnd:           row.PlannedEnd,
		IssuerID:             row.IssuerID,
		AssignedUserIds:      row.AssignedUserIds,
		ShutdownInstructions: row.ShutdownInstructions,
		RestoreInstructions:  row.RestoreInstructions,
		StartBlockers:        row.StartBlockers,
		StopWorkReason:       lo.EmptyableToPtr(row.StopWorkReason),
		WorkStoppedAt:        row.WorkStoppedAt,
		StartedByID:          row.StartedByID,
		MarkerCounts:         row.MarkerCounts,
		LockCount:            row.LockCount,
		Version:              row.Version,
	}
}

// getPermitPointID derives the id of a step, so that it survives the rows of a draft being replaced.
func getPermitPointID(permitID, pointID uuid.UUID) uuid.UUID {
	return uuid.NewSHA1(permitID, pointID[:])
}

func convertPoints(rows store.PermitRows) []api.PermitPoint {
	locksByPointID := lo.GroupBy(rows.Locks, func(lock store.ListPermitLocksRow) uuid.UUID { return lock.PointID })
	return lo.Map(rows.Points, func(step store.ListPermitPointsRow, _ int) api.PermitPoint {
		return convertPoint(step, locksByPointID[step.PointID])
	})
}

func convertPoint(step store.ListPermitPointsRow, lockRows []store.ListPermitLocksRow) api.PermitPoint {
	point := api.PermitPoint{
		ID:              getPermitPointID(step.PermitID, step.PointID),
		PermitID:        step.PermitID,
		PointID:         step.PointID,
		EnergyPointID:   step.EnergyPointID,
		Kind:            step.Kind,
		StepIndex:       step.StepIndex,
		Code:            step.Code,
		EnergyType:      api.EnergyType(step.EnergyType),
		Method:          step.Method,
		Instruction:     step.Instruction,
		Name:            step.Name,
		EnergyMagnitude: step.EnergyMagnitude,
		NormalState:     step.NormalState,
		IsolatedState:   step.IsolatedState,
		PhotoURL:        step.PhotoURL,
		IsScanRequired:  step.IsScanRequired,
		State:           api.PointState(step.State),
		MarkerState:     (*api.MarkerState)(step.MarkerState),
		IsConfirmed:     step.IsConfirmed,
		ActorID:         step.ActorID,
		ActorName:       step.ActorName,
		At:              step.ActedAt,
		MeasuredValue:   convertOptionalDecimal(step.MeasuredValue),
		Version:         step.Version,
	}
	if step.Kind == api.StepKindTest {
		point.Test = new(convertTest(step))
		return point
	}

	locks := []api.PermitLock{}
	for _, lock := range lockRows {
		locks = append(locks, convertLock(lock))
		if lock.AppliedVersion == step.ActedVersion {
			point.LockNumber = lo.EmptyableToPtr(lock.LockNumber)
		}
	}
	point.Locks = &locks
	return point
}

func convertTest(step store.ListPermitPointsRow) api.PermitTest {
	limits := isolation.Limits{ExpectedValue: *step.ExpectedValue, Tolerance: *step.Tolerance}
	return api.PermitTest{
		Kind:          api.TestKind(*step.TestKind),
		ExpectedValue: limits.ExpectedValue.InexactFloat64(),
		Tolerance:     limits.Tolerance.InexactFloat64(),
		MinValue:      limits.MinValue().InexactFloat64(),
		MaxValue:      limits.MaxValue().InexactFloat64(),
		Unit:          *step.Unit,
		Instrument:    *step.Instrument,
	}
}

func convertLock(row store.ListPermitLocksRow) api.PermitLock {
	return api.PermitLock{
		ID:          row.ID,
		OwnerID:     row.OwnerID,
		OwnerName:   row.OwnerName,
		LockNumber:  lo.EmptyableToPtr(row.LockNumber),
		AppliedAt:   row.AppliedAt,
		IsConfirmed: row.IsConfirmed,
		IsRejected:  row.IsRejected,
	}
}

func convertEvent(row store.ListPermitEventsRow) api.PermitEvent {
	return api.PermitEvent{
		ID:         row.ID,
		PermitID:   row.PermitID,
		Type:       row.Type,
		Payload:    row.Payload,
		UserID:     row.UserID,
		UserName:   row.UserName,
		APIKeyName: row.APIKeyName,
		DeviceID:   row.DeviceID,
		ActionID:   row.ActionID,
		At:         row.At,
		DeviceTime: row.DeviceTime,
	}
}

func convertOptionalDecimal(value *decimal.Decimal) *float64 {
	if value == nil {
		return nil
	}
	return new(value.InexactFloat64())
}

// omitEmptyList returns nil for an empty list, so that responses omit it.
func omitEmptyList(values []string) *[]string {
	if len(values) == 0 {
		return nil
	}
	return &values
}
