package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hasp/server/internal/apitest"
)

func TestHealthSucceedsWithDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Anonymous.Get("/health").RequireStatus(http.StatusOK)
}

func TestHealthFailsWithoutDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.DB.Close()

	server.Anonymous.Get("/health").RequireError(http.StatusServiceUnavailable, "unavailable")
}

// A 401 here would sign every worker out during a database outage.
func TestDatabaseFailureDuringAuthenticationIsInternalError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.DB.Close()

	actual := server.Admin.Get("/account").RequireError(http.StatusInternalServerError, "internal_error")

	require.Equal(t, "Something went wrong on the server. Try again.", actual.Reason)
}

func TestUnknownRouteReturnsCodedError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Anonymous.Get("/unknown").RequireError(http.StatusNotFound, "not_found")
}

func TestLargeResponseIsCompressed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for index := range 30 {
		server.CreateSite(fmt.Sprintf("Site %d", index))
	}

	require.True(t, server.Admin.Get("/locations").IsCompressed)
}

func TestSmallResponseIsNotCompressed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	require.False(t, server.Admin.Get("/profiles").IsCompressed)
}
