package isolation

import (
	"slices"

	"github.com/google/uuid"
)

func (op *operation) removeLock(action Action, point *EnergyPoint) *Refusal {
	if refusal := op.checkExpectedState(action); refusal != nil {
		return refusal
	}
	if refusal := checkTag(action, &point.Point); refusal != nil {
		return refusal
	}
	lock, refusal := op.selectLock(action, point)
	if refusal != nil {
		return refusal
	}
	remainingLock := findNewestLockExcept(point, lock)
	isLastLock := !lock.IsRejected && remainingLock == nil
	if isLastLock && op.permit.State == StateInProgress {
		return newRefusal(CodeLastLockRequired, "This is the last lock on the point. It must stay on until the issuer ends the work.")
	}
	// An unconfirmed padlock may be on a similar device, in which case this one is the last.
	isLastConfirmedLock := lock.isConfirmed() && !hasConfirmedLockExcept(point, lock)
	if isLastConfirmedLock && op.permit.State == StateInProgress {
		return newRefusal(CodeLastLockRequired, "This lock must stay on until another lock on the point is confirmed by a scan.")
	}

	point.deleteLock(lock)
	op.markChanged(&point.Point)
	switch {
	case remainingLock != nil:
		point.Origin = remainingLock.Origin
	case isLastLock && op.permit.State.IsActive():
		point.State, point.Origin = PointPending, Origin{}
	case isLastLock:
		point.State, point.Origin = PointRemoved, op.origin
	}
	if (isLastLock || isLastConfirmedLock) && op.permit.State.IsActive() {
		op.resetPassedTests(point)
	}

	if op.isOwnLock(lock) {
		op.addEvent(Event{Type: EventLockRemoved, PointID: point.ID, Lock: lock})
	} else {
		op.addEvent(Event{Type: EventLockOverridden, PointID: point.ID, Lock: lock, Reason: action.OverrideReason})
	}
	return nil
}

// selectLock returns the lock that action refers to, if the actor may remove it.
func (op *operation) selectLock(action Action, point *EnergyPoint) (*Lock, *Refusal) {
	var candidates []*Lock
	for _, lock := range point.Locks {
		if action.LockID == uuid.Nil || lock.ID == action.LockID {
			candidates = append(candidates, lock)
		}
	}
	if index := slices.IndexFunc(candidates, op.isOwnLock); index >= 0 {
		return candidates[index], nil
	}

	switch {
	case len(candidates) == 0:
		return nil, newRefusal(CodePointNotLocked, "This lock is not on the point. It may already have been removed.")
	case !op.Actor.CanOverride:
		return nil, newRefusal(CodeNotLockOwner, "Only the person who applied this lock can remove it.")
	case action.OverrideReason == "":
		return nil, newRefusal(CodeReasonRequired, "Give a reason for removing another person's lock.")
	case action.IsRecordedOffline:
		return nil, newRefusal(CodeInvalidRequest, "Another person's lock cannot be removed without a connection.")
	case len(candidates) > 1:
		return nil, newRefusal(CodeInvalidRequest, "This point has several locks. Choose the one to remove.")
	default:
		return candidates[0], nil
	}
}

// findNewestLockExcept ignores rejected locks, and returns nil if no other lock is on the point.
func findNewestLockExcept(point *EnergyPoint, excluded *Lock) *Lock {
	for _, lock := range slices.Backward(point.Locks) {
		if lock != excluded && !lock.IsRejected {
			return lock
		}
	}
	return nil
}

func hasConfirmedLockExcept(point *EnergyPoint, excluded *Lock) bool {
	return slices.ContainsFunc(point.Locks, func(lock *Lock) bool { return lock != excluded && lock.isConfirmed() })
}

func (l *Lock) isConfirmed() bool {
	return !l.IsRejected && !l.IsUnconfirmed
}
