import {
  findParent,
  getSubtree,
  type Outline,
  type OutlineStep,
} from './treeOutline';

/** The index and depth that a step has after a move. */
export interface StepPosition {
  index: number;
  depth: number;
}

export type MoveDirection = 'up' | 'down' | 'outdent' | 'indent';

/** Removes the step and its descendants. */
export function removeStep<Step extends OutlineStep>(
  outline: readonly Step[],
  stepId: string,
): Step[] {
  const { startIndex, endIndex } = getSubtree(outline, stepId);
  return [...outline.slice(0, startIndex), ...outline.slice(endIndex)];
}

/** Moves the step and its descendants. `position` comes from clampPosition or findMovePosition. */
export function moveStep<Step extends OutlineStep>(
  outline: readonly Step[],
  stepId: string,
  position: StepPosition,
): Step[] {
  const { root, startIndex, endIndex } = getSubtree(outline, stepId);
  const movedSteps = outline.slice(startIndex, endIndex).map(step => ({
    ...step,
    depth: step.depth - root.depth + position.depth,
  }));
  const result = removeStep(outline, stepId);
  result.splice(position.index, 0, ...movedSteps);
  return result;
}

/** Limits `depth` so that the step nests only under a lock, and every other step keeps its parent. */
export function clampPosition(
  outline: Outline,
  stepId: string,
  { index, depth }: StepPosition,
): StepPosition {
  const otherSteps = removeStep(outline, stepId);
  const previous = otherSteps[index - 1];
  const minDepth = otherSteps[index]?.depth ?? 0;
  const maxDepth =
    previous?.kind === 'lock' ? previous.depth + 1 : (previous?.depth ?? 0);
  return { index, depth: Math.max(minDepth, Math.min(depth, maxDepth)) };
}

/** Returns undefined if the step cannot move in `direction`. Up and down stay among its siblings. */
export function findMovePosition(
  outline: Outline,
  stepId: string,
  direction: MoveDirection,
): StepPosition | undefined {
  const { root, startIndex, endIndex } = getSubtree(outline, stepId);
  const { depth } = root;
  const parent = findParent(outline, stepId);
  const previous = outline
    .slice(0, startIndex)
    .filter(step => step.depth <= depth)
    .at(-1);
  const previousSibling = previous?.depth === depth ? previous : undefined;
  const next = outline[endIndex];
  const nextSibling = next?.depth === depth ? next : undefined;

  function getIndexAfter(step: OutlineStep): number {
    return getSubtree(outline, step.id).endIndex - (endIndex - startIndex);
  }

  switch (direction) {
    case 'up':
      return (
        previousSibling && { index: outline.indexOf(previousSibling), depth }
      );
    case 'down':
      return nextSibling && { index: getIndexAfter(nextSibling), depth };
    case 'outdent':
      return parent && { index: getIndexAfter(parent), depth: depth - 1 };
    case 'indent':
      return previousSibling?.kind === 'lock'
        ? { index: startIndex, depth: depth + 1 }
        : undefined;
  }
}

/** Makes the step the last child of `parentId`. Has no effect if `parentId` is in the step's own subtree. */
export function nestStep(
  outline: Outline,
  stepId: string,
  parentId: string,
): Outline {
  const otherSteps = removeStep(outline, stepId);
  if (!otherSteps.some(step => step.id === parentId)) {
    return outline;
  }
  const { root: parent, endIndex } = getSubtree(otherSteps, parentId);
  return moveStep(outline, stepId, {
    index: endIndex,
    depth: parent.depth + 1,
  });
}
