package permit

import (
	"time"

	"hasp/server/internal/apperror"
)

const maxJSONYear = 9999

// toStoredTime returns instant as PostgreSQL will, so that a response equals a later read.
func toStoredTime(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Microsecond)
}

// checkTimestamp refuses an instant whose offset moves it out of the years that JSON can encode.
// Once stored, it would break every response that contains it.
func checkTimestamp(field string, instant time.Time) error {
	if year := instant.UTC().Year(); year < 1 || year > maxJSONYear {
		return apperror.NewInvalidField(field, "This date is out of range.")
	}
	return nil
}

func checkPlannedWindow(plannedStart, plannedEnd time.Time) error {
	if err := checkTimestamp("plannedStart", plannedStart); err != nil {
		return err
	}
	if !toStoredTime(plannedEnd).After(toStoredTime(plannedStart)) {
		return apperror.NewInvalidField("plannedEnd", "The end must be after the start.")
	}
	return checkTimestamp("plannedEnd", plannedEnd)
}
