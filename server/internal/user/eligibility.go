package user

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/isolation"
	"hasp/server/internal/store"
)

// ListEligibility returns what each active user may lock and test today at a site. It gives no
// reasons, because they would disclose health records to issuers.
func (s *Service) ListEligibility(ctx context.Context, siteID uuid.UUID) ([]api.UserEligibility, error) {
	sites, err := loadSites(ctx, s.db.Queries)
	if err != nil {
		return nil, err
	}
	siteIndex := slices.IndexFunc(sites, func(candidate site) bool { return candidate.id == siteID })
	if siteIndex == -1 {
		return nil, apperror.NewNotFound("site")
	}
	today := isolation.GetLocalDate(s.now(), sites[siteIndex].zone)
	// An expired record changes only the reason for a refusal.
	rows, err := s.db.LoadUnexpiredQualificationRows(ctx, today)
	if err != nil {
		return nil, fmt.Errorf("load unexpired qualifications: %w", err)
	}
	trainingsByUserID := groupTrainings(rows.Trainings, rows.Types)
	certificatesByUserID := groupHealthCertificates(rows.HealthCertificates)

	eligibility := make([]api.UserEligibility, len(rows.ActiveUsers))
	for index, user := range rows.ActiveUsers {
		qualifications := isolation.Qualifications{
			HasLockPermission:  slices.Contains(user.Permissions, api.PermissionLock),
			HasTestPermission:  slices.Contains(user.Permissions, api.PermissionTest),
			Trainings:          trainingsByUserID[user.ID],
			HealthCertificates: certificatesByUserID[user.ID],
		}
		eligibility[index] = api.UserEligibility{
			UserID:              user.ID,
			LockableEnergyTypes: listAllowedEnergyTypes(isolation.CheckLockEligibility, qualifications, today),
			TestableEnergyTypes: listAllowedEnergyTypes(isolation.CheckTestEligibility, qualifications, today),
		}
	}
	return eligibility, nil
}

// groupTrainings returns the trainings by user id. One whose type is not in qualificationTypes covers no energy type.
func groupTrainings(rows []store.ListUnexpiredTrainingsRow, qualificationTypes []store.QualificationType) map[uuid.UUID][]isolation.Training {
	energyTypesByTypeID := lo.SliceToMap(qualificationTypes, func(row store.QualificationType) (uuid.UUID, []isolation.EnergyType) {
		return row.ID, convertEnergyTypes(row.EnergyTypes)
	})
	return lo.GroupByMap(rows, func(row store.ListUnexpiredTrainingsRow) (uuid.UUID, isolation.Training) {
		return row.UserID, isolation.Training{EnergyTypes: energyTypesByTypeID[row.QualificationTypeID], IssuedAt: row.IssuedAt, ExpiresAt: row.ExpiresAt}
	})
}

func listAllowedEnergyTypes(check isolation.EligibilityRule, qualifications isolation.Qualifications, today time.Time) []api.EnergyType {
	allowed := make([]api.EnergyType, 0, len(isolation.EnergyTypes))
	for _, energyType := range isolation.EnergyTypes {
		if check(qualifications, energyType, today) == nil {
			allowed = append(allowed, api.EnergyType(energyType))
		}
	}
	return allowed
}

func buildEligibility(qualifications isolation.Qualifications, sites []site, now time.Time) []api.Eligibility {
	eligibility := []api.Eligibility{}
	for _, site := range sites {
		today := isolation.GetLocalDate(now, site.zone)
		for _, energyType := range isolation.EnergyTypes {
			eligibility = append(eligibility, api.Eligibility{
				SiteID:            site.id,
				EnergyType:        api.EnergyType(energyType),
				Lock:              convertEligibility(isolation.GetLockEligibility(qualifications, energyType, now, site.zone)),
				Test:              convertEligibility(isolation.GetTestEligibility(qualifications, energyType, now, site.zone)),
				Training:          convertQualificationCheck(isolation.GetTrainingCheck(qualifications.Trainings, energyType, today)),
				HealthCertificate: convertQualificationCheck(isolation.GetHealthCheck(qualifications.HealthCertificates, today)),
			})
		}
	}
	return eligibility
}

func convertEligibility(eligibility isolation.Eligibility) api.EligibilityResult {
	return api.EligibilityResult{
		IsEligible: eligibility.IsEligible,
		EndsAt:     lo.EmptyableToPtr(eligibility.EndsAt.UTC()),
		Code:       api.ErrorCode(eligibility.Refusal.Code),
		Reason:     eligibility.Refusal.Reason,
	}
}

func convertQualificationCheck(check isolation.QualificationCheck) api.QualificationCheck {
	return api.QualificationCheck{
		Status:  api.QualificationStatus(check.Status),
		ValidTo: lo.EmptyableToPtr(types.Date{Time: check.ValidTo}),
	}
}
