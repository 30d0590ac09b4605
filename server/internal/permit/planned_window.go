package permit

import (
	"time"

	"hasp/server/internal/apperror"
)

func checkPlannedWindow(plannedStart, plannedEnd time.Time) error {
	if !toStoredTime(plannedEnd).After(toStoredTime(plannedStart)) {
		return apperror.NewInvalidField("plannedEnd", "The end must be after the start.")
	}
	return nil
}

// toStoredTime returns instant as PostgreSQL will, so that a response equals a later read.
func toStoredTime(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Microsecond)
}
