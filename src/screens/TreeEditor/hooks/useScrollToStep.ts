import { useEffect, useState } from 'react';

import type { StepItems } from '../../../components/tree/useStepItems';

/** Returns a function that scrolls to the step of `pointId`, after the edits of the same event render. */
export function useScrollToStep({
  listRef,
  matches,
}: StepItems): (pointId: string | undefined) => void {
  const [pointId, setPointId] = useState<string>();

  useEffect(() => {
    const index = matches.findIndex(item => item.pointId === pointId);
    if (index !== -1) {
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
    setPointId(undefined);
  }, [listRef, matches, pointId]);

  return setPointId;
}
