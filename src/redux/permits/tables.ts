import { current, isDraft } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Permit, PermitPoint, PermitSnapshot } from '../../services/api';
import type { RecordsById } from '../versionedRecords';

/**
 * A permit's cached rows. A newer permit does not make them current: only a
 * snapshot advances `snapshotVersion`.
 */
export interface PointSet {
  /** In step order once a snapshot has arrived. */
  rows: PermitPoint[];
  /** The permit version at which all rows were last read together. */
  snapshotVersion?: number;
  /** The permit version of the last change that point events do not describe. */
  minSnapshotVersion: number;
}

export type PermitTables = {
  permits: RecordsById<Permit>;
  pointSets: RecordsById<PointSet>;
};

/** Whether point events alone keep `pointSet` current. */
export function hasValidSnapshot(pointSet: PointSet | undefined): boolean {
  return (
    pointSet?.snapshotVersion !== undefined &&
    pointSet.snapshotVersion >= pointSet.minSnapshotVersion
  );
}

export function listSnapshotPermitIds({ pointSets }: PermitTables): string[] {
  return Object.keys(pointSets).filter(id => hasValidSnapshot(pointSets[id]));
}

function ensurePointSet(tables: PermitTables, permitId: string): PointSet {
  return (tables.pointSets[permitId] ??= { rows: [], minSnapshotVersion: 0 });
}

/**
 * Saving or releasing a draft replaces its rows, and a newly assigned user has
 * missed the earlier point events.
 */
function requiresSnapshot(stored: Permit | undefined, next: Permit): boolean {
  return (
    !stored?.isOpen ||
    !shallowEqual(stored.assignedUserIds, next.assignedUserIds)
  );
}

/**
 * A response and its live event carry the same record. Keeping the stored copy
 * saves a render and a cache write.
 */
function isUpdate<Value extends { version: number }>(
  stored: Value,
  next: Value,
): boolean {
  return stored.version === next.version
    ? JSON.stringify(stored) !== JSON.stringify(next)
    : stored.version < next.version;
}

export function upsertPermit(tables: PermitTables, permit: Permit): void {
  const stored = tables.permits[permit.id];
  if (stored && !isUpdate(stored, permit)) {
    return;
  }
  if (requiresSnapshot(stored, permit)) {
    ensurePointSet(tables, permit.id).minSnapshotVersion = permit.version;
  }
  tables.permits[permit.id] = permit;
}

/** Rows that precede their snapshot are kept, because it may be older than they are. */
export function upsertRows(tables: PermitTables, newRows: PermitPoint[]): void {
  for (const newRow of newRows) {
    const { rows } = ensurePointSet(tables, newRow.permitId);
    // Searching an Immer draft would create a proxy for every row.
    const plainRows = isDraft(rows) ? current(rows) : rows;
    const index = plainRows.findIndex(row => row.pointId === newRow.pointId);
    const storedRow = rows[index];
    if (!storedRow) {
      rows.push(newRow);
    } else if (isUpdate(storedRow, newRow)) {
      rows[index] = newRow;
    }
    if (storedRow?.stepIndex !== newRow.stepIndex) {
      rows.sort((a, b) => a.stepIndex - b.stepIndex);
    }
  }
}

export function upsertSnapshot(
  tables: PermitTables,
  { permit, points }: PermitSnapshot,
): void {
  upsertPermit(tables, permit);
  const pointSet = ensurePointSet(tables, permit.id);
  if (permit.version <= (pointSet.snapshotVersion ?? -1)) {
    return;
  }
  const newerRows = pointSet.rows.filter(row => row.version > permit.version);
  pointSet.rows = [...points];
  pointSet.snapshotVersion = permit.version;
  upsertRows(tables, newerRows);
}

export function removePermit(tables: PermitTables, permitId: string): void {
  delete tables.permits[permitId];
  delete tables.pointSets[permitId];
}
