package catalogue

import (
	"context"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/store"
)

// SetPointHotspot places an energy point in a 360° view at its site, replacing its previous hotspot.
func (s *Service) SetPointHotspot(ctx context.Context, pointID uuid.UUID, hotspot api.Hotspot) (updated api.EnergyPoint, err error) {
	err = s.runWrite(ctx, func(tx transaction) error {
		updated, err = tx.changeEnergyPoint(ctx, pointID, func(point store.Point) error {
			return tx.setHotspot(ctx, point, hotspot)
		})
		return err
	})
	return updated, err
}

// ClearPointHotspot removes the energy point's hotspot, if it has one.
func (s *Service) ClearPointHotspot(ctx context.Context, pointID uuid.UUID) (updated api.EnergyPoint, err error) {
	err = s.runWrite(ctx, func(tx transaction) error {
		updated, err = tx.clearHotspot(ctx, pointID)
		return err
	})
	return updated, err
}

func (tx transaction) setHotspot(ctx context.Context, point store.Point, hotspot api.Hotspot) error {
	if err := checkPointIsNotArchived(point); err != nil {
		return err
	}
	panorama, err := tx.loadPanoramaAtSite(ctx, hotspot.PanoramaID, point.SiteID)
	if err != nil {
		return err
	}
	return tx.queries.SetPanoramaPosition(ctx, store.SetPanoramaPositionParams{
		ID:         point.ID,
		PanoramaID: &panorama.ID,
		Pano360URL: &panorama.ImageURL,
		PanoYaw:    &hotspot.PanoYaw,
		PanoPitch:  &hotspot.PanoPitch,
	})
}

func (tx transaction) clearHotspot(ctx context.Context, pointID uuid.UUID) (api.EnergyPoint, error) {
	row, err := tx.queries.GetEnergyPoint(ctx, pointID)
	if err != nil || row.PanoramaID == nil {
		return ConvertEnergyPoint(row), apperror.MapNoRows(err, "energy point")
	}
	return tx.changeEnergyPoint(ctx, pointID, func(store.Point) error {
		return tx.queries.ClearPanoramaPosition(ctx, pointID)
	})
}

// loadPanoramaAtSite resolves the panoramaId field of a request.
func (tx transaction) loadPanoramaAtSite(ctx context.Context, id, siteID uuid.UUID) (store.Panorama, error) {
	panorama, err := tx.queries.GetPanoramaAtSite(ctx, store.GetPanoramaAtSiteParams{ID: id, SiteID: siteID})
	return panorama, mapMissingReference(err, "panoramaId", "Choose a 360° view at the equipment's site.")
}
