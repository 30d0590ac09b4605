package httpapi_test

import (
	"bufio"
	"encoding/base64"
	"io"
	"net"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hasp/server/internal/apitest"
)

func TestEveryOperationRefusesMalformedID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, endpoint := range listEndpoints() {
		if !strings.Contains(endpoint.path, "{id}") {
			continue
		}
		for _, id := range []string{"7", "%00", "%FF", strings.Repeat("a", 10_000)} {
			response := server.Admin.SendJSON(endpoint.method, endpoint.buildPath(id), nil)
			assert.Equal(t, http.StatusUnprocessableEntity, response.Status, "%s with id %.10s", endpoint.OperationID, id)
		}
	}
}

func TestEveryOperationReportsUnknownID(t *testing.T) {
	t.Parallel()
	f := newInputFixture(t)
	builders := f.listRequestBuilders()

	for _, endpoint := range listEndpoints() {
		if !strings.Contains(endpoint.path, "{id}") {
			continue
		}
		var body any
		if buildRequest, hasBody := builders[endpoint.OperationID]; hasBody {
			body = buildRequest().body
		}
		response := f.Admin.SendJSON(endpoint.method, endpoint.buildPath(uuid.NewString()), body)
		assert.Equal(t, http.StatusNotFound, response.Status, "%s returned %s", endpoint.OperationID, response.Body)
	}
}

func TestEveryAuthenticatedOperationRefusesInvalidDeviceID(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Admin.WithDeviceID("\xff")

	for _, endpoint := range listEndpoints() {
		if endpoint.Security == nil || len(*endpoint.Security) > 0 {
			actual := client.SendJSON(endpoint.method, endpoint.buildPath(uuid.NewString()), nil).RequireFieldErrors()
			assert.Contains(t, actual, "X-Device-Id", endpoint.OperationID)
		}
	}
}

// sendQueryValue sends value in every query parameter of every operation, and returns the statuses.
func (f *inputFixture) sendQueryValue(value string) map[string]int {
	statuses := map[string]int{}
	for _, endpoint := range listEndpoints() {
		id := lo.Ternary(strings.HasPrefix(endpoint.path, "/permits"), f.permit.ID, f.pump.ID)
		for _, parameter := range endpoint.Parameters {
			if parameter.Value.In == openapi3.ParameterInQuery {
				path := endpoint.buildPath(id.String()) + "?" + parameter.Value.Name + "=" + url.QueryEscape(value)
				statuses[endpoint.OperationID+" "+parameter.Value.Name] = f.Admin.SendJSON(endpoint.method, path, nil).Status
			}
		}
	}
	return statuses
}

func TestEveryQueryParameterRefusesInvalidUTF8AndLongText(t *testing.T) {
	t.Parallel()
	f := newInputFixture(t)

	for _, value := range []string{"\xff", strings.Repeat("a", 10_000)} {
		for parameter, status := range f.sendQueryValue(value) {
			assert.Equal(t, http.StatusUnprocessableEntity, status, "%s = %.10q", parameter, value)
		}
	}
}

func TestBadQueryValueNeverCausesServerError(t *testing.T) {
	t.Parallel()
	f := newInputFixture(t)
	values := []string{"", "\x00", `%_\`, "-1", "2147483648", "9223372036854775807", "9223372036854775808", uuid.NewString()}
	for _, cursorContent := range []string{
		`{"Name":"\u0000","Code":"\u0000","epoch":"\u0000"}`, "{\"Name\":\"\xff\",\"Code\":\"\xff\"}", "\x00",
		"null", "-9223372036854775808", "9223372036854775808",
	} {
		values = append(values, base64.RawURLEncoding.EncodeToString([]byte(cursorContent)))
	}

	for _, value := range values {
		for parameter, status := range f.sendQueryValue(value) {
			assert.Less(t, status, http.StatusInternalServerError, "%s = %q", parameter, value)
		}
	}
}

// sendRawHeader returns the status line. It bypasses http.Client, which refuses to send NUL.
func sendRawHeader(t *testing.T, header string) string {
	t.Helper()
	conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(apitest.NewServer(t).URL, "http://"))
	require.NoError(t, err)
	defer conn.Close()
	_, err = io.WriteString(conn, "GET /account HTTP/1.1\r\nHost: hasp\r\n"+header+"\r\n\r\n")
	require.NoError(t, err)
	statusLine, err := bufio.NewReader(conn).ReadString('\n')
	require.NoError(t, err)
	return statusLine
}

func TestDeviceIDWithNULIsRefused(t *testing.T) {
	t.Parallel()

	require.Contains(t, sendRawHeader(t, "X-Device-Id: a\x00b"), "400 Bad Request")
}

func TestOversizedHeaderIsRefused(t *testing.T) {
	t.Parallel()

	require.Contains(t, sendRawHeader(t, "X-Device-Id: "+strings.Repeat("a", 40<<10)), "431 Request Header Fields Too Large")
}

func TestLongestCursorIsAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	// JSON encodes each of these characters as six.
	name := strings.Repeat("&", 120)
	server.CreateNamedUser(name, apitest.LockerProfile)
	server.CreateNamedUser(name, apitest.LockerProfile)
	cursor := apitest.Decode[struct{ NextCursor string }](server.Admin.Get("/users?search=%26&limit=1")).NextCursor

	server.Admin.Get("/users?cursor=" + cursor).RequireStatus(http.StatusOK)
}
