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
	return loadQualifiedUsers(ctx, queries, accounts)
}

// loadQualifiedUsers returns one qualifiedUser per account, in the same order.
func loadQualifiedUsers(ctx context.Context, queries *store.Queries, accounts []store.UserAccount) ([]qualifiedUser, error) {
	userIDs := lo.Map(accounts, func(account store.UserAccount, _ int) uuid.UUID { return account.ID })
	rows, err := queries.LoadQualificationRows(ctx, userIDs)
	if err != nil {
		return nil, fmt.Errorf("load qualifications of %d users: %w", len(userIDs), err)
	}
	return buildQualifiedUsers(accounts, rows), nil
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
		converted := isolation.Training{IssuedAt: training.IssuedAt.Time, ExpiresAt: training.ExpiresAt.Time}
		for _, energyType := range training.EnergyTypes {
			converted.EnergyTypes = append(converted.EnergyTypes, isolation.EnergyType(energyType))
		}
		qualifications.Trainings = append(qualifications.Trainings, converted)
	}
	for _, certificate := range u.healthCertificates {
		qualifications.HealthCertificates = append(qualifications.HealthCertificates, isolation.HealthCertificate{
			FitForLockout: certificate.FitForLockout, ValidFrom: certificate.ValidFrom.Time, ValidTo: certificate.ValidTo.Time,
		})
	}
	return qualifications
}
