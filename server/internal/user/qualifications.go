package user

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/isolation"
	"hasp/server/internal/store"
)

// qualifiedUser is a user with every training and health certificate, current or not.
type qualifiedUser struct {
	account            store.UserAccount
	trainings          []api.Training
	healthCertificates []api.HealthCertificate
}

// LoadQualifications returns what the isolation rules need to decide whether a user may lock and test.
func LoadQualifications(ctx context.Context, queries *store.Queries, userID uuid.UUID) (isolation.Qualifications, error) {
	user, err := loadQualifiedUser(ctx, queries, userID)
	return user.getQualifications(), err
}

func loadQualifiedUser(ctx context.Context, queries *store.Queries, userID uuid.UUID) (qualifiedUser, error) {
	account, rows, err := queries.LoadUserRows(ctx, userID)
	if err != nil {
		return qualifiedUser{}, apperror.MapNoRows(err, "person")
	}
	return buildQualifiedUsers([]store.UserAccount{account}, rows)[0], nil
}

func loadActiveUsers(ctx context.Context, queries *store.Queries) ([]qualifiedUser, error) {
	accounts, err := queries.ListActiveUserAccounts(ctx)
	if err != nil {
		return nil, fmt.Errorf("list active users: %w", err)
	}
	rows, err := queries.LoadQualificationRows(ctx, listUserIDs(accounts))
	if err != nil {
		return nil, fmt.Errorf("load qualifications of %d users: %w", len(accounts), err)
	}
	return buildQualifiedUsers(accounts, rows), nil
}

func listUserIDs(accounts []store.UserAccount) []uuid.UUID {
	return lo.Map(accounts, func(account store.UserAccount, _ int) uuid.UUID { return account.ID })
}

func buildQualifiedUsers(accounts []store.UserAccount, rows store.QualificationRows) []qualifiedUser {
	users := make([]qualifiedUser, len(accounts))
	usersByID := make(map[uuid.UUID]*qualifiedUser, len(accounts))
	for index, account := range accounts {
		users[index] = qualifiedUser{account: account, trainings: []api.Training{}, healthCertificates: []api.HealthCertificate{}}
		usersByID[account.ID] = &users[index]
	}

	typesByID := lo.KeyBy(rows.Types, func(row store.QualificationType) uuid.UUID { return row.ID })
	for _, row := range rows.Trainings {
		// The type is absent if it was deleted, after its trainings, between the two statements.
		if qualificationType, ok := typesByID[row.QualificationTypeID]; ok {
			user := usersByID[row.UserID]
			user.trainings = append(user.trainings, convertTraining(row, qualificationType))
		}
	}
	for _, row := range rows.HealthCertificates {
		user := usersByID[row.UserID]
		user.healthCertificates = append(user.healthCertificates, convertHealthCertificate(row))
	}
	return users
}

func (u qualifiedUser) getQualifications() isolation.Qualifications {
	qualifications := isolation.Qualifications{
		HasLockPermission: u.account.Active && slices.Contains(u.account.Permissions, api.PermissionLock),
		HasTestPermission: u.account.Active && slices.Contains(u.account.Permissions, api.PermissionTest),
	}
	for _, training := range u.trainings {
		qualifications.Trainings = append(qualifications.Trainings, isolation.Training{
			EnergyTypes: convertEnergyTypes(training.EnergyTypes), IssuedAt: training.IssuedAt.Time, ExpiresAt: training.ExpiresAt.Time,
		})
	}
	for _, certificate := range u.healthCertificates {
		qualifications.HealthCertificates = append(qualifications.HealthCertificates, isolation.HealthCertificate{
			FitForLockout: certificate.FitForLockout, ValidFrom: certificate.ValidFrom.Time, ValidTo: certificate.ValidTo.Time,
		})
	}
	return qualifications
}

func convertEnergyTypes(energyTypes []api.EnergyType) []isolation.EnergyType {
	return lo.Map(energyTypes, func(energyType api.EnergyType, _ int) isolation.EnergyType { return isolation.EnergyType(energyType) })
}

// groupHealthCertificates returns the certificates by user id.
func groupHealthCertificates(rows []store.HealthCertificate) map[uuid.UUID][]isolation.HealthCertificate {
	return lo.GroupByMap(rows, func(row store.HealthCertificate) (uuid.UUID, isolation.HealthCertificate) {
		return row.UserID, isolation.HealthCertificate{FitForLockout: row.FitForLockout, ValidFrom: row.ValidFrom, ValidTo: row.ValidTo}
	})
}
