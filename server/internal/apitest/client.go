package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"

	"github.com/stretchr/testify/require"

	"hasp/server/api"
)

// Object is a JSON object in a request.
type Object = map[string]any

// Client sends requests as one user on one device. It is safe for concurrent use.
type Client struct {
	User api.User
	// GetAccessToken returns the bearer token of the next request.
	GetAccessToken func() string

	server   *Server
	deviceID string
}

// NewTokenClient returns a client that always sends accessToken.
func (s *Server) NewTokenClient(accessToken string) *Client {
	return &Client{server: s, GetAccessToken: func() string { return accessToken }}
}

// newUserClient signs user in, and again whenever the clock has changed, so its token never expires.
func (s *Server) newUserClient(user api.User) *Client {
	var mutex sync.Mutex
	session, signedInAt := s.SignIn(user), s.Clock.Now()
	getAccessToken := func() string {
		mutex.Lock()
		defer mutex.Unlock()
		if now := s.Clock.Now(); !now.Equal(signedInAt) {
			session, signedInAt = s.SignIn(user), now
		}
		return session.AccessToken
	}
	return &Client{User: user, GetAccessToken: getAccessToken, server: s, deviceID: "phone-" + user.ID.String()}
}

// WithDeviceID returns a client of the same user that sends deviceID as X-Device-Id.
func (c *Client) WithDeviceID(deviceID string) *Client {
	client := *c
	client.deviceID = deviceID
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends body encoded as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.server.t.Helper()
	if body == nil {
		return c.SendRequest(c.NewRequest(method, path, nil))
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.SendRequest(c.NewRequest(method, path, encoded))
}

// NewRequest returns a request with the client's headers, which a test can alter before SendRequest.
func (c *Client) NewRequest(method, path string, body []byte) *http.Request {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("X-Device-Id", c.deviceID)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if accessToken := c.GetAccessToken(); accessToken != "" {
		request.Header.Set("Authorization", "Bearer "+accessToken)
	}
	return request
}

// SendRequest fails the test if the response does not match openapi.yaml.
func (c *Client) SendRequest(request *http.Request) *Response {
	t := c.server.t
	t.Helper()
	httpResponse, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := &Response{
		Status:       httpResponse.StatusCode,
		Header:       httpResponse.Header,
		Body:         body,
		IsCompressed: httpResponse.Uncompressed,
		t:            t,
	}
	require.NoError(t, validateResponse(request, response), "%s %s returned %d %s", request.Method, request.URL.Path, response.Status, body)
	return response
}
