package apitest

import (
	"fmt"

	"hasp/server/api"
)

// CreateAPIKey creates a key with a generated name that acts as actor, which may be nil.
func (s *Server) CreateAPIKey(actor *Client, scopes ...api.APIKeyScope) api.CreatedAPIKey {
	s.t.Helper()
	body := Object{"name": fmt.Sprintf("Key %d", s.sequence.Add(1)), "scopes": scopes}
	if actor != nil {
		body["userId"] = actor.User.ID
	}
	return Decode[api.CreatedAPIKey](s.Admin.Post("/api-keys", body))
}

// CreateKeyClient returns a client that sends a new key from CreateAPIKey.
func (s *Server) CreateKeyClient(actor *Client, scopes ...api.APIKeyScope) *Client {
	s.t.Helper()
	return s.NewTokenClient(s.CreateAPIKey(actor, scopes...).Key)
}

// RevokeAPIKey revokes key as Admin.
func (s *Server) RevokeAPIKey(key api.CreatedAPIKey) api.APIKey {
	s.t.Helper()
	return Decode[api.APIKey](s.Admin.Post("/api-keys/"+key.ID.String()+"/revoke", nil))
}
