package apitest

import (
	"github.com/google/uuid"

	"hasp/server/api"
)

// CreateFloorPlan adds the plan "Ground floor", with an image of 80 × 60 pixels, to location.
func (s *Server) CreateFloorPlan(location api.Location) api.FloorPlan {
	s.t.Helper()
	image := s.UploadImage(api.MediaKindPlan, 80, 60)
	body := Object{"locationId": location.ID, "name": "Ground floor", "imageUrl": image.URL}
	return Decode[api.FloorPlan](s.Admin.Post("/floor-plans", body))
}

// CreatePanorama adds the 360° view "Pump house" to location.
func (s *Server) CreatePanorama(location api.Location) api.Panorama {
	s.t.Helper()
	image := s.UploadImage(api.MediaKindPanorama, 8, 4)
	body := Object{"locationId": location.ID, "name": "Pump house", "imageUrl": image.URL}
	return Decode[api.Panorama](s.Admin.Post("/panoramas", body))
}

// SetPlanPosition requests the position (x, y) on a floor plan for an energy point.
func (c *Client) SetPlanPosition(pointID, planID uuid.UUID, x, y float64) *Response {
	return c.Put("/energy-points/"+pointID.String()+"/plan-position", Object{"planId": planID, "planX": x, "planY": y})
}

// ClearPlanPosition requests the removal of an energy point from its floor plan.
func (c *Client) ClearPlanPosition(pointID uuid.UUID) *Response {
	return c.Delete("/energy-points/" + pointID.String() + "/plan-position")
}
