package catalogue

import (
	"hasp/server/api"
	"hasp/server/internal/store"
)

// ConvertRows applies convert to each row. The result is never nil, so it encodes as a JSON array.
func ConvertRows[Row, Model any](rows []Row, convert func(Row) Model) []Model {
	models := make([]Model, len(rows))
	for index, row := range rows {
		models[index] = convert(row)
	}
	return models
}

// ConvertLocation returns the API model of row.
func ConvertLocation(row store.Location) api.Location {
	return api.Location{
		ID:       row.ID,
		ParentID: row.ParentID,
		SiteID:   row.SiteID,
		Name:     row.Name,
		Kind:     row.Kind,
		Path:     row.Path,
		TimeZone: row.TimeZone,
		Version:  int(row.Version),
	}
}

// ConvertEquipment returns the API model of row.
func ConvertEquipment(row store.Equipment) api.Equipment {
	return api.Equipment{
		ID:            row.ID,
		LocationID:    row.LocationID,
		SiteID:        row.SiteID,
		Code:          row.Code,
		Name:          row.Name,
		Description:   row.Description,
		Archived:      row.Archived,
		TreeVersion:   convertOptionalInt(row.TreeVersion),
		TreeStepCount: convertOptionalInt(row.TreeStepCount),
		HasTreeDraft:  row.HasTreeDraft,
		CreatedBy:     row.CreatedBy,
		Version:       int(row.Version),
	}
}

// ConvertEnergyPoint returns the API model of row.
func ConvertEnergyPoint(row store.EnergyPoint) api.EnergyPoint {
	return api.EnergyPoint{
		ID:              row.ID,
		EquipmentID:     row.EquipmentID,
		Code:            row.Code,
		Name:            row.Name,
		EnergyType:      api.EnergyType(row.EnergyType),
		EnergyMagnitude: row.EnergyMagnitude,
		Device:          row.Device,
		Method:          row.Method,
		NormalState:     row.NormalState,
		IsolatedState:   row.IsolatedState,
		PhotoURL:        row.PhotoURL,
		PlanID:          row.PlanID,
		PlanX:           row.PlanX,
		PlanY:           row.PlanY,
		PanoramaID:      row.PanoramaID,
		Pano360URL:      row.Pano360URL,
		PanoYaw:         row.PanoYaw,
		PanoPitch:       row.PanoPitch,
		TagUID:          row.TagUID,
		TagInstalledAt:  row.TagInstalledAt,
		Archived:        row.Archived,
		CreatedBy:       row.CreatedBy,
		Version:         int(row.Version),
	}
}

// ConvertTestPoint returns the API model of row.
func ConvertTestPoint(row store.TestPoint) api.TestPoint {
	return api.TestPoint{
		ID:             row.ID,
		EnergyPointID:  row.EnergyPointID,
		Code:           row.Code,
		Kind:           api.TestKind(row.Kind),
		Method:         row.Method,
		ExpectedValue:  row.ExpectedValue.InexactFloat64(),
		Unit:           row.Unit,
		Tolerance:      row.Tolerance.InexactFloat64(),
		Instrument:     row.Instrument,
		TagUID:         row.TagUID,
		TagInstalledAt: row.TagInstalledAt,
		Archived:       row.Archived,
		CreatedBy:      row.CreatedBy,
		Version:        int(row.Version),
	}
}

// ConvertFloorPlan returns the API model of row.
func ConvertFloorPlan(row store.FloorPlan) api.FloorPlan {
	return api.FloorPlan{
		ID:               row.ID,
		LocationID:       row.LocationID,
		Name:             row.Name,
		ImageURL:         row.ImageURL,
		WidthPx:          int(row.WidthPx),
		HeightPx:         int(row.HeightPx),
		IsReviewRequired: row.IsReviewRequired,
		Version:          int(row.Version),
	}
}

// ConvertPanorama returns the API model of row.
func ConvertPanorama(row store.Panorama) api.Panorama {
	return api.Panorama{
		ID:         row.ID,
		LocationID: row.LocationID,
		Name:       row.Name,
		ImageURL:   row.ImageURL,
		Version:    int(row.Version),
	}
}

func convertOptionalInt(value *int32) *int {
	if value == nil {
		return nil
	}
	return new(int(*value))
}
