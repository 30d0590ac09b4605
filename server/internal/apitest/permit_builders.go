package apitest

import (
	"time"

	"github.com/google/uuid"

	"hasp/server/api"
)

// BuildPermitInput returns the body that creates a permit for eight hours from StartTime.
func BuildPermitInput(equipment api.Equipment, assignees ...*Client) Object {
	assigneeIDs := []uuid.UUID{}
	for _, assignee := range assignees {
		assigneeIDs = append(assigneeIDs, assignee.User.ID)
	}
	return Object{
		"title":           "Replace the seal",
		"equipmentId":     equipment.ID,
		"plannedStart":    StartTime,
		"plannedEnd":      StartTime.Add(8 * time.Hour),
		"assignedUserIds": assigneeIDs,
	}
}

// BuildPermitPath returns the path of permit followed by suffix, such as "/start".
func BuildPermitPath(permit api.Permit, suffix string) string {
	return "/permits/" + permit.ID.String() + suffix
}

// CreateDraftPermit creates a draft on equipment that has a published tree.
func (c *Client) CreateDraftPermit(equipment api.Equipment, assignees ...*Client) api.Permit {
	c.server.t.Helper()
	return Decode[api.Permit](c.Post("/permits", BuildPermitInput(equipment, assignees...)))
}

// CreateReleasedPermit creates a permit in the isolating state.
func (c *Client) CreateReleasedPermit(equipment api.Equipment, assignees ...*Client) api.Permit {
	c.server.t.Helper()
	return Decode[api.Permit](c.Post(BuildPermitPath(c.CreateDraftPermit(equipment, assignees...), "/release"), nil))
}

// ApplyLock sends a lock action. In every action, overrides add or replace fields of the request.
func (c *Client) ApplyLock(permit api.Permit, energyPointID uuid.UUID, overrides ...Object) *Response {
	c.server.t.Helper()
	return c.SendAction(permit, Object{"type": "lock", "pointId": energyPointID}, overrides...)
}

// RecordTest sends a test action.
func (c *Client) RecordTest(permit api.Permit, testPointID uuid.UUID, measuredValue float64, overrides ...Object) *Response {
	c.server.t.Helper()
	return c.SendAction(permit, Object{"type": "test", "pointId": testPointID, "measuredValue": measuredValue}, overrides...)
}

// RemoveLock sends a remove action.
func (c *Client) RemoveLock(permit api.Permit, energyPointID uuid.UUID, overrides ...Object) *Response {
	c.server.t.Helper()
	return c.SendAction(permit, Object{"type": "remove", "pointId": energyPointID}, overrides...)
}

// SendAction sends action with the server's time as its deviceTime.
func (c *Client) SendAction(permit api.Permit, action Object, overrides ...Object) *Response {
	c.server.t.Helper()
	body := applyOverrides(Object{"deviceTime": c.server.Clock.Now()}, append([]Object{action}, overrides...))
	return c.Post(BuildPermitPath(permit, "/actions"), body)
}
