import type { PointType, ScannedTag } from './tagRecord';

interface TaggablePoint {
  tagUid?: string;
  archived?: boolean;
}

interface PointLookup<Point> {
  isLoaded: boolean;
  findPoint(pointType: PointType, pointId: string): Point | undefined;
}

export type TagResolution<Point> =
  | { outcome: 'matched' | 'uid_mismatch' | 'archived'; point: Point }
  | {
      outcome:
        | 'blank'
        | 'foreign'
        | 'malformed'
        | 'unregistered'
        | 'catalogue_missing';
    };

/** A tag identifies a point only if both its record and its UID match: a record can be copied. */
export function resolveTag<Point extends TaggablePoint>(
  { uid, content }: ScannedTag,
  catalogue: PointLookup<Point>,
): TagResolution<Point> {
  if (content.kind !== 'point') {
    return { outcome: content.kind };
  }
  const point = catalogue.findPoint(content.pointType, content.pointId);
  if (point === undefined) {
    return {
      outcome: catalogue.isLoaded ? 'unregistered' : 'catalogue_missing',
    };
  }
  if (point.tagUid !== uid) {
    return { outcome: 'uid_mismatch', point };
  }
  return { outcome: point.archived ? 'archived' : 'matched', point };
}
