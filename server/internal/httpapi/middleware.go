package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"
)

// maxSignInsPerMinute bounds the bcrypt work that one client IP can cause. It is high because a
// whole shift can sign in at once from behind one NAT; package auth throttles failures per account.
const maxSignInsPerMinute = 600

var signInPaths = []string{"/auth/login", "/auth/forgot-password", "/auth/set-password"}

func resolveClientIP(trustedProxies []string) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(trustedProxies...)
}

// getClientIP reduces an IPv6 address to its /64 prefix, which one client controls entirely.
func getClientIP(ctx context.Context) string {
	return httprate.CanonicalizeIP(middleware.GetClientIP(ctx))
}

func limitSignInRate() func(http.Handler) http.Handler {
	limiter := httprate.LimitBy(maxSignInsPerMinute, time.Minute,
		func(r *http.Request) (string, error) { return getClientIP(r.Context()), nil },
		httprate.WithLimitHandler(newErrorHandler(errTooManyRequests)),
	)
	return middleware.Maybe(limiter, func(r *http.Request) bool { return slices.Contains(signInPaths, r.URL.Path) })
}

func logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startedAt := time.Now()
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		next.ServeHTTP(recorder, r)
		slog.InfoContext(r.Context(), "request",
			"method", r.Method,
			"path", r.URL.Path,
			"status", recorder.Status(),
			"duration", time.Since(startedAt),
			"clientIP", middleware.GetClientIP(r.Context()),
		)
	})
}
