package permit

import (
	"time"

	"hasp/server/internal/apperror"
)

func checkPlannedWindow(plannedStart, plannedEnd time.Time) error {
	if !normalizeTime(plannedEnd).After(normalizeTime(plannedStart)) {
		return apperror.NewInvalidField("plannedEnd", "The end must be after the start.")
	}
	return nil
}

// normalizeTime returns instant as PostgreSQL will, so that a response equals a later read.
func normalizeTime(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Microsecond)
}
