package store

import (
	"time"

	pgxdecimal "github.com/jackc/pgx-shopspring-decimal"
	"github.com/jackc/pgx/v5/pgtype"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
)

func registerCodecs(typeMap *pgtype.Map) {
	pgxuuid.Register(typeMap)
	pgxdecimal.Register(typeMap)
	typeMap.RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	typeMap.RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
}

// uuidCodec copies a value's bytes into a uuid.UUID. pgx otherwise prefers that type's sql.Scanner
// to the plan that pgxuuid registers, and converts every value to text and back.
type uuidCodec struct {
	pgxuuid.UUIDCodec
}

func (c uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	plan, wrappedTarget, isUUID := pgxuuid.TryWrapUUIDScanPlan(target)
	if !isUUID {
		return c.UUIDCodec.PlanScan(typeMap, oid, format, target)
	}
	plan.SetNext(c.UUIDCodec.PlanScan(typeMap, oid, format, wrappedTarget))
	return plan
}
