package catalogue

import (
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/shopspring/decimal"

	"hasp/server/internal/apperror"
	"hasp/server/internal/textinput"
)

const maxCodeLength = 40

// fieldValidator normalises the fields of a request and collects their errors, so that a form can
// show them all at once. It covers what the API schema cannot express.
type fieldValidator struct {
	refusal *apperror.Error
}

func (v *fieldValidator) addError(field, reason string) {
	if v.refusal == nil {
		v.refusal = apperror.NewInvalidField(field, reason)
	}
	v.refusal.FieldErrors[field] = reason
}

func (v *fieldValidator) getError() error {
	if v.refusal == nil {
		return nil
	}
	return v.refusal
}

func (v *fieldValidator) requireCode(text string) string {
	code := strings.TrimSpace(text)
	if utf8.RuneCountInString(code) > maxCodeLength {
		v.addError("code", fmt.Sprintf("A code can have at most %d characters.", maxCodeLength))
	}
	return code
}

func (v *fieldValidator) requireNumber(field string, value *float64, missingReason string) decimal.Decimal {
	if value == nil {
		v.addError(field, missingReason)
		return decimal.Zero
	}
	return decimal.NewFromFloat(*value)
}

func (v *fieldValidator) requireTimeZone(text *string) string {
	name := textinput.TrimToEmpty(text)
	// LoadLocation also accepts "" and "Local", which are not IANA names.
	if _, err := time.LoadLocation(name); err != nil || name == "" || name == "Local" {
		v.addError("timeZone", "A site needs a time zone, written like Europe/London.")
	}
	return name
}
