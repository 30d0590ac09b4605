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
	"hasp/server/internal/isolation"
	"hasp/server/internal/pagination"
	"hasp/server/internal/store"
)

// expiryWarningDays is how many days before its end a qualification counts as expiring.
const expiryWarningDays = 30

// dateFilterBatchSize is how many users a date filter examines per query.
const dateFilterBatchSize = 250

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
		RowLimit:       limit + 1,
	}
	// The two date filters depend on the isolation rules, so they apply after the query.
	if filter == api.UserFilterExpired || filter == api.UserFilterExpiring {
		search.RowLimit = dateFilterBatchSize
	}
	today, err := loadLatestDate(ctx, s.db.Queries, s.now())
	if err != nil {
		return api.UserList{}, err
	}

	summaries := []api.UserSummary{}
	for len(summaries) <= int(limit) {
		batch, err := loadSummaries(ctx, s.db.Queries, search, today)
		if err != nil {
			return api.UserList{}, err
		}
		summaries = append(summaries, lo.Filter(batch, func(summary api.UserSummary, _ int) bool { return matchesDateFilter(summary, filter) })...)
		if len(batch) < int(search.RowLimit) {
			break
		}
		lastUser := batch[len(batch)-1].User
		search.AfterName, search.AfterID = lastUser.Name, lastUser.ID
	}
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

func loadSummaries(ctx context.Context, queries *store.Queries, search store.SearchUserAccountsParams, today time.Time) ([]api.UserSummary, error) {
	accounts, err := queries.SearchUserAccounts(ctx, search)
	if err != nil {
		return nil, fmt.Errorf("search users: %w", err)
	}
	endDatesByUserID, err := loadDueEndDates(ctx, queries, listUserIDs(accounts), today)
	if err != nil {
		return nil, err
	}
	return lo.Map(accounts, func(account store.UserAccount, _ int) api.UserSummary {
		return buildSummary(account, endDatesByUserID[account.ID], today)
	}), nil
}

// loadDueEndDates returns, by user id, the end dates of the governing health certificate and of the
// latest training of each qualification type. It omits those more than expiryWarningDays after today.
func loadDueEndDates(ctx context.Context, queries *store.Queries, userIDs []uuid.UUID, today time.Time) (map[uuid.UUID][]time.Time, error) {
	lastWarningDate := today.AddDate(0, 0, expiryWarningDays)
	trainings, err := queries.ListTrainingEndDates(ctx, store.ListTrainingEndDatesParams{UserIds: userIDs, Today: today, LastDate: lastWarningDate})
	if err != nil {
		return nil, fmt.Errorf("list training end dates of %d users: %w", len(userIDs), err)
	}
	certificateRows, err := queries.ListHealthCertificates(ctx, userIDs)
	if err != nil {
		return nil, fmt.Errorf("list health certificates of %d users: %w", len(userIDs), err)
	}

	endDatesByUserID := map[uuid.UUID][]time.Time{}
	for _, training := range trainings {
		endDatesByUserID[training.UserID] = append(endDatesByUserID[training.UserID], training.EndDate)
	}
	for userID, certificates := range groupHealthCertificates(certificateRows) {
		health := isolation.GetHealthCheck(certificates, today)
		if health.Status != isolation.QualificationMissing && !health.ValidTo.After(lastWarningDate) {
			endDatesByUserID[userID] = append(endDatesByUserID[userID], health.ValidTo)
		}
	}
	return endDatesByUserID, nil
}

// buildSummary reports the latest of endDates before today, and the earliest from today on.
func buildSummary(account store.UserAccount, endDates []time.Time, today time.Time) api.UserSummary {
	summary := api.UserSummary{User: ConvertUser(account)}
	slices.SortFunc(endDates, time.Time.Compare)
	for _, endDate := range endDates {
		if endDate.Before(today) {
			summary.ExpiredOn = &types.Date{Time: endDate}
		} else if summary.ExpiresOn == nil {
			summary.ExpiresOn = &types.Date{Time: endDate}
		}
	}
	return summary
}
