import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  usePlanViewport,
  type PlanViewport,
} from '../../../components/plan/usePlanViewport';
import {
  findImagePosition,
  MIN_ZOOM,
  OVERVIEW_CAMERA,
  type Vector,
} from '../../../domain/planGeometry';
import {
  getPlanPosition,
  toPlanPosition,
  toVector,
} from '../../../domain/planPosition';
import { useToast } from '../../../hooks/useToast';
import type { EnergyPoint, FloorPlan } from '../../../services/api';
import {
  usePlanPositions,
  type PlanPositions,
  type PositionChange,
} from './usePlanPositions';
import { usePointDrag, type PointDrag } from './usePointDrag';

/** A point that the crosshair is positioning. The crosshair starts at `position`. */
export interface Placement extends PositionChange {
  errorMessage?: string;
}

interface PlanEditorState {
  viewport: PlanViewport;
  positions: PlanPositions;
  drag: PointDrag;
  placement?: Placement;
  startPlacement: (point: EnergyPoint) => void;
  cancelPlacement: () => void;
  /** A change that fails becomes the placement, so that the user can retry it. */
  submitChange: (change: PositionChange) => Promise<void>;
}

export function usePlanEditor(
  plan: FloorPlan,
  initialPoint?: EnergyPoint,
): PlanEditorState {
  const { t } = useTranslation();
  const showToast = useToast();
  const positions = usePlanPositions(plan);
  const { saveChange } = positions;
  const [placement, setPlacement] = useState<Placement | undefined>(
    initialPoint && { point: initialPoint, position: null },
  );
  const viewport = usePlanViewport(plan, {
    hasCrosshair: placement !== undefined,
  });

  // An effect, because the pan range that applies to the move depends on `placement`.
  const moveCamera = useEffectEvent(() => {
    const camera = viewport.getCamera();
    if (placement?.position?.planId === plan.id) {
      viewport.animateCamera({ ...camera, ...toVector(placement.position) });
    } else if (!placement && viewport.isMeasured) {
      viewport.animateCamera(camera.zoom > MIN_ZOOM ? camera : OVERVIEW_CAMERA);
    }
  });
  useEffect(() => moveCamera(), [placement]);

  const startPlacement = useCallback((point: EnergyPoint) => {
    setPlacement({ point, position: getPlanPosition(point) });
  }, []);

  const submitChange = useCallback(
    async (change: PositionChange) => {
      const errorMessage = await saveChange(change);
      setPlacement(errorMessage ? { ...change, errorMessage } : undefined);
    },
    [saveChange],
  );

  const dropPoint = useCallback(
    (point: EnergyPoint, offset: Vector) => {
      const position = findImagePosition(
        offset,
        viewport.getCamera(),
        viewport.layout,
      );
      if (position) {
        void submitChange({
          point,
          position: toPlanPosition(plan.id, position),
        });
      } else {
        showToast({
          tone: 'neutral',
          message: t('floorPlan.editor.dropOutside'),
        });
      }
    },
    [viewport, plan.id, submitChange, showToast, t],
  );
  const drag = usePointDrag(viewport, dropPoint);

  return {
    viewport,
    positions,
    drag,
    placement,
    startPlacement,
    cancelPlacement: () => setPlacement(undefined),
    submitChange,
  };
}
