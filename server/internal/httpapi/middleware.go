package httpapi

import (
	"compress/gzip"
	"context"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"
	"github.com/klauspost/compress/gzhttp"
)

// maxSignInsPerMinute bounds the bcrypt work that one client IP can cause. It is high because a
// whole shift can sign in at once from behind one NAT; package auth throttles failures per account.
const maxSignInsPerMinute = 600

// minCompressedBytes exempts small responses, such as an action's, for which compression takes
// longer than sending the saved bytes.
const minCompressedBytes = 4 << 10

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

func newCompressor() (func(http.Handler) http.Handler, error) {
	wrap, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{"application/json"}),
		gzhttp.MinSize(minCompressedBytes),
		gzhttp.CompressionLevel(gzip.BestSpeed),
		gzhttp.EnableZstd(false),
	)
	return func(next http.Handler) http.Handler { return wrap(next) }, err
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
