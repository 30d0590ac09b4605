package isolation

import (
	"cmp"
	"slices"
	"strings"
)

func (op *operation) applyLock(action Action, point *EnergyPoint) *Refusal {
	refusal := cmp.Or(
		op.checkExpectedState(action),
		checkLockPermission(op.Actor.Qualifications),
		op.checkActive(),
		op.checkAssigned(),
		CheckLockEligibility(op.Actor.Qualifications, point.EnergyType, op.Today),
		checkTag(action, &point.Point),
		op.checkNoOwnLock(point),
	)
	if refusal != nil {
		op.recordRejectedLock(action, point, refusal)
		return refusal
	}

	lock := op.newLock(action)
	lock.IsUnconfirmed = point.IsScanRequired && action.TagUID == ""
	if rejectedLock := point.findLock(lock.isSamePadlock); rejectedLock != nil {
		lock.ID = rejectedLock.ID
		lock.Number = cmp.Or(lock.Number, rejectedLock.Number)
		point.deleteLock(rejectedLock)
	}
	point.Locks = append(point.Locks, lock)
	point.State = PointLocked
	point.Origin = op.origin
	op.markChanged(&point.Point)
	op.addEvent(Event{Type: EventLockApplied, PointID: point.ID, Lock: lock})
	op.confirmByScan(action, point, &point.Point)
	return nil
}

func (op *operation) checkNoOwnLock(point *EnergyPoint) *Refusal {
	for _, lock := range point.Locks {
		if op.isOwnLock(lock) && !lock.IsRejected {
			return newRefusal(CodeAlreadyLocked, "You already have a lock on this point.")
		}
	}
	return nil
}

// recordRejectedLock lists a padlock that was fitted before its owner could learn of the refusal.
func (op *operation) recordRejectedLock(action Action, point *EnergyPoint, refusal *Refusal) {
	isPadlockFitted := action.IsRecordedOffline || refusal.Code == CodePermitStateChanged
	// A draft's points are replaced whenever it is saved, so it cannot hold a lock.
	if !isPadlockFitted || op.permit.State == StateDraft {
		return
	}
	lock := op.newLock(action)
	if point.findLock(lock.isSamePadlock) != nil {
		return
	}
	lock.IsRejected = true
	point.Locks = append(point.Locks, lock)
	op.markChanged(&point.Point)
	op.addEvent(Event{Type: EventLockRejected, PointID: point.ID, Lock: lock, Reason: getHistoryReason(refusal)})
}

// getHistoryReason omits the owner's health status, because every reader of a permit sees its history.
func getHistoryReason(refusal *Refusal) string {
	healthCodes := []RefusalCode{CodeHealthCertificateMissing, CodeHealthCertificateExpired, CodeHealthCertificateUnfit}
	if slices.Contains(healthCodes, refusal.Code) {
		return "Not qualified to lock this point."
	}
	return refusal.Reason
}

func (op *operation) newLock(action Action) *Lock {
	return &Lock{ID: action.LockID, Number: action.LockNumber, Origin: op.origin, Version: op.origin.Version}
}

func (op *operation) isOwnLock(lock *Lock) bool {
	return lock.Origin.UserID == op.Actor.UserID
}

// isSamePadlock treats one owner's locks on a point as one padlock unless their numbers differ.
func (l *Lock) isSamePadlock(other *Lock) bool {
	hasOtherNumber := l.Number != "" && other.Number != "" && !strings.EqualFold(l.Number, other.Number)
	return l.Origin.UserID == other.Origin.UserID && !hasOtherNumber
}

func (p *EnergyPoint) deleteLock(lock *Lock) {
	p.Locks = slices.DeleteFunc(p.Locks, func(other *Lock) bool { return other == lock })
}
