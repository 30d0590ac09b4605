package isolationtest

import (
	"cmp"

	"github.com/samber/lo"
)

// record is an accepted lock or pass.
type record struct {
	device      Device
	receivedAt  int
	isConfirmed bool
}

// pointModel is what the oracle knows about an energy point in one permit.
type pointModel struct {
	hasTag        bool
	locks         map[Padlock]*record
	rejectedLocks map[Padlock]bool
	requiredTests map[string]bool
	// failedTests have had no pass since the point's last failure.
	failedTests map[string]bool
	// passes is keyed by test code.
	passes map[string]*record
	// voidedAt is when the last failure, last-lock removal or withdrawal physically happened.
	voidedAt int
}

// permitModel is what the oracle knows about a permit.
type permitModel struct {
	// points is keyed by energy point code.
	points map[string]*pointModel
}

func newPermitModel(testCodes []string) *permitModel {
	points := map[string]*pointModel{}
	for _, testCode := range testCodes {
		code := EnergyPointCodes[testCode]
		if points[code] == nil {
			points[code] = &pointModel{
				hasTag:        code == TaggedPointCode,
				locks:         map[Padlock]*record{},
				rejectedLocks: map[Padlock]bool{},
				requiredTests: map[string]bool{},
				passes:        map[string]*record{},
			}
		}
		points[code].requiredTests[testCode] = true
	}
	return &permitModel{points: points}
}

// findPoint takes the code of an energy point or test, and returns nil if the permit lacks it.
func (m *permitModel) findPoint(code string) *pointModel {
	energyPointCode, isTest := EnergyPointCodes[code]
	point := m.points[cmp.Or(energyPointCode, code)]
	if point != nil && isTest && !point.requiredTests[code] {
		return nil
	}
	return point
}

func (m *permitModel) isIsolated() bool {
	return lo.EveryBy(lo.Values(m.points), (*pointModel).isIsolated)
}

// listPadlocks maps every padlock that is in place to whether it is rejected.
func (m *permitModel) listPadlocks() map[Padlock]bool {
	padlocks := map[Padlock]bool{}
	for _, point := range m.points {
		for padlock := range point.locks {
			padlocks[padlock] = false
		}
		for padlock := range point.rejectedLocks {
			padlocks[padlock] = true
		}
	}
	return padlocks
}

func (p *pointModel) isLocked() bool {
	return len(p.locks) > 0
}

func (p *pointModel) hasConfirmedLock() bool {
	return lo.SomeBy(lo.Values(p.locks), func(lock *record) bool { return lock.isConfirmed })
}

func (p *pointModel) isTested() bool {
	return len(p.passes) == len(p.requiredTests)
}

func (p *pointModel) isIsolated() bool {
	isConfirmed := lo.EveryBy(p.listRecords(), func(record *record) bool { return record.isConfirmed })
	return p.isLocked() && p.isTested() && isConfirmed
}

func (p *pointModel) listRecords() []*record {
	return append(lo.Values(p.locks), lo.Values(p.passes)...)
}

func (p *pointModel) voidPasses(at int) {
	clear(p.passes)
	p.voidedAt = max(p.voidedAt, at)
}

func (p *pointModel) confirmRecords(scan Action) {
	for _, record := range p.listRecords() {
		if record.receivedAt < scan.recordedAt || record.device == scan.Device {
			record.isConfirmed = true
		}
	}
}
