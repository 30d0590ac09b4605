package user

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/apperror"
	"hasp/server/internal/isolation"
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
	users, err := loadActiveUsers(ctx, s.db.Queries)
	if err != nil {
		return nil, err
	}

	today := isolation.GetLocalDate(s.now(), sites[siteIndex].zone)
	eligibility := make([]api.UserEligibility, len(users))
	for index, user := range users {
		qualifications := user.getQualifications()
		eligibility[index] = api.UserEligibility{
			UserID:              user.account.ID,
			LockableEnergyTypes: listAllowedEnergyTypes(isolation.CheckLockEligibility, qualifications, today),
			TestableEnergyTypes: listAllowedEnergyTypes(isolation.CheckTestEligibility, qualifications, today),
		}
	}
	return eligibility, nil
}

func listAllowedEnergyTypes(check isolation.EligibilityRule, qualifications isolation.Qualifications, today time.Time) []api.EnergyType {
	allowed := []api.EnergyType{}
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
