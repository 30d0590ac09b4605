import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';

import type { StepItem } from '../../../components/tree/useStepItems';
import { useDependencies } from '../../../device/DependenciesContext';
import type { StepPosition } from '../../../domain/treeMoves';
import { hasSameStructure } from '../../../domain/treeOutline';
import {
  createStepDrag,
  findDropPosition,
  getNextScrollOffset,
  type DragMotion,
  type StepDrag,
} from '../stepDrag';
import type { DragCallbacks } from './useHandleGesture';

// Limits the scroll distance of a late frame, so that the placeholder stays among the mounted rows.
const MAX_FRAME_DURATION_MS = 50;

function isSamePosition(a: StepPosition, b: StepPosition): boolean {
  return a.index === b.index && a.depth === b.depth;
}

/**
 * Tracks the drop position and scrolls at the edges. Both run on the JavaScript thread, where the
 * list measures and mounts its rows, so scrolling cannot outrun rendering.
 */
export function useStepDrag(
  listRef: RefObject<FlashListRef<StepItem> | null>,
  items: readonly StepItem[],
  onDrop: (stepId: string, position: StepPosition) => void,
): DragCallbacks & { drag?: StepDrag } {
  const { haptics } = useDependencies();
  const [drag, setDrag] = useState<StepDrag>();
  // The drag that the list's layout reflects. Gesture callbacks can belong to an earlier render.
  const committedDrag = useRef(drag);
  const motion = useRef<DragMotion>({
    translation: { x: 0, y: 0 },
    scrollOffset: 0,
  });
  const isDragging = drag !== undefined;

  useLayoutEffect(() => {
    committedDrag.current = drag;
  }, [drag]);

  const advanceDrag = useEffectEvent((durationMs: number) => {
    const list = listRef.current;
    if (!list || !drag) {
      return;
    }
    const offset = getNextScrollOffset(list, drag, motion.current, durationMs);
    if (offset !== motion.current.scrollOffset) {
      motion.current.scrollOffset = offset;
      list.scrollToOffset({ offset, animated: false });
    }
    const position = findDropPosition(list, drag, motion.current);
    if (!isSamePosition(position, drag.position)) {
      haptics.play('tap');
      setDrag(current => current && { ...current, position });
    }
  });

  useEffect(() => {
    if (!isDragging) {
      return undefined;
    }
    let previousTime: number | undefined;
    let frameId = requestAnimationFrame(function runFrame(time) {
      advanceDrag(
        Math.min(time - (previousTime ?? time), MAX_FRAME_DURATION_MS),
      );
      previousTime = time;
      frameId = requestAnimationFrame(runFrame);
    });
    return (): void => cancelAnimationFrame(frameId);
  }, [isDragging]);

  function startDrag(pointerY: number): void {
    const list = listRef.current;
    const newDrag = list && createStepDrag(list, items, pointerY);
    if (newDrag) {
      motion.current.scrollOffset = list.getAbsoluteLastScrollOffset();
      haptics.play('tap');
      setDrag(newDrag);
    }
  }

  function moveDrag(translation: DragMotion['translation']): void {
    motion.current.translation = translation;
  }

  function endDrag(isCompleted: boolean): void {
    const list = listRef.current;
    const endedDrag = committedDrag.current;
    setDrag(undefined);
    if (!isCompleted || !list || !endedDrag) {
      return;
    }
    const position = findDropPosition(list, endedDrag, motion.current);
    // A refetch can replace the steps during a drag, which invalidates `position`.
    if (
      hasSameStructure(endedDrag.items, items) &&
      !isSamePosition(position, endedDrag.startPosition)
    ) {
      onDrop(endedDrag.step.id, position);
    }
  }

  return { drag, startDrag, moveDrag, endDrag };
}
