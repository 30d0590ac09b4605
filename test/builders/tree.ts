import type { Outline } from '../../src/domain/treeOutline';
import type {
  LotoTree,
  TreeOverview,
  TreeStep,
  TreeVersionSummary,
} from '../../src/services/api';
import { buildEnergyPoint, buildTestPoint } from './catalogue';
import { buildId, ids } from './ids';

/** Parses "A >a B". Each word is a step id, after one ">" per level; upper case is a lock. */
export function parseOutline(text: string): Outline {
  return text
    .split(' ')
    .filter(Boolean)
    .map(word => {
      const id = word.replaceAll('>', '');
      const kind = id === id.toUpperCase() ? 'lock' : 'test';
      return { id, kind, pointId: id, depth: word.length - id.length };
    });
}

export function formatOutline(outline: Outline): string {
  return outline.map(step => '>'.repeat(step.depth) + step.pointId).join(' ');
}

/** Builds the points Q-1, TP-1, Q-2, TP-2 and so on, and steps with each test under its lock. */
export function buildLockTestPairs(pairCount: number) {
  const numbers = Array.from({ length: pairCount }, (_, index) => index + 1);
  return {
    energyPoints: numbers.map(number =>
      buildEnergyPoint({ id: `q-${number}`, code: `Q-${number}` }),
    ),
    testPoints: numbers.map(number =>
      buildTestPoint({
        id: `tp-${number}`,
        code: `TP-${number}`,
        energyPointId: `q-${number}`,
      }),
    ),
    steps: numbers.flatMap((number): TreeStep[] => [
      {
        id: `lock-${number}`,
        order: number,
        kind: 'lock',
        pointId: `q-${number}`,
      },
      {
        id: `test-${number}`,
        parentStepId: `lock-${number}`,
        order: 0,
        kind: 'test',
        pointId: `tp-${number}`,
      },
    ]),
  };
}

export function buildTree(overrides: Partial<LotoTree> = {}): LotoTree {
  return {
    id: buildId(overrides.version ?? 1),
    equipmentId: ids.equipment,
    version: 1,
    revision: 1,
    status: 'draft',
    steps: [],
    shutdownInstructions: '',
    restoreInstructions: '',
    validationErrors: [],
    ...overrides,
  };
}

/** `trees` are listed newest first. */
export function buildTreeOverview(...trees: LotoTree[]): TreeOverview {
  return {
    revision: trees[0]?.revision ?? 0,
    draft: trees.find(tree => tree.status === 'draft'),
    published: trees.find(tree => tree.status === 'published'),
    versions: trees
      .filter(tree => tree.status !== 'draft')
      .map(({ id, version, status, steps }): TreeVersionSummary => ({
        id,
        version,
        status,
        stepCount: steps.length,
        publishedAt: '2027-01-05T12:00:00Z',
        publishedByName: 'Priya Nair',
      })),
  };
}
