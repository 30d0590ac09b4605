package user

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/audit"
	"hasp/server/internal/identity"
	"hasp/server/internal/mail"
	"hasp/server/internal/store"
	"hasp/server/internal/textinput"
)

// CreateUser creates an active user, and mails an invitation if input.Password is nil.
func (s *Service) CreateUser(ctx context.Context, input api.UserInput) (api.User, error) {
	params := store.InsertUserParams{
		Name:      strings.TrimSpace(input.Name),
		Email:     NormalizeEmail(input.Email),
		Phone:     textinput.TrimToNil(input.Phone),
		ProfileID: input.ProfileID,
		CreatedAt: s.now(),
	}
	if input.Password != nil {
		hash, err := s.hasher.HashPassword(*input.Password)
		if err != nil {
			return api.User{}, err
		}
		params.PasswordHash = &hash
	}

	var created api.User
	err := s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		id, err := queries.InsertUser(ctx, params)
		if err != nil {
			return mapConstraintError(err)
		}
		if created, err = loadUser(ctx, queries, id); err != nil {
			return err
		}
		if input.Password == nil {
			if err := mail.QueueAccessCode(ctx, queries, created, params.CreatedAt); err != nil {
				return err
			}
		}
		return audit.RecordChange(ctx, queries, audit.Change{
			At: params.CreatedAt, EntityType: api.AuditEntityTypeUser, EntityID: id, Label: created.Name, NewValue: created,
		})
	})
	return created, err
}

// CreateAdministrator is CreateUser with input.ProfileID set to the profile that has the most
// permissions among those with manage_users.
func (s *Service) CreateAdministrator(ctx context.Context, input api.UserInput) (api.User, error) {
	profileID, err := s.db.GetAdministratorProfileID(ctx)
	if err != nil {
		return api.User{}, fmt.Errorf("find a profile with manage_users: %w", err)
	}
	input.ProfileID = profileID
	return s.CreateUser(ctx, input)
}

// UpdateUser replaces a user's details. Disabling a user ends the sessions and leaves the locks.
func (s *Service) UpdateUser(ctx context.Context, id uuid.UUID, input api.UserUpdate) (api.User, error) {
	return s.changeUser(ctx, id, func(api.User) api.UserUpdate { return input })
}

// UpdateContact replaces the caller's own contact details.
func (s *Service) UpdateContact(ctx context.Context, input api.ContactInput) (api.User, error) {
	return s.changeUser(ctx, identity.GetCaller(ctx).UserID, func(previous api.User) api.UserUpdate {
		return api.UserUpdate{
			Name: previous.Name, Email: previous.Email, Phone: input.Phone, ProfileID: previous.ProfileID, Active: previous.Active,
		}
	})
}

func (s *Service) changeUser(ctx context.Context, id uuid.UUID, buildUpdate func(previous api.User) api.UserUpdate) (api.User, error) {
	var updated api.User
	err := s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		previous, err := loadUser(ctx, queries, id)
		if err != nil {
			return err
		}
		input := buildUpdate(previous)
		err = queries.UpdateUser(ctx, store.UpdateUserParams{
			ID:        id,
			Name:      strings.TrimSpace(input.Name),
			Email:     NormalizeEmail(input.Email),
			Phone:     textinput.TrimToNil(input.Phone),
			ProfileID: input.ProfileID,
			Active:    input.Active,
		})
		if err != nil {
			return mapConstraintError(err)
		}
		if err := checkAdministratorRemains(ctx, queries); err != nil {
			return err
		}
		// A disabled user's sessions and codes are refused, but kept until the user is enabled again,
		// so that the refusal can say that the account is disabled.
		if input.Active && !previous.Active {
			if err := errors.Join(queries.DeleteUserSessions(ctx, id), queries.DeleteUserAccessCodes(ctx, id)); err != nil {
				return err
			}
		}
		if updated, err = loadUser(ctx, queries, id); err != nil {
			return err
		}
		return audit.RecordChange(ctx, queries, audit.Change{
			At: s.now(), EntityType: api.AuditEntityTypeUser, EntityID: id, Label: updated.Name, OldValue: previous, NewValue: updated,
		})
	})
	return updated, err
}

// NormalizeEmail returns email in the form that is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

func loadUser(ctx context.Context, queries *store.Queries, id uuid.UUID) (api.User, error) {
	account, err := queries.GetUserAccount(ctx, id)
	return ConvertUser(account), apperror.MapNoRows(err, "person")
}

// ConvertUser returns the API model of account.
func ConvertUser(account store.UserAccount) api.User {
	return api.User{
		ID:          account.ID,
		Name:        account.Name,
		Email:       account.Email,
		Phone:       account.Phone,
		ProfileID:   account.ProfileID,
		ProfileName: account.ProfileName,
		Active:      account.Active,
		HasPassword: account.HasPassword,
		CreatedAt:   account.CreatedAt,
	}
}
