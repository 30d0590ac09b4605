import type { Permit, PermitPoint } from '../services/api';
import type { CataloguePoint } from './cataloguePoint';
import { resolveTag } from './resolveTag';
import type { PointType, ScannedTag } from './tagRecord';

/** The cached data that a scan is resolved against. */
export interface ScanCache {
  /** Whether the catalogue has been downloaded completely. */
  isLoaded: boolean;
  findPoint(pointType: PointType, pointId: string): CataloguePoint | undefined;
  /** Returns undefined if the permit's points are not cached. */
  findPermitPoints(permitId: string): readonly PermitPoint[] | undefined;
  /** Lists the open permits that contain `pointId` and involve the current user. */
  listMatchingPermits(pointId: string): readonly Permit[];
}

/** The permit within which the user scans, and optionally the step that they intend to record. */
export interface ScanIntent {
  permitId: string;
  pointId?: string;
}

/** The tag identifies no point that is in use. */
export type TagFailure =
  | { outcome: 'uid_mismatch' | 'archived'; point: CataloguePoint }
  | {
      outcome:
        | 'blank'
        | 'foreign'
        | 'malformed'
        | 'unregistered'
        | 'catalogue_missing';
    };

export type ScanFailure =
  TagFailure | { outcome: 'not_in_permit'; point: CataloguePoint };

export interface PermitChoice {
  outcome: 'choose_permit';
  point: CataloguePoint;
  permits: readonly Permit[];
}

export type ScanDestination =
  | { outcome: 'open_action'; permitId: string; point: CataloguePoint }
  | { outcome: 'open_detail'; point: CataloguePoint }
  | PermitChoice;

export type ScanResult = ScanDestination | ScanFailure;

export function isScanFailure(result: ScanResult): result is ScanFailure {
  return !['open_action', 'open_detail', 'choose_permit'].includes(
    result.outcome,
  );
}

export function resolveScan(
  tag: ScannedTag,
  cache: ScanCache,
  intent?: ScanIntent,
): ScanResult {
  const resolution = resolveTag(tag, cache);
  if (!('point' in resolution)) {
    return resolution;
  }
  const { outcome, point } = resolution;
  if (outcome !== 'matched') {
    return { outcome, point };
  }
  if (!intent) {
    return findDestination(point, cache);
  }
  return resolvePointInPermit(
    findIntendedTestPoint(point, cache, intent) ?? point,
    cache,
    intent.permitId,
  );
}

/** Selects the destination for a point that was scanned or selected outside any permit. */
export function findDestination(
  point: CataloguePoint,
  cache: ScanCache,
): ScanDestination {
  const permits = cache.listMatchingPermits(point.id);
  const [firstPermit] = permits;
  if (!firstPermit) {
    return { outcome: 'open_detail', point };
  }
  return permits.length === 1
    ? { outcome: 'open_action', permitId: firstPermit.id, point }
    : { outcome: 'choose_permit', point, permits };
}

function resolvePointInPermit(
  point: CataloguePoint,
  cache: ScanCache,
  permitId: string,
): ScanResult {
  const permitPoints = cache.findPermitPoints(permitId);
  if (!permitPoints) {
    return { outcome: 'catalogue_missing' };
  }
  return permitPoints.some(({ pointId }) => pointId === point.id)
    ? { outcome: 'open_action', permitId, point }
    : { outcome: 'not_in_permit', point };
}

/** A test point that has no tag is identified by the tag of its energy point. */
function findIntendedTestPoint(
  scannedPoint: CataloguePoint,
  cache: ScanCache,
  intent: ScanIntent,
): CataloguePoint | undefined {
  const testPoint = intent.pointId
    ? cache.findPoint('test', intent.pointId)
    : undefined;
  const isIdentified =
    testPoint &&
    'energyPointId' in testPoint &&
    testPoint.energyPointId === scannedPoint.id &&
    !testPoint.tagUid;
  return isIdentified ? testPoint : undefined;
}
