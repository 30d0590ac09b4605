// Package user manages users, their profiles and their qualifications.
package user

import (
	"context"
	"time"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/password"
	"hasp/server/internal/store"
)

// Service runs each write in one transaction with its audit entry.
type Service struct {
	db     *store.DB
	now    func() time.Time
	hasher password.Hasher
}

// NewService returns a Service.
func NewService(db *store.DB, now func() time.Time, hasher password.Hasher) *Service {
	return &Service{db: db, now: now, hasher: hasher}
}

// checkAdministratorRemains runs after a write, under the global lock; its error rolls the write back.
func checkAdministratorRemains(ctx context.Context, queries *store.Queries) error {
	administratorCount, err := queries.CountAdministrators(ctx)
	if err != nil {
		return err
	}
	if administratorCount == 0 {
		return apperror.NewConflict(api.ErrorCodeLastAdministrator,
			"This would leave nobody who can manage users. Make someone else an administrator first.")
	}
	return nil
}

// mapConstraintError converts the constraint violations that input can cause, and returns any
// other err unchanged.
func mapConstraintError(err error) error {
	switch {
	case store.IsConstraintViolation(err, "users_email_key"):
		return apperror.NewConflict(api.ErrorCodeDuplicateEmail, "Someone already has this e-mail address.").WithField("email")
	case store.IsConstraintViolation(err, "users_profile_id_fkey"):
		return apperror.NewInvalidField("profileId", "This profile no longer exists. Choose another.")
	case store.IsConstraintViolation(err, "profiles_name_key"):
		return apperror.NewConflict(api.ErrorCodeDuplicateName, "Another profile has this name.").WithField("name")
	case store.IsConstraintViolation(err, "qualification_types_name_key"):
		return apperror.NewConflict(api.ErrorCodeDuplicateName, "Another qualification has this name.").WithField("name")
	case store.IsConstraintViolation(err, "trainings_qualification_type_id_fkey"):
		return apperror.NewConflict(api.ErrorCodeRecordInUse, "Training records use this qualification, so it cannot be deleted.")
	default:
		return err
	}
}
