package devicesync

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hasp/server/api"
	"hasp/server/internal/catalogue"
	"hasp/server/internal/store"
)

// addCatalogue adds the next page of changed records and deletions to changes, and advances
// position.Revision past them.
func addCatalogue(ctx context.Context, queries *store.Queries, changes *api.Changes, position *cursor) error {
	rows, err := queries.ListCatalogueChanges(ctx, store.ListCatalogueChangesParams{AfterRevision: position.Revision, RowLimit: pageSize + 1})
	if err != nil {
		return err
	}
	changes.HasMore = len(rows) > pageSize
	changes.Deletions = []api.Deletion{}
	idsByType := map[api.EntityType][]uuid.UUID{}
	for _, row := range rows[:min(len(rows), pageSize)] {
		entityType := api.EntityType(row.EntityType)
		if row.IsDeleted {
			changes.Deletions = append(changes.Deletions, api.Deletion{EntityType: entityType, ID: row.EntityID})
		} else {
			idsByType[entityType] = append(idsByType[entityType], row.EntityID)
		}
		position.Revision = row.Revision
	}
	return addRecords(ctx, queries, changes, idsByType)
}

func addRecords(ctx context.Context, queries *store.Queries, changes *api.Changes, idsByType map[api.EntityType][]uuid.UUID) (err error) {
	changes.Locations, err = loadRecords(ctx, idsByType[api.EntityTypeLocation], queries.ListLocationsByID, catalogue.ConvertLocation)
	if err != nil {
		return err
	}
	changes.Equipment, err = loadRecords(ctx, idsByType[api.EntityTypeEquipment], queries.ListEquipmentByID, catalogue.ConvertEquipment)
	if err != nil {
		return err
	}
	changes.EnergyPoints, err = loadRecords(ctx, idsByType[api.EntityTypeEnergyPoint], queries.ListEnergyPointsByID, catalogue.ConvertEnergyPoint)
	if err != nil {
		return err
	}
	changes.TestPoints, err = loadRecords(ctx, idsByType[api.EntityTypeTestPoint], queries.ListTestPointsByID, catalogue.ConvertTestPoint)
	if err != nil {
		return err
	}
	changes.FloorPlans, err = loadRecords(ctx, idsByType[api.EntityTypeFloorPlan], queries.ListFloorPlansByID, catalogue.ConvertFloorPlan)
	if err != nil {
		return err
	}
	changes.Panoramas, err = loadRecords(ctx, idsByType[api.EntityTypePanorama], queries.ListPanoramasByID, catalogue.ConvertPanorama)
	if err != nil {
		return err
	}
	changes.People, err = loadRecords(ctx, idsByType[api.EntityTypePerson], queries.ListPeopleByID, convertPerson)
	return err
}

// loadRecords runs no query for empty ids, which is the usual case.
func loadRecords[Row, Model any](
	ctx context.Context,
	ids []uuid.UUID,
	listRows func(context.Context, []uuid.UUID) ([]Row, error),
	convert func(Row) Model,
) ([]Model, error) {
	if len(ids) == 0 {
		return []Model{}, nil
	}
	rows, err := listRows(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("load %T for %d ids: %w", rows, len(ids), err)
	}
	return catalogue.ConvertRows(rows, convert), nil
}

func convertPerson(row store.ListPeopleByIDRow) api.Person {
	return api.Person{ID: row.ID, Name: row.Name, Phone: row.Phone, Active: row.Active}
}
