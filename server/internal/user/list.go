package user

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/isolation"
	"hasp/server/internal/pagination"
	"hasp/server/internal/store"
)

// expiryWarningDays is how many days before its end a qualification counts as expiring.
const expiryWarningDays = 30

type userCursor struct {
	Name string
	ID   uuid.UUID
}

// ListUsers returns one page of users, ordered by name. params.Search matches names and e-mail addresses.
func (s *Service) ListUsers(ctx context.Context, params api.ListUsersParams) (api.UserList, error) {
	after, err := pagination.DecodeCursor[userCursor](params.Cursor)
	if err != nil {
		return api.UserList{}, err
	}
	limit := pagination.GetLimit(params.Limit)
	filter := lo.FromPtr(params.Filter)
	search := store.SearchUserAccountsParams{
		AfterName:      after.Name,
		AfterID:        after.ID,
		SearchPattern:  store.BuildSearchPattern(params.Search),
		IsDisabledOnly: filter == api.UserFilterDisabled,
	}
	// The two date filters depend on the isolation rules, so they apply after the query.
	if filter != api.UserFilterExpired && filter != api.UserFilterExpiring {
		search.RowLimit = new(limit + 1)
	}

	summaries, err := s.loadSummaries(ctx, search)
	if err != nil {
		return api.UserList{}, err
	}
	summaries = slices.DeleteFunc(summaries, func(summary api.UserSummary) bool { return !matchesDateFilter(summary, filter) })
	items, nextCursor, err := pagination.TrimPage(summaries, limit, func(summary api.UserSummary) userCursor {
		return userCursor{Name: summary.User.Name, ID: summary.User.ID}
	})
	return api.UserList{Items: items, NextCursor: nextCursor}, err
}

// matchesDateFilter excludes disabled users from both date filters, since they need no renewal.
func matchesDateFilter(summary api.UserSummary, filter api.UserFilter) bool {
	switch filter {
	case api.UserFilterExpired:
		return summary.User.Active && summary.ExpiredOn != nil
	case api.UserFilterExpiring:
		return summary.User.Active && summary.ExpiresOn != nil
	default:
		return true
	}
}

func (s *Service) loadSummaries(ctx context.Context, search store.SearchUserAccountsParams) ([]api.UserSummary, error) {
	accounts, err := s.db.SearchUserAccounts(ctx, search)
	if err != nil {
		return nil, fmt.Errorf("search users: %w", err)
	}
	users, err := loadQualifiedUsers(ctx, s.db.Queries, accounts)
	if err != nil {
		return nil, err
	}
	today, err := loadLatestDate(ctx, s.db.Queries, s.now())
	if err != nil {
		return nil, err
	}
	summaries := make([]api.UserSummary, len(users))
	for index, user := range users {
		summaries[index] = user.buildSummary(today)
	}
	return summaries, nil
}

func (u qualifiedUser) buildSummary(today time.Time) api.UserSummary {
	summary := api.UserSummary{User: ConvertUser(u.account)}
	lastWarningDate := today.AddDate(0, 0, expiryWarningDays)
	for _, endDate := range u.listEndDates(today) {
		if endDate.Before(today) {
			summary.ExpiredOn = &types.Date{Time: endDate}
		} else if summary.ExpiresOn == nil && !endDate.After(lastWarningDate) {
			summary.ExpiresOn = &types.Date{Time: endDate}
		}
	}
	return summary
}

// listEndDates returns, in ascending order, the end dates of the governing health certificate and
// of the latest training of each qualification type.
func (u qualifiedUser) listEndDates(today time.Time) []time.Time {
	endDatesByType := map[uuid.UUID]time.Time{}
	for _, training := range u.trainings {
		if !training.IssuedAt.After(today) && training.ExpiresAt.After(endDatesByType[training.QualificationTypeID]) {
			endDatesByType[training.QualificationTypeID] = training.ExpiresAt.Time
		}
	}
	endDates := slices.Collect(maps.Values(endDatesByType))
	if health := isolation.GetHealthCheck(u.getQualifications().HealthCertificates, today); !health.ValidTo.IsZero() {
		endDates = append(endDates, health.ValidTo)
	}
	slices.SortFunc(endDates, time.Time.Compare)
	return endDates
}
