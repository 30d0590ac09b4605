package catalogue

import (
	"context"
	"reflect"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/store"
)

// GetPoint returns an energy point or a test point.
func (s *Service) GetPoint(ctx context.Context, id uuid.UUID) (api.PointRecord, error) {
	point, err := loadPoint(ctx, s.db.Queries, id)
	if err != nil {
		return api.PointRecord{}, err
	}
	return loadPointRecord(ctx, s.db.Queries, point)
}

// ListEquipmentPoints returns the equipment's own points, archived included, ordered by code.
func (s *Service) ListEquipmentPoints(ctx context.Context, equipmentID uuid.UUID) (points api.EquipmentPoints, err error) {
	err = s.db.RunSnapshot(ctx, func(queries *store.Queries) error {
		if _, err := loadEquipment(ctx, queries, equipmentID); err != nil {
			return err
		}
		energyPoints, err := queries.ListEnergyPointsByEquipment(ctx, equipmentID)
		if err != nil {
			return err
		}
		testPoints, err := queries.ListTestPointsByEquipment(ctx, equipmentID)
		points.EnergyPoints = ConvertRows(energyPoints, ConvertEnergyPoint)
		points.TestPoints = ConvertRows(testPoints, ConvertTestPoint)
		return err
	})
	return points, err
}

// pointChange checks and updates point within tx.
type pointChange func(tx transaction, point store.Point) error

// writePoint runs changePoint in a transaction of its own.
func (s *Service) writePoint(ctx context.Context, id uuid.UUID, change pointChange) (record api.PointRecord, err error) {
	err = s.runWrite(ctx, func(tx transaction) error {
		record, err = tx.changePoint(ctx, id, func(point store.Point) error { return change(tx, point) })
		return err
	})
	return record, err
}

// writeEnergyPoint is writePoint for routes on which a test point does not exist.
func (s *Service) writeEnergyPoint(ctx context.Context, id uuid.UUID, change pointChange) (api.EnergyPoint, error) {
	record, err := s.writePoint(ctx, id, func(tx transaction, point store.Point) error {
		if !point.IsEnergyPoint {
			return apperror.NewNotFound("energy point")
		}
		return change(tx, point)
	})
	return lo.FromPtr(record.EnergyPoint), err
}

// changePoint calls change on a point of either type, and returns the resulting record.
// It writes an audit row if the record differs afterwards.
func (tx transaction) changePoint(ctx context.Context, id uuid.UUID, change func(store.Point) error) (api.PointRecord, error) {
	point, err := loadPoint(ctx, tx.queries, id)
	if err != nil {
		return api.PointRecord{}, err
	}
	old, err := loadPointRecord(ctx, tx.queries, point)
	if err != nil {
		return api.PointRecord{}, err
	}
	if err := change(point); err != nil {
		return api.PointRecord{}, err
	}
	updated, err := loadPointRecord(ctx, tx.queries, point)
	if err != nil || reflect.DeepEqual(old, updated) {
		return updated, err
	}
	return updated, tx.recordChange(ctx, getEntityType(point), id, point.Code, unwrapRecord(old), unwrapRecord(updated))
}

func loadPoint(ctx context.Context, queries *store.Queries, id uuid.UUID) (store.Point, error) {
	point, err := queries.GetPoint(ctx, id)
	return point, apperror.MapNoRows(err, "point")
}

func loadPointRecord(ctx context.Context, queries *store.Queries, point store.Point) (api.PointRecord, error) {
	if point.IsEnergyPoint {
		row, err := queries.GetEnergyPoint(ctx, point.ID)
		return api.PointRecord{EnergyPoint: new(ConvertEnergyPoint(row))}, apperror.MapNoRows(err, "point")
	}
	row, err := queries.GetTestPoint(ctx, point.ID)
	return api.PointRecord{TestPoint: new(ConvertTestPoint(row))}, apperror.MapNoRows(err, "point")
}

func getEntityType(point store.Point) api.AuditEntityType {
	if point.IsEnergyPoint {
		return api.AuditEntityTypeEnergyPoint
	}
	return api.AuditEntityTypeTestPoint
}

func unwrapRecord(record api.PointRecord) any {
	if record.EnergyPoint != nil {
		return record.EnergyPoint
	}
	return record.TestPoint
}
