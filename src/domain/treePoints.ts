import type { CataloguePoint } from './cataloguePoint';
import { MAX_CODE_LENGTH } from './fieldSchemas';
import { nestStep } from './treeMoves';
import type { Outline } from './treeOutline';

/** Appends a step per point. A test goes under the lock of its energy point, if there is one. */
export function addPointSteps(
  outline: Outline,
  points: readonly CataloguePoint[],
  createId: () => string,
): Outline {
  let result = outline;
  for (const point of points.filter(point => 'equipmentId' in point)) {
    result = [
      ...result,
      { id: createId(), kind: 'lock', pointId: point.id, depth: 0 },
    ];
  }
  for (const point of points.filter(point => 'energyPointId' in point)) {
    const id = createId();
    const lock = result.find(step => step.pointId === point.energyPointId);
    result = [...result, { id, kind: 'test', pointId: point.id, depth: 0 }];
    if (lock) {
      result = nestStep(result, id, lock.id);
    }
  }
  return result;
}

export function listUnusedPoints<Point extends { id: string }>(
  outline: Outline,
  points: readonly Point[],
): Point[] {
  const usedPointIds = new Set(outline.map(step => step.pointId));
  return points.filter(point => !usedPointIds.has(point.id));
}

/** Returns "Q-101-CHK", or "Q-101-CHK2" and so on if `usedCodes` has that code. */
export function createCheckCode(
  energyPointCode: string,
  usedCodes: readonly string[],
): string {
  const upperCaseCodes = new Set(usedCodes.map(code => code.toUpperCase()));
  for (let attempt = 1; ; attempt++) {
    const suffix = attempt === 1 ? '-CHK' : `-CHK${attempt}`;
    const code =
      energyPointCode.slice(0, MAX_CODE_LENGTH - suffix.length) + suffix;
    if (!upperCaseCodes.has(code.toUpperCase())) {
      return code;
    }
  }
}
