import type { LotoTree, TreeInput, TreeStep } from '../services/api';

export const MAX_STEP_COUNT = 500;

/**
 * An outline lists a tree's steps depth first. The first step has depth 0, and no
 * step is more than one level deeper than its predecessor.
 */
export interface OutlineStep extends Omit<TreeStep, 'parentStepId' | 'order'> {
  depth: number;
}

export type Outline = readonly OutlineStep[];

/** The editable part of a tree. */
export interface TreeContent {
  outline: Outline;
  shutdownInstructions: string;
  restoreInstructions: string;
}

/** `steps` must be in depth-first order, as the server returns them. */
export function toOutline(steps: readonly TreeStep[]): Outline {
  const childDepthsById = new Map<TreeStep['parentStepId'], number>();
  return steps.map(({ parentStepId, order, ...step }) => {
    const depth = childDepthsById.get(parentStepId) ?? 0;
    childDepthsById.set(step.id, depth + 1);
    return { ...step, depth };
  });
}

export function toTreeSteps(outline: Outline): TreeStep[] {
  const lastIdsByDepth: string[] = [];
  return outline.map(({ depth, ...step }, order) => {
    lastIdsByDepth[depth] = step.id;
    return { ...step, order, parentStepId: lastIdsByDepth[depth - 1] };
  });
}

export function toTreeContent(tree: LotoTree | undefined): TreeContent {
  return {
    outline: toOutline(tree?.steps ?? []),
    shutdownInstructions: tree?.shutdownInstructions ?? '',
    restoreInstructions: tree?.restoreInstructions ?? '',
  };
}

export function toTreeInput(
  { outline, ...instructions }: TreeContent,
  revision: number,
): TreeInput {
  return { ...instructions, steps: toTreeSteps(outline), revision };
}

/** Gives each step its outline number: "1", "1.1", "2". */
export function numberSteps<Step extends OutlineStep>(
  outline: readonly Step[],
): (Step & { number: string })[] {
  let counters: number[] = [];
  return outline.map(step => {
    counters = [
      ...counters.slice(0, step.depth),
      (counters[step.depth] ?? 0) + 1,
    ];
    return { ...step, number: counters.join('.') };
  });
}

interface Subtree<Step> {
  root: Step;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  descendantCount: number;
}

/** Returns the range of `outline` that holds the step and its descendants. */
export function getSubtree<Step extends OutlineStep>(
  outline: readonly Step[],
  stepId: string,
): Subtree<Step> {
  const startIndex = outline.findIndex(step => step.id === stepId);
  const root = outline[startIndex];
  if (!root) {
    throw new Error(`stepId ${stepId} is not in the outline`);
  }
  const nextIndex = outline.findIndex(
    (step, index) => index > startIndex && step.depth <= root.depth,
  );
  const endIndex = nextIndex === -1 ? outline.length : nextIndex;
  return {
    root,
    startIndex,
    endIndex,
    descendantCount: endIndex - startIndex - 1,
  };
}

export function findParent<Step extends OutlineStep>(
  outline: readonly Step[],
  stepId: string,
): Step | undefined {
  const { root, startIndex } = getSubtree(outline, stepId);
  return outline
    .slice(0, startIndex)
    .filter(step => step.depth < root.depth)
    .at(-1);
}

/** Compares the ids, order and depths of two outlines. */
export function hasSameStructure(a: Outline, b: Outline): boolean {
  return (
    a.length === b.length &&
    a.every(
      (step, index) =>
        step.id === b[index]?.id && step.depth === b[index].depth,
    )
  );
}
