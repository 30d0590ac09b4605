import type { FlashListRef } from '@shopify/flash-list';

import type { StepItem } from '../../components/tree/useStepItems';
import {
  EDGE_ZONE_HEIGHT,
  findDropIndex,
  findRowIndex,
  getEdgeScrollVelocity,
} from '../../domain/dragGeometry';
import {
  clampPosition,
  removeStep,
  type StepPosition,
} from '../../domain/treeMoves';
import { getSubtree, numberSteps } from '../../domain/treeOutline';
import type { Translation } from './hooks/useHandleGesture';

// Exceeds a thumb's sideways drift, and fits between the handle and the edge of the screen.
const NESTING_DISTANCE = 22;

type StepListRef = FlashListRef<StepItem>;

export interface StepDrag {
  /** The steps when the drag started. */
  items: readonly StepItem[];
  step: StepItem;
  /** The descendants are hidden during the drag. */
  descendantCount: number;
  descendantsHeight: number;
  /** From the top of the viewport, when the drag started. */
  startPointerY: number;
  startCardY: number;
  startPosition: StepPosition;
  /** The placeholder's position. */
  position: StepPosition;
}

/** The values that change on every frame, and therefore cause no render. */
export interface DragMotion {
  translation: Translation;
  scrollOffset: number;
}

function getRowHeights(list: StepListRef, rowCount: number): number[] {
  return Array.from(
    { length: rowCount },
    (_, index) => list.getLayout(index)?.height ?? 0,
  );
}

function sumHeights(heights: number[]): number {
  return heights.reduce((total, height) => total + height, 0);
}

/** Returns undefined if no row is at `pointerY`. */
export function createStepDrag(
  list: StepListRef,
  items: readonly StepItem[],
  pointerY: number,
): StepDrag | undefined {
  const rowHeights = getRowHeights(list, items.length);
  const firstRowY =
    list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  const index = findRowIndex(rowHeights, pointerY - firstRowY);
  const step = items[index];
  if (!step) {
    return undefined;
  }
  const { endIndex, descendantCount } = getSubtree(items, step.id);
  const position = { index, depth: step.depth };
  return {
    items,
    step,
    descendantCount,
    descendantsHeight: sumHeights(rowHeights.slice(index + 1, endIndex)),
    startPointerY: pointerY,
    startCardY: firstRowY + sumHeights(rowHeights.slice(0, index)),
    startPosition: position,
    position,
  };
}

/** Lists the rows during a drag, numbered as they would be after the drop. */
export function listDragRows({ items, step, position }: StepDrag): StepItem[] {
  const rows = removeStep(items, step.id);
  rows.splice(position.index, 0, { ...step, depth: position.depth });
  return numberSteps(rows);
}

/** `list` must be displaying listDragRows(drag). */
export function findDropPosition(
  list: StepListRef,
  drag: StepDrag,
  { translation, scrollOffset }: DragMotion,
): StepPosition {
  const otherRowHeights = getRowHeights(
    list,
    drag.items.length - drag.descendantCount,
  ).filter((_, index) => index !== drag.position.index);
  const cardOffset =
    drag.startCardY + translation.y + scrollOffset - list.getFirstItemOffset();
  return clampPosition(drag.items, drag.step.id, {
    index: findDropIndex(otherRowHeights, cardOffset),
    depth: drag.step.depth + Math.trunc(translation.x / NESTING_DISTANCE),
  });
}

/** Applies `durationMs` of edge scrolling, which stops once the last row is above the edge zone. */
export function getNextScrollOffset(
  list: StepListRef,
  drag: StepDrag,
  { translation, scrollOffset }: DragMotion,
  durationMs: number,
): number {
  const viewportHeight = list.getWindowSize().height;
  const rowsBottom =
    list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  const maxOffset = Math.max(
    scrollOffset,
    rowsBottom + EDGE_ZONE_HEIGHT - viewportHeight,
  );
  const velocity = getEdgeScrollVelocity(
    drag.startPointerY + translation.y,
    translation.y,
    viewportHeight,
  );
  return Math.max(0, Math.min(scrollOffset + velocity * durationMs, maxOffset));
}
