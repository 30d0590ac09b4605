import { formatOutline, parseOutline } from '../../test/builders/tree';
import {
  clampPosition,
  findMovePosition,
  moveStep,
  nestStep,
  removeStep,
} from './treeMoves';
import { findParent, numberSteps, toOutline, toTreeSteps } from './treeOutline';

function applyMove(outline, stepId, direction) {
  const position = findMovePosition(outline, stepId, direction);
  return position && moveStep(outline, stepId, position);
}

describe('findMovePosition', () => {
  it.each([
    ['B', 'up', 'A >a B >b', 'B >b A >a'],
    ['A', 'down', 'A >a B >b >c C', 'B >b >c A >a C'],
    ['b', 'up', 'A >a >b', 'A >b >a'],
    ['B', 'indent', 'A >a B >b', 'A >a >B >>b'],
    ['a', 'indent', 'A a', 'A >a'],
    ['a', 'outdent', 'A >a >b B', 'A >b a B'],
    ['B', 'outdent', 'A >B >>b >a', 'A >a B >b'],
  ])('moves %s %s in "%s"', (stepId, direction, text, expected) => {
    expect(
      formatOutline(applyMove(parseOutline(text), stepId, direction)),
    ).toBe(expected);
  });

  it.each([
    ['A', 'up', 'A B'],
    ['b', 'up', 'A >a B >b'],
    ['a', 'down', 'A >a B >b'],
    ['A', 'outdent', 'A'],
    ['a', 'indent', 'A >a'],
    ['b', 'indent', 'A >a >b'],
  ])('cannot move %s %s in "%s"', (stepId, direction, text) => {
    expect(
      findMovePosition(parseOutline(text), stepId, direction),
    ).toBeUndefined();
  });
});

describe('clampPosition', () => {
  it.each([
    ['keeps the first step at the top level', 0, 2, 0],
    ['does not separate a test from its lock', 1, 0, 1],
    ['does not nest under a test', 2, 3, 1],
    ['allows the top level after a subtree', 2, 0, 0],
    ['nests at most one level under a lock', 3, 3, 1],
    ['has no negative depth', 3, -2, 0],
  ])('%s', (_name, index, depth, expectedDepth) => {
    const actual = clampPosition(parseOutline('A >a B C'), 'C', {
      index,
      depth,
    });
    expect(actual).toEqual({ index, depth: expectedDepth });
  });
});

it('removes a step with its descendants', () => {
  expect(formatOutline(removeStep(parseOutline('A >B >>b >a C'), 'B'))).toBe(
    'A >a C',
  );
});

it('nests a step as the last child', () => {
  expect(formatOutline(nestStep(parseOutline('b A >a B'), 'b', 'A'))).toBe(
    'A >a >b B',
  );
});

it('does not nest a step under its own descendant', () => {
  expect(formatOutline(nestStep(parseOutline('A >B'), 'A', 'B'))).toBe('A >B');
});

it('numbers steps by level', () => {
  const actual = numberSteps(parseOutline('A >B >>b >a C >c')).map(
    step => step.number,
  );
  expect(actual).toEqual(['1', '1.1', '1.1.1', '1.2', '2', '2.1']);
});

describe('on random outlines', () => {
  /** Returns a Park-Miller generator of integers from 0 to `limit - 1`. */
  function createRandom(seed) {
    let state = seed;
    return limit => {
      state = (state * 48_271) % 2_147_483_647;
      return state % limit;
    };
  }

  function generateCase(seed) {
    const getRandom = createRandom(seed);
    let depth = -1;
    const outline = Array.from({ length: 1 + getRandom(20) }, (_, index) => {
      depth = getRandom(depth + 2);
      const id = `seed${seed}-step${index}`;
      return { id, pointId: id, kind: getRandom(3) ? 'lock' : 'test', depth };
    });
    const stepId = outline[getRandom(outline.length)].id;
    const dropPosition = clampPosition(outline, stepId, {
      index: getRandom(removeStep(outline, stepId).length + 1),
      depth: getRandom(8) - 2,
    });
    const results = ['up', 'down', 'indent', 'outdent']
      .map(direction => applyMove(outline, stepId, direction))
      .filter(Boolean);
    return {
      outline,
      stepId,
      results: [...results, moveStep(outline, stepId, dropPosition)],
    };
  }

  function mapParentIds(outline, excludedStepId) {
    return Object.fromEntries(
      outline
        .filter(step => step.id !== excludedStepId)
        .map(step => [step.id, findParent(outline, step.id)?.id ?? null]),
    );
  }

  function listSortedIds(outline) {
    return outline.map(step => step.id).sort();
  }

  const cases = Array.from({ length: 300 }, (_, index) =>
    generateCase(index + 1),
  );
  const moves = cases.flatMap(({ results, ...input }) =>
    results.map(result => ({ ...input, result })),
  );

  it('keeps every step exactly once', () => {
    for (const { outline, result } of moves) {
      expect(listSortedIds(result)).toEqual(listSortedIds(outline));
    }
  });

  it('changes the parent of the moved step only', () => {
    for (const { outline, stepId, result } of moves) {
      expect(mapParentIds(result, stepId)).toEqual(
        mapParentIds(outline, stepId),
      );
    }
  });

  it('produces an outline that converts to API steps and back', () => {
    for (const { result } of moves) {
      expect(toOutline(toTreeSteps(result))).toEqual(result);
    }
  });

  it.each([
    ['up', 'down'],
    ['down', 'up'],
    ['indent', 'outdent'],
  ])('reverts %s with %s', (direction, inverse) => {
    const movableCases = cases.filter(({ outline, stepId }) =>
      findMovePosition(outline, stepId, direction),
    );
    expect(movableCases.length).toBeGreaterThan(30);
    for (const { outline, stepId } of movableCases) {
      expect(
        applyMove(applyMove(outline, stepId, direction), stepId, inverse),
      ).toEqual(outline);
    }
  });
});
