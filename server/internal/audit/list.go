package audit

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"hasp/server/api"
	"hasp/server/internal/pagination"
	"hasp/server/internal/store"
)

// ListEntries returns a page of the audit log, newest first.
func ListEntries(ctx context.Context, queries *store.Queries, params api.ListAuditEntriesParams) (api.AuditEntryList, error) {
	beforeID, err := pagination.DecodeCursor[int64](params.Cursor)
	if err != nil {
		return api.AuditEntryList{}, err
	}
	limit := pagination.GetLimit(params.Limit)
	rows, err := queries.ListAuditEntries(ctx, store.ListAuditEntriesParams{
		BeforeID:    cmp.Or(beforeID, math.MaxInt64),
		EntityTypes: lo.Map(lo.FromPtr(params.EntityTypes), func(entityType api.AuditEntityType, _ int) string { return string(entityType) }),
		EntityID:    params.EntityID,
		UserID:      params.UserID,
		Search:      strings.TrimSpace(lo.FromPtr(params.Search)),
		RowLimit:    limit + 1,
	})
	if err != nil {
		return api.AuditEntryList{}, fmt.Errorf("list audit entries: %w", err)
	}
	rows, nextCursor, err := pagination.TrimPage(rows, limit, func(row store.ListAuditEntriesRow) int64 { return row.ID })
	if err != nil {
		return api.AuditEntryList{}, err
	}
	labels, err := loadLabelHistory(ctx, queries, rows)
	if err != nil {
		return api.AuditEntryList{}, err
	}

	items := make([]api.AuditEntry, len(rows))
	for index, row := range rows {
		if items[index], err = buildEntry(row, labels); err != nil {
			return api.AuditEntryList{}, fmt.Errorf("decode audit entry %d: %w", row.ID, err)
		}
	}
	return api.AuditEntryList{Items: items, NextCursor: nextCursor}, nil
}

func buildEntry(row store.ListAuditEntriesRow, labels labelHistory) (api.AuditEntry, error) {
	getLabel := func(entityID string) string { return labels.getLabel(entityID, row.ID) }
	oldRecord, err := decodeRecord(row.OldValue, getLabel)
	if err != nil {
		return api.AuditEntry{}, err
	}
	newRecord, err := decodeRecord(row.NewValue, getLabel)
	if err != nil {
		return api.AuditEntry{}, err
	}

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
	}, nil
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
