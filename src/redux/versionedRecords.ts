export type RecordsById<Value> = Record<string, Value>;

/** Stores `record` unless the stored one has a higher version. */
export function upsertByVersion<Value extends { id: string; version?: number }>(
  records: RecordsById<Value>,
  record: Value,
): void {
  if ((records[record.id]?.version ?? 0) <= (record.version ?? 0)) {
    records[record.id] = record;
  }
}
