package audit

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"strconv"

	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/pagination"
	"hasp/server/internal/store"
	"hasp/server/internal/textinput"
)

// ListEntries returns a page of the audit log, newest first.
func ListEntries(ctx context.Context, db *store.DB, params api.ListAuditEntriesParams) (api.AuditEntryList, error) {
	beforeID, err := pagination.DecodeDescendingCursor(params.Cursor)
	if err != nil {
		return api.AuditEntryList{}, err
	}
	limit := pagination.GetLimit(params.Limit)
	rows, err := loadRows(ctx, db, store.ListAuditEntriesParams{
		BeforeID:      beforeID,
		EntityTypes:   lo.Map(lo.FromPtr(params.EntityTypes), func(entityType api.AuditEntityType, _ int) string { return string(entityType) }),
		EntityID:      params.EntityID,
		UserID:        params.UserID,
		SearchText:    textinput.TrimToEmpty(params.Search),
		SearchPattern: store.BuildSearchPattern(params.Search),
		RowLimit:      limit + 1,
	})
	if err != nil {
		return api.AuditEntryList{}, fmt.Errorf("list audit entries: %w", err)
	}
	rows, nextCursor, err := pagination.TrimPage(rows, limit, func(row store.ListAuditEntriesRow) int64 { return row.ID })
	if err != nil {
		return api.AuditEntryList{}, err
	}
	items, err := buildEntries(ctx, db.Queries, rows)
	return api.AuditEntryList{Items: items, NextCursor: nextCursor}, err
}

func loadRows(ctx context.Context, db *store.DB, query store.ListAuditEntriesParams) ([]store.ListAuditEntriesRow, error) {
	isFilteredByTypeOnly := len(query.EntityTypes) > 0 && query.EntityID == nil && query.UserID == nil && query.SearchText == ""
	if isFilteredByTypeOnly {
		rows, err := db.ListAuditEntriesByType(ctx, store.ListAuditEntriesByTypeParams{
			EntityTypes: query.EntityTypes, BeforeID: query.BeforeID, RowLimit: query.RowLimit,
		})
		return lo.Map(rows, func(row store.ListAuditEntriesByTypeRow, _ int) store.ListAuditEntriesRow {
			return store.ListAuditEntriesRow(row)
		}), err
	}

	// With the authors' ids in place of a condition on their names, PostgreSQL can use its indexes.
	if query.SearchText != "" {
		userIDs, err := db.SearchUserIDs(ctx, query.SearchPattern)
		if err != nil {
			return nil, fmt.Errorf("search authors: %w", err)
		}
		query.MatchingUserIds = userIDs
	}
	return store.RunSearch(ctx, db, (*store.Queries).ListAuditEntries, query)
}

func buildEntries(ctx context.Context, queries *store.Queries, rows []store.ListAuditEntriesRow) ([]api.AuditEntry, error) {
	oldRecords, newRecords := make([]record, len(rows)), make([]record, len(rows))
	for index, row := range rows {
		if err := errors.Join(oldRecords[index].decodeValue(row.OldValue), newRecords[index].decodeValue(row.NewValue)); err != nil {
			return nil, fmt.Errorf("decode audit entry %d: %w", row.ID, err)
		}
	}
	labels, err := loadLabelHistory(ctx, queries, slices.Concat(oldRecords, newRecords))
	if err != nil {
		return nil, err
	}
	return lo.Map(rows, func(row store.ListAuditEntriesRow, index int) api.AuditEntry {
		return buildEntry(row, oldRecords[index], newRecords[index], labels)
	}), nil
}

func buildEntry(row store.ListAuditEntriesRow, oldRecord, newRecord record, labels labelHistory) api.AuditEntry {
	getLabel := func(entityID string) string { return labels.getLabel(entityID, row.ID) }
	oldRecord.getLabel, newRecord.getLabel = getLabel, getLabel

	entityType := api.AuditEntityType(row.EntityType)
	return api.AuditEntry{
		ID:          strconv.FormatInt(row.ID, 10),
		At:          row.At,
		UserName:    row.UserName,
		Action:      getAction(row),
		EntityType:  entityType,
		EntityID:    row.EntityID,
		Label:       row.Label,
		ParentLabel: cmp.Or(getParentLabel(entityType, newRecord), getParentLabel(entityType, oldRecord)),
		Changes:     listChanges(entityType, oldRecord, newRecord),
	}
}

func getAction(row store.ListAuditEntriesRow) api.AuditAction {
	switch {
	case row.OldValue == nil:
		return api.AuditActionCreated
	case row.NewValue == nil:
		return api.AuditActionDeleted
	default:
		return api.AuditActionUpdated
	}
}

// getParentLabel distinguishes points, whose codes are unique only within their equipment.
func getParentLabel(entityType api.AuditEntityType, value record) *string {
	var labels []string
	switch entityType {
	case api.AuditEntityTypeEnergyPoint:
		labels = readLabel("equipmentId")(value)
	case api.AuditEntityTypeTestPoint:
		labels = readLabel("energyPointId")(value)
	}
	return lo.EmptyableToPtr(lo.FirstOrEmpty(labels))
}
