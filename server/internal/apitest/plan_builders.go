package apitest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hasp/server/api"
)

// InsertFloorPlan writes a floor plan, with no image file, directly to the database and returns its id.
func (s *Server) InsertFloorPlan(location api.Location) uuid.UUID {
	s.t.Helper()
	const query = `INSERT INTO floor_plans (location_id, name, image_url, width_px, height_px)
		VALUES ($1, 'Ground floor', '/media/00000000-0000-4000-8000-000000000001', 800, 600) RETURNING id`
	var id uuid.UUID
	require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), query, location.ID).Scan(&id))
	return id
}
