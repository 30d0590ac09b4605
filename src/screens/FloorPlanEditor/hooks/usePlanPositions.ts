import { useCallback, useMemo, useState } from 'react';

import { sortNaturally } from '../../../domain/naturalOrder';
import type { PlacedPoint } from '../../../domain/planPosition';
import {
  selectPlanPoints,
  selectUnplacedPoints,
} from '../../../redux/floorPlans/selectors';
import { useAppSelector } from '../../../redux/hooks';
import {
  useClearPlanPositionMutation,
  useSetPlanPositionMutation,
  type EnergyPoint,
  type FloorPlan,
  type PlanPosition,
} from '../../../services/api';
import { getErrorMessage } from '../../../services/errorMessages';

export interface PositionChange {
  /** The point before the change. */
  point: EnergyPoint;
  position: PlanPosition | null;
}

export interface PlanPositions {
  /** Both lists include the change that is being saved. */
  placedPoints: PlacedPoint[];
  unplacedPoints: EnergyPoint[];
  isSaving: boolean;
  lastChange?: PositionChange;
  /** Resolves to the message for users if the change was not saved. */
  saveChange: (change: PositionChange) => Promise<string | undefined>;
  clearLastChange: () => void;
}

function applyChange(
  points: PlacedPoint[],
  planId: string,
  { point, position }: PositionChange,
): PlacedPoint[] {
  const otherPoints = points.filter(({ id }) => id !== point.id);
  // Clusters depend on the order, which must not differ once the change is saved.
  return position?.planId === planId
    ? sortNaturally(
        [...otherPoints, { ...point, ...position }],
        ({ code }) => code,
      )
    : otherPoints;
}

export function usePlanPositions(plan: FloorPlan): PlanPositions {
  const [setPlanPosition] = useSetPlanPositionMutation();
  const [clearPlanPosition] = useClearPlanPositionMutation();
  const [pendingChange, setPendingChange] = useState<PositionChange>();
  const [lastChange, setLastChange] = useState<PositionChange>();
  const savedPoints = useAppSelector(state => selectPlanPoints(state, plan.id));
  const unplacedPoints = useAppSelector(state =>
    selectUnplacedPoints(state, plan.locationId),
  );
  const placedPoints = useMemo(
    () =>
      pendingChange
        ? applyChange(savedPoints, plan.id, pendingChange)
        : savedPoints,
    [savedPoints, plan.id, pendingChange],
  );

  const saveChange = useCallback(
    async (change: PositionChange) => {
      const { id } = change.point;
      setPendingChange(change);
      const { error } = await (change.position
        ? setPlanPosition({ id, planPosition: change.position })
        : clearPlanPosition({ id }));
      setPendingChange(undefined);
      if (error) {
        return getErrorMessage(error);
      }
      setLastChange(change);
      return undefined;
    },
    [setPlanPosition, clearPlanPosition],
  );

  return {
    placedPoints,
    unplacedPoints: unplacedPoints.filter(
      ({ id }) => id !== pendingChange?.point.id,
    ),
    isSaving: pendingChange !== undefined,
    lastChange,
    saveChange,
    clearLastChange: () => setLastChange(undefined),
  };
}
