package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// QualificationRows are the trainings and health certificates of some users, and every
// qualification type. A join would repeat the few types, with their arrays, for every training.
type QualificationRows struct {
	Trainings          []Training
	Types              []QualificationType
	HealthCertificates []HealthCertificate
}

// LoadQualificationRows reads the records of userIDs in one round trip.
func (q *Queries) LoadQualificationRows(ctx context.Context, userIDs []uuid.UUID) (QualificationRows, error) {
	var rows QualificationRows
	var batch pgx.Batch
	queueRows(&batch, &rows.Trainings, listTrainings, userIDs)
	queueRows(&batch, &rows.Types, listQualificationTypes)
	queueRows(&batch, &rows.HealthCertificates, listHealthCertificates, userIDs)
	err := q.sendBatch(ctx, &batch)
	return rows, err
}

// LoadUserRows reads one user's account and records in one round trip. Every lock and test calls
// it, so its queries have no array parameter, with which PostgreSQL would plan them each time.
func (q *Queries) LoadUserRows(ctx context.Context, userID uuid.UUID) (UserAccount, QualificationRows, error) {
	var account UserAccount
	var rows QualificationRows
	var batch pgx.Batch
	queueRow(&batch, &account, getUserAccount, userID)
	queueRows(&batch, &rows.Trainings, listUserTrainings, userID)
	queueRows(&batch, &rows.Types, listQualificationTypes)
	queueRows(&batch, &rows.HealthCertificates, listUserHealthCertificates, userID)
	err := q.sendBatch(ctx, &batch)
	return account, rows, err
}

// UnexpiredQualificationRows are the active users, every qualification type, and the trainings and
// health certificates that have not expired.
type UnexpiredQualificationRows struct {
	ActiveUsers        []ListActiveUserPermissionsRow
	Trainings          []ListUnexpiredTrainingsRow
	Types              []QualificationType
	HealthCertificates []HealthCertificate
}

// LoadUnexpiredQualificationRows reads the records that end today or later, in one round trip.
func (q *Queries) LoadUnexpiredQualificationRows(ctx context.Context, today time.Time) (UnexpiredQualificationRows, error) {
	var rows UnexpiredQualificationRows
	var batch pgx.Batch
	queueRows(&batch, &rows.ActiveUsers, listActiveUserPermissions)
	queueRows(&batch, &rows.Trainings, listUnexpiredTrainings, today)
	queueRows(&batch, &rows.Types, listQualificationTypes)
	queueRows(&batch, &rows.HealthCertificates, listUnexpiredHealthCertificates, today)
	err := q.sendBatch(ctx, &batch)
	return rows, err
}
