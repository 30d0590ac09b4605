package apitest

import (
	"fmt"
	"maps"
	"slices"

	"github.com/stretchr/testify/require"

	"hasp/server/api"
	"hasp/server/internal/isolation"
)

// Names of the default profiles.
const (
	AdministratorProfile = "Administrator"
	PlannerProfile       = "Safety planner"
	IssuerProfile        = "Permit issuer"
	LockerProfile        = "Authorised locker"
	ObserverProfile      = "Observer"
)

// SignIn starts a new session for user.
func (s *Server) SignIn(user api.User) api.Session {
	s.t.Helper()
	return Decode[api.Session](s.Anonymous.Post("/auth/login", Object{"email": user.Email, "password": Password}))
}

// GetProfile returns the profile named name.
func (s *Server) GetProfile(name string) api.Profile {
	s.t.Helper()
	profiles := Decode[api.ProfileList](s.Admin.Get("/profiles")).Items
	index := slices.IndexFunc(profiles, func(profile api.Profile) bool { return profile.Name == name })
	require.NotEqual(s.t, -1, index, "no profile is named %q", name)
	return profiles[index]
}

// CreateProfile creates a profile with a generated name.
func (s *Server) CreateProfile(permissions ...api.Permission) api.Profile {
	s.t.Helper()
	return Decode[api.Profile](s.Admin.Post("/profiles", Object{
		"name":        fmt.Sprintf("Profile %d", s.sequence.Add(1)),
		"permissions": append([]api.Permission{}, permissions...),
	}))
}

// CreateUser returns a signed-in user with a generated name and the profile named profileName.
func (s *Server) CreateUser(profileName string) *Client {
	s.t.Helper()
	return s.CreateNamedUser(fmt.Sprintf("User %d", s.sequence.Add(1)), profileName)
}

// CreateNamedUser returns a signed-in user with the profile named profileName.
func (s *Server) CreateNamedUser(name, profileName string) *Client {
	s.t.Helper()
	return s.newUserClient(Decode[api.User](s.Admin.Post("/users", Object{
		"name":      name,
		"email":     fmt.Sprintf("user%d@example.com", s.sequence.Add(1)),
		"profileId": s.GetProfile(profileName).ID,
		"password":  Password,
	})))
}

// CreateQualifiedWorker returns a locker who may lock and test every energy type for a year from StartTime.
func (s *Server) CreateQualifiedWorker() *Client {
	s.t.Helper()
	var energyTypes []api.EnergyType
	for _, energyType := range isolation.EnergyTypes {
		energyTypes = append(energyTypes, api.EnergyType(energyType))
	}
	worker := s.CreateUser(LockerProfile)
	s.AddTraining(worker, "2028-01-08", energyTypes...)
	s.AddHealthCertificate(worker, true, "2026-01-01", "2028-01-08")
	return worker
}

// UpdateUser sends, as Admin, the original details of client's user with the fields of changes replaced.
func (s *Server) UpdateUser(client *Client, changes Object) *Response {
	s.t.Helper()
	user := client.User
	body := Object{"name": user.Name, "email": user.Email, "profileId": user.ProfileID, "active": user.Active}
	maps.Copy(body, changes)
	return s.Admin.Put("/users/"+user.ID.String(), body)
}

// CreateQualificationType creates a qualification type that is valid for 365 days.
func (s *Server) CreateQualificationType(energyTypes ...api.EnergyType) api.QualificationType {
	s.t.Helper()
	return Decode[api.QualificationType](s.Admin.Post("/qualification-types", Object{
		"name":         fmt.Sprintf("Qualification %d", s.sequence.Add(1)),
		"energyTypes":  energyTypes,
		"validityDays": 365,
	}))
}

// AddTraining gives worker a training of a new qualification type, issued on 2020-01-01.
func (s *Server) AddTraining(worker *Client, expiresAt string, energyTypes ...api.EnergyType) api.Training {
	s.t.Helper()
	return Decode[api.Training](s.Admin.Post("/users/"+worker.User.ID.String()+"/trainings", Object{
		"qualificationTypeId": s.CreateQualificationType(energyTypes...).ID,
		"issuedAt":            "2020-01-01",
		"expiresAt":           expiresAt,
	}))
}

// AddHealthCertificate gives worker a health certificate.
func (s *Server) AddHealthCertificate(worker *Client, isFit bool, validFrom, validTo string) api.HealthCertificate {
	s.t.Helper()
	return Decode[api.HealthCertificate](s.Admin.Post("/users/"+worker.User.ID.String()+"/health-certificates", Object{
		"fitForLockout": isFit,
		"validFrom":     validFrom,
		"validTo":       validTo,
	}))
}

// InviteUser creates a locker named Ana Silva, with the address ana@example.com and no password.
func (s *Server) InviteUser() api.User {
	s.t.Helper()
	return Decode[api.User](s.Admin.Post("/users", Object{
		"name": "Ana Silva", "email": "ana@example.com", "profileId": s.GetProfile(LockerProfile).ID,
	}))
}

// CreateAccessCode issues, as Admin, a code for user without mail.
func (s *Server) CreateAccessCode(user api.User) string {
	s.t.Helper()
	return Decode[api.AccessCode](s.Admin.Post("/users/"+user.ID.String()+"/access-code", nil)).Code
}

// SetPassword uses code to set the password of the user with the address email to NewPassword.
func (s *Server) SetPassword(email, code string) *Response {
	s.t.Helper()
	return s.Anonymous.Post("/auth/set-password", Object{"email": email, "code": code, "password": NewPassword})
}
