package catalogue

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/store"
)

const pathSeparator = " › "

// ListLocations returns every location, ordered by path.
func (s *Service) ListLocations(ctx context.Context) (api.LocationList, error) {
	rows, err := s.db.ListLocations(ctx)
	return api.LocationList{Items: ConvertRows(rows, ConvertLocation)}, err
}

// CreateLocation adds a location under input.ParentID, or a site if that is nil.
func (s *Service) CreateLocation(ctx context.Context, input api.LocationInput) (location api.Location, err error) {
	err = s.runWrite(ctx, func(tx transaction) error {
		params, err := tx.resolveLocation(ctx, uuid.New(), input)
		if err != nil {
			return err
		}
		row, err := tx.queries.InsertLocation(ctx, params)
		if err != nil {
			return err
		}
		location = ConvertLocation(row)
		return tx.recordChange(ctx, api.AuditEntityTypeLocation, row.ID, row.Name, nil, location)
	})
	return location, err
}

// UpdateLocation renames or moves a location, together with everything under it.
func (s *Service) UpdateLocation(ctx context.Context, id uuid.UUID, update api.LocationUpdate) (location api.Location, err error) {
	input := api.LocationInput{ParentID: update.ParentID, Name: update.Name, Kind: update.Kind, TimeZone: update.TimeZone}
	err = s.runWrite(ctx, func(tx transaction) error {
		old, err := tx.queries.GetLocation(ctx, id)
		if err != nil {
			return apperror.MapNoRows(err, "location")
		}
		if err := checkVersion("location", old.Version, update.Version); err != nil {
			return err
		}
		params, err := tx.resolveLocation(ctx, id, input)
		if err != nil {
			return err
		}
		if err := tx.checkLocationMove(ctx, old, params.ParentID, params.SiteID); err != nil {
			return err
		}
		row, err := tx.queries.UpdateLocation(ctx, store.UpdateLocationParams(params))
		if err != nil {
			return err
		}
		descendants := store.UpdateDescendantLocationsParams{RootID: id, PathSeparator: pathSeparator}
		if err := tx.queries.UpdateDescendantLocations(ctx, descendants); err != nil {
			return err
		}
		if row.SiteID != old.SiteID {
			if err := tx.clearPositionsAtOtherSites(ctx); err != nil {
				return err
			}
		}
		location = ConvertLocation(row)
		return tx.recordChange(ctx, api.AuditEntityTypeLocation, id, row.Name, ConvertLocation(old), location)
	})
	return location, err
}

// DeleteLocation deletes a location that holds nothing.
func (s *Service) DeleteLocation(ctx context.Context, id uuid.UUID) error {
	return s.runWrite(ctx, func(tx transaction) error {
		row, err := tx.queries.GetLocation(ctx, id)
		if err != nil {
			return apperror.MapNoRows(err, "location")
		}
		counts, err := tx.queries.CountLocationContents(ctx, id)
		if err != nil {
			return err
		}
		if contents := describeContents(counts); len(contents) > 0 {
			reason := fmt.Sprintf("%s cannot be deleted while it holds %s.", row.Name, formatList(contents))
			return apperror.NewConflict(api.ErrorCodeRecordInUse, reason)
		}
		if err := tx.queries.DeleteLocation(ctx, id); err != nil {
			return err
		}
		return tx.recordChange(ctx, api.AuditEntityTypeLocation, id, row.Name, ConvertLocation(row), nil)
	})
}

// resolveLocation validates input, and derives the site and path from the parent.
// input.TimeZone is ignored below a site.
func (tx transaction) resolveLocation(ctx context.Context, id uuid.UUID, input api.LocationInput) (store.InsertLocationParams, error) {
	var validator fieldValidator
	params := store.InsertLocationParams{
		ID:       id,
		ParentID: input.ParentID,
		Name:     strings.TrimSpace(input.Name),
		Kind:     strings.ToLower(strings.TrimSpace(input.Kind)),
	}
	if input.ParentID == nil {
		params.SiteID = id
		params.Path = params.Name
		params.TimeZone = new(validator.requireTimeZone(input.TimeZone))
		return params, validator.getError()
	}
	parent, err := tx.queries.GetLocation(ctx, *input.ParentID)
	if err != nil {
		return params, apperror.MapNoRowsToField(err, "parentId", "The parent location no longer exists.")
	}
	params.SiteID = parent.SiteID
	params.Path = parent.Path + pathSeparator + params.Name
	return params, validator.getError()
}

func describeContents(counts store.CountLocationContentsRow) []string {
	groups := []struct {
		count int64
		noun  string
	}{
		{counts.LocationCount, "location"},
		{counts.EquipmentCount, "equipment item"},
		{counts.ArchivedEquipmentCount, "archived equipment item"},
		{counts.FloorPlanCount, "floor plan"},
		{counts.PanoramaCount, "360° view"},
	}
	var contents []string
	for _, group := range groups {
		if group.count == 1 {
			contents = append(contents, "one "+group.noun)
		} else if group.count > 1 {
			contents = append(contents, fmt.Sprintf("%d %ss", group.count, group.noun))
		}
	}
	return contents
}

// loadReferencedLocation resolves the locationId field of a request.
func (tx transaction) loadReferencedLocation(ctx context.Context, id uuid.UUID) (store.Location, error) {
	location, err := tx.queries.GetLocation(ctx, id)
	return location, apperror.MapNoRowsToField(err, "locationId", "This location no longer exists.")
}
