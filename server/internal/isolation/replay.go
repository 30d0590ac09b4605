package isolation

// ReplayRefusedAction takes an action whose first attempt stored nothing and ended in refusal. If
// action is now marked IsRecordedOffline, that refusal never reached the user, who carried on. The
// refusal stands, but the padlock or failing reading is stored as for any refused offline action.
func (p *Permit) ReplayRefusedAction(request Request, action Action, refusal Refusal) Outcome {
	return p.runOperation(request, func(op *operation) *Refusal {
		point, test := p.findPoint(action.PointID)
		if point == nil || !action.IsRecordedOffline {
			return &refusal
		}
		switch {
		case action.Type == ActionLock && test == nil:
			op.recordRejectedLock(action, point, &refusal)
		case isFailingReading(action, test) && op.isRefusedFailureRecorded(action, point):
			op.recordFailure(action, point, test, &refusal)
		}
		return &refusal
	})
}

func isFailingReading(action Action, test *Test) bool {
	return action.Type == ActionTest && test != nil && action.MeasuredValue != nil && !test.Limits.IsPass(*action.MeasuredValue)
}
