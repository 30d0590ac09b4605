package catalogue

import (
	"context"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/store"
)

// SetPointHotspot places an energy point in a 360° view at its site, replacing its previous hotspot.
func (s *Service) SetPointHotspot(ctx context.Context, pointID uuid.UUID, hotspot api.Hotspot) (api.EnergyPoint, error) {
	return s.writeEnergyPoint(ctx, pointID, func(tx transaction, point store.Point) error {
		if err := checkPointIsNotArchived(point); err != nil {
			return err
		}
		panorama, err := tx.loadPanoramaAtSite(ctx, hotspot.PanoramaID, point.SiteID)
		if err != nil {
			return err
		}
		return tx.queries.SetPanoramaPosition(ctx, store.SetPanoramaPositionParams{
			ID:         pointID,
			PanoramaID: &panorama.ID,
			Pano360URL: &panorama.ImageURL,
			PanoYaw:    &hotspot.PanoYaw,
			PanoPitch:  &hotspot.PanoPitch,
		})
	})
}

// ClearPointHotspot removes the energy point's hotspot, if it has one.
func (s *Service) ClearPointHotspot(ctx context.Context, pointID uuid.UUID) (api.EnergyPoint, error) {
	return s.writeEnergyPoint(ctx, pointID, func(tx transaction, _ store.Point) error {
		return tx.queries.ClearPanoramaPosition(ctx, pointID)
	})
}

// loadPanoramaAtSite resolves the panoramaId field of a request.
func (tx transaction) loadPanoramaAtSite(ctx context.Context, id, siteID uuid.UUID) (store.Panorama, error) {
	panorama, err := tx.queries.GetPanoramaAtSite(ctx, store.GetPanoramaAtSiteParams{ID: id, SiteID: siteID})
	return panorama, apperror.MapNoRowsToField(err, "panoramaId", "Choose a 360° view at the equipment's site.")
}
