package isolation

import "github.com/shopspring/decimal"

// Limits define which readings pass a test. They are decimals because in binary floating point
// 1.1 - 1.0 exceeds 0.1.
type Limits struct {
	ExpectedValue decimal.Decimal
	Tolerance     decimal.Decimal
}

// MinValue returns the lowest passing reading.
func (l Limits) MinValue() decimal.Decimal {
	return l.ExpectedValue.Sub(l.Tolerance)
}

// MaxValue returns the highest passing reading.
func (l Limits) MaxValue() decimal.Decimal {
	return l.ExpectedValue.Add(l.Tolerance)
}

// IsPass reports whether measuredValue is between MinValue and MaxValue inclusive.
func (l Limits) IsPass(measuredValue decimal.Decimal) bool {
	return measuredValue.GreaterThanOrEqual(l.MinValue()) && measuredValue.LessThanOrEqual(l.MaxValue())
}
