package isolation

import "cmp"

// getTaggedPoint returns the point whose tag identifies a step: test if it has a tag of its own,
// and otherwise its energy point. test is nil for a lock step.
func getTaggedPoint(point *EnergyPoint, test *Test) *Point {
	if test != nil && test.TagUID != "" {
		return &test.Point
	}
	return &point.Point
}

func checkTag(action Action, taggedPoint *Point) *Refusal {
	if action.TagUID == "" || action.TagUID == taggedPoint.TagUID {
		return nil
	}
	return newRefusal(CodeTagMismatch, "This is not the tag registered for "+taggedPoint.Code+". Check that you are at the right point.")
}

func (op *operation) confirmPoint(action Action, point *EnergyPoint, test *Test) *Refusal {
	taggedPoint := getTaggedPoint(point, test)
	if refusal := cmp.Or(op.checkExpectedState(action), op.checkActive(), checkTag(action, taggedPoint)); refusal != nil {
		return refusal
	}
	if action.TagUID == "" {
		return op.confirmWithReason(action, point, taggedPoint)
	}
	if refusal := op.checkAssigned(); refusal != nil && !op.Actor.HasIssuePermission {
		return refusal
	}
	op.confirmByScan(action, point, taggedPoint)
	return nil
}

// confirmByScan confirms what the scanning user can have known about: the records up to
// BasePermitVersion, and that device's own. It does nothing for a manually selected point.
func (op *operation) confirmByScan(action Action, point *EnergyPoint, taggedPoint *Point) {
	if action.TagUID == "" {
		return
	}
	confirmedCount, _ := op.confirmRecords(point, taggedPoint, func(record Origin) bool {
		return op.isWithinBaseVersion(action, record) || record.isSameUserAndDevice(op.origin)
	})
	if confirmedCount > 0 {
		op.addEvent(Event{Type: EventPointConfirmed, PointID: taggedPoint.ID})
	}
}

// confirmWithReason replaces the scan of an unreadable tag with a check by a second person.
func (op *operation) confirmWithReason(action Action, point *EnergyPoint, taggedPoint *Point) *Refusal {
	if !op.Actor.HasIssuePermission {
		return newRefusal(CodePermissionDenied, "Scan the tag, or ask a permit issuer to confirm this point.")
	}
	if action.ConfirmationReason == "" {
		return newRefusal(CodeReasonRequired, "Give the reason why the tag cannot be scanned.")
	}
	confirmedCount, skippedCount := op.confirmRecords(point, taggedPoint, func(record Origin) bool {
		return op.isWithinBaseVersion(action, record) && record.UserID != op.Actor.UserID
	})
	switch {
	case confirmedCount > 0:
		op.addEvent(Event{Type: EventPointConfirmed, PointID: taggedPoint.ID, Reason: action.ConfirmationReason})
	case skippedCount > 0:
		return newRefusal(CodePermissionDenied, "Without a scan, you can confirm only what someone else had recorded before you checked the point.")
	}
	return nil
}

// isWithinBaseVersion reports whether the actor had seen record. A BasePermitVersion above the
// permit's predates a database restore, so it proves nothing.
func (op *operation) isWithinBaseVersion(action Action, record Origin) bool {
	return record.Version <= action.BasePermitVersion && action.BasePermitVersion <= op.permit.Version
}

// confirmRecords visits the unconfirmed locks and tests that taggedPoint identifies, and confirms
// those for which isCovered is true.
func (op *operation) confirmRecords(point *EnergyPoint, taggedPoint *Point, isCovered func(Origin) bool) (confirmedCount, skippedCount int) {
	for _, lock := range point.Locks {
		switch {
		case !lock.IsUnconfirmed || taggedPoint.ID != point.ID:
			continue
		case isCovered(lock.Origin):
			lock.IsUnconfirmed = false
			lock.Version = op.origin.Version
			op.markChanged(&point.Point)
			confirmedCount++
		default:
			skippedCount++
		}
	}
	for _, test := range point.Tests {
		switch {
		case !test.IsUnconfirmed || taggedPoint.ID != getTaggedPoint(point, test).ID:
			continue
		case isCovered(test.Origin):
			test.IsUnconfirmed = false
			op.markChanged(&test.Point)
			confirmedCount++
		default:
			skippedCount++
		}
	}
	return confirmedCount, skippedCount
}
