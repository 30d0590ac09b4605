package catalogue

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/media"
	"hasp/server/internal/store"
)

// CreatePanorama adds a 360° view to a location.
func (s *Service) CreatePanorama(ctx context.Context, input api.PanoramaInput) (panorama api.Panorama, err error) {
	name := strings.TrimSpace(input.Name)
	err = s.runWrite(ctx, func(tx transaction) error {
		if _, err := tx.loadReferencedLocation(ctx, input.LocationID); err != nil {
			return err
		}
		if _, err := media.ResolveReference(ctx, tx.queries, "imageUrl", input.ImageURL, api.MediaKindPanorama); err != nil {
			return err
		}
		params := store.InsertPanoramaParams{LocationID: input.LocationID, Name: name, ImageURL: input.ImageURL}
		row, err := tx.queries.InsertPanorama(ctx, params)
		if err != nil {
			return err
		}
		panorama = ConvertPanorama(row)
		return tx.recordChange(ctx, api.AuditEntityTypePanorama, row.ID, row.Name, nil, panorama)
	})
	return panorama, err
}

// RenamePanorama changes the name of a 360° view.
func (s *Service) RenamePanorama(ctx context.Context, id uuid.UUID, update api.PanoramaUpdate) (panorama api.Panorama, err error) {
	name := strings.TrimSpace(update.Name)
	err = s.runWrite(ctx, func(tx transaction) error {
		old, err := tx.queries.GetPanorama(ctx, id)
		if err != nil {
			return apperror.MapNoRows(err, "360° view")
		}
		if err := checkVersion("360° view", old.Version, update.Version); err != nil {
			return err
		}
		row, err := tx.queries.RenamePanorama(ctx, store.RenamePanoramaParams{ID: id, Name: name})
		if err != nil {
			return err
		}
		panorama = ConvertPanorama(row)
		return tx.recordChange(ctx, api.AuditEntityTypePanorama, id, name, ConvertPanorama(old), panorama)
	})
	return panorama, err
}

// DeletePanorama deletes a 360° view and clears the hotspots in it.
func (s *Service) DeletePanorama(ctx context.Context, id uuid.UUID) error {
	return s.runWrite(ctx, func(tx transaction) error {
		row, err := tx.queries.GetPanorama(ctx, id)
		if err != nil {
			return apperror.MapNoRows(err, "360° view")
		}
		pointIDs, err := tx.queries.ListPanoramaPointIDs(ctx, id)
		if err != nil {
			return err
		}
		for _, pointID := range pointIDs {
			_, err := tx.changePoint(ctx, pointID, func(store.Point) error { return tx.queries.ClearPanoramaPosition(ctx, pointID) })
			if err != nil {
				return err
			}
		}
		if err := tx.queries.DeletePanorama(ctx, id); err != nil {
			return err
		}
		return tx.recordChange(ctx, api.AuditEntityTypePanorama, id, row.Name, ConvertPanorama(row), nil)
	})
}
