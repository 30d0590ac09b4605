package isolation

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
)

func TestLimitsAreExactAndInclusive(t *testing.T) {
	limits := Limits{ExpectedValue: decimal.NewFromFloat(1.0), Tolerance: decimal.NewFromFloat(0.1)}
	for measuredValue, expected := range map[float64]bool{1: true, 1.1: true, 0.9: true, 1.1000001: false, 0.8999999: false, -1: false} {
		assert.Equal(t, expected, limits.IsPass(decimal.NewFromFloat(measuredValue)), "measuredValue %v", measuredValue)
	}
}
