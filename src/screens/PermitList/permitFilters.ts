import { matchesQuery } from '../../domain/search';
import type { Permit } from '../../services/api';

export const PERMIT_FILTERS = [
  'open',
  'draft',
  'isolating',
  'ready',
  'in_progress',
  'restoring',
  'closed',
  'cancelled',
] as const;

export type PermitFilter = (typeof PERMIT_FILTERS)[number];

/** Permits in these states are not cached, so the server pages and searches them. */
export function isServerFilter(
  filter: PermitFilter,
): filter is 'closed' | 'cancelled' {
  return filter === 'closed' || filter === 'cancelled';
}

export function filterPermits<P extends Permit>(
  permits: P[],
  filter: PermitFilter,
): P[] {
  return permits.filter(permit =>
    filter === 'open' ? permit.isOpen : permit.state === filter,
  );
}

export function searchPermits<P extends Permit>(
  permits: P[],
  query: string,
): P[] {
  return permits.filter(permit =>
    matchesQuery(query, [
      permit.number,
      permit.title,
      permit.equipmentCode,
      permit.equipmentName,
    ]),
  );
}
