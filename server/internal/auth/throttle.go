package auth

import (
	"context"
	"fmt"
	"time"

	"hasp/server/internal/apperror"
	"hasp/server/internal/store"
)

const (
	throttleWindow = 15 * time.Minute
	// The lower limit applies per client IP, so that one client cannot lock a worker out elsewhere.
	maxAttemptsPerEmailAndIP = 10
	maxAttemptsPerEmail      = 100
	maxCodeRequestsPerEmail  = 5
)

var errTooManyAttempts = apperror.NewRateLimited(fmt.Sprintf("Too many attempts. Try again in %.0f minutes.", throttleWindow.Minutes()))

// throttle limits the attempts at one operation within throttleWindow, across server processes.
type throttle struct {
	key         string
	maxAttempts int32
}

// Passwords and access codes are counted separately, so a user who has exhausted the attempts at a
// password can still reset it.
const (
	passwordCredential = "password"
	codeCredential     = "code"
)

func listThrottles(credential, email, clientIP string) []throttle {
	key := credential + " " + email
	return []throttle{
		{key: key + " " + clientIP, maxAttempts: maxAttemptsPerEmailAndIP},
		{key: key, maxAttempts: maxAttemptsPerEmail},
	}
}

func listCodeRequestThrottles(email string) []throttle {
	return []throttle{{key: "code-request " + email, maxAttempts: maxCodeRequestsPerEmail}}
}

// recordAttempt runs before the credential check, so that concurrent attempts cannot exceed a limit.
func (s *Service) recordAttempt(ctx context.Context, throttles []throttle, now time.Time) error {
	if err := s.db.DeleteExpiredSignInAttempts(ctx, now); err != nil {
		return fmt.Errorf("delete expired sign-in attempts: %w", err)
	}
	for _, throttle := range throttles {
		attemptCount, err := s.db.IncrementSignInAttempts(ctx, store.IncrementSignInAttemptsParams{
			ThrottleKey: throttle.key, ExpiresAt: now.Add(throttleWindow),
		})
		if err != nil {
			return fmt.Errorf("increment sign-in attempts: %w", err)
		}
		if attemptCount > throttle.maxAttempts {
			return errTooManyAttempts
		}
	}
	return nil
}

func (s *Service) resetAttempts(ctx context.Context, throttles []throttle) error {
	for _, throttle := range throttles {
		if err := s.db.DeleteSignInAttempts(ctx, throttle.key); err != nil {
			return fmt.Errorf("reset sign-in attempts: %w", err)
		}
	}
	return nil
}
