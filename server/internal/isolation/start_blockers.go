package isolation

// BlockerCode names a reason why work cannot start.
type BlockerCode string

// The blocker codes.
const (
	BlockerPointNotLocked BlockerCode = "point_not_locked"
	BlockerTestPending    BlockerCode = "test_pending"
	BlockerTestFailed     BlockerCode = "test_failed"
	BlockerScanRequired   BlockerCode = "scan_required"
)

// StartBlocker counts the lock steps and test steps to which Code applies.
type StartBlocker struct {
	Code       BlockerCode
	PointCount int
}

// ListStartBlockers is the start rule: work may start or resume only if the result is empty.
func (p *Permit) ListStartBlockers() []StartBlocker {
	counts := make(map[BlockerCode]int)
	for _, point := range p.Points {
		if !point.IsLocked() {
			counts[BlockerPointNotLocked]++
		}
		if point.HasUnconfirmedLock() {
			counts[BlockerScanRequired]++
		}
		for _, test := range point.Tests {
			switch {
			case test.State == PointFailed:
				counts[BlockerTestFailed]++
			case test.State != PointTested:
				counts[BlockerTestPending]++
			case test.IsUnconfirmed:
				counts[BlockerScanRequired]++
			}
		}
	}

	blockers := []StartBlocker{}
	for _, code := range []BlockerCode{BlockerPointNotLocked, BlockerTestPending, BlockerTestFailed, BlockerScanRequired} {
		if counts[code] > 0 {
			blockers = append(blockers, StartBlocker{Code: code, PointCount: counts[code]})
		}
	}
	return blockers
}
