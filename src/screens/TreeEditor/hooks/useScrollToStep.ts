import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';

import type { StepItem } from '../../Tree/useStepItems';

/** Returns a function that scrolls to the step of `pointId`, after the edits of the same event render. */
export function useScrollToStep(
  listRef: RefObject<FlashListRef<StepItem> | null>,
  items: readonly StepItem[],
): (pointId: string | undefined) => void {
  const [pointId, setPointId] = useState<string>();

  useEffect(() => {
    const index = items.findIndex(item => item.pointId === pointId);
    if (index !== -1) {
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
    setPointId(undefined);
  }, [listRef, items, pointId]);

  return setPointId;
}
