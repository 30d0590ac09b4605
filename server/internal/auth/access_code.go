package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"time"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/audit"
	"hasp/server/internal/mail"
	"hasp/server/internal/store"
	"hasp/server/internal/user"
)

// unmailedCodeLifetime applies to a code that an administrator passes on.
const unmailedCodeLifetime = 24 * time.Hour

// RequestAccessCode queues a password reset mail. It does the same work whether or not a user has
// the address; delivery skips the message if none does.
func (s *Service) RequestAccessCode(ctx context.Context, input api.AccessCodeRequest) error {
	now := s.now()
	email := user.NormalizeEmail(input.Email)
	if err := s.recordAttempt(ctx, listCodeRequestThrottles(email), now); err != nil {
		return err
	}
	return mail.QueuePasswordReset(ctx, s.db.Queries, email, now)
}

// SendAccessCode queues a mail with an access code for a user.
func (s *Service) SendAccessCode(ctx context.Context, userID uuid.UUID) error {
	account, err := loadActiveAccount(ctx, s.db.Queries, userID)
	if err != nil {
		return err
	}
	return mail.QueueAccessCode(ctx, s.db.Queries, user.ConvertUser(account), s.now())
}

// CreateAccessCode returns a code that replaces a user's earlier ones, and sends no mail.
func (s *Service) CreateAccessCode(ctx context.Context, userID uuid.UUID) (api.AccessCode, error) {
	now := s.now()
	created := api.AccessCode{ExpiresAt: now.Add(unmailedCodeLifetime)}
	err := s.db.RunLockedTransaction(ctx, func(queries *store.Queries) error {
		account, err := loadActiveAccount(ctx, queries, userID)
		if err != nil {
			return err
		}
		if err := queries.DeleteUserAccessCodes(ctx, userID); err != nil {
			return err
		}
		if created.Code, err = s.IssueCode(ctx, queries, uuid.New(), account, created.ExpiresAt); err != nil {
			return err
		}
		return audit.RecordChange(ctx, queries, audit.Change{
			At: now, EntityType: api.AuditEntityTypeAccessCode, EntityID: userID, Label: account.Name, NewValue: audit.Redacted,
		})
	})
	return created, err
}

// IssueCode returns a new code for account and stores its hash, replacing any code with codeID.
func (s *Service) IssueCode(ctx context.Context, queries *store.Queries, codeID uuid.UUID, account store.UserAccount, expiresAt time.Time) (string, error) {
	code := generateCode()
	return code, queries.UpsertAccessCode(ctx, store.UpsertAccessCodeParams{
		ID: codeID, UserID: account.ID, CodeHash: s.hashCode(account.Email, code), ExpiresAt: expiresAt,
	})
}

// hashCode is keyed, because an unkeyed hash of 40 bits could be reversed from a database dump. It
// covers email, so a code stops working when its user's address is changed.
func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.jwtSecret)
	mac.Write([]byte("access-code " + email + " " + normalizeCode(code)))
	return mac.Sum(nil)
}

func loadActiveAccount(ctx context.Context, queries *store.Queries, userID uuid.UUID) (store.UserAccount, error) {
	account, err := queries.GetUserAccount(ctx, userID)
	if err != nil {
		return account, apperror.MapNoRows(err, "person")
	}
	if !account.Active {
		return account, apperror.NewConflict(api.ErrorCodeInvalidState, "This account is disabled. Enable it first.")
	}
	return account, nil
}
