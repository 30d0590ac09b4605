import { createContext, useContext } from 'react';

import type { PermitView, PointView } from '../../domain/permitView';
import type { PointSteps, PointTask } from '../../domain/pointTask';

export interface PointActionTarget extends PointSteps {
  permit: PermitView;
  points: PointView[];
  isLive: boolean;
  /** Absent if the point was selected manually. */
  scannedTagUid?: string;
}

export interface PointActionContextValue extends PointActionTarget {
  /** Replaces the sheet's content with a new, empty form for task. */
  openTask: (task: PointTask) => void;
}

export const PointActionContext = createContext<
  PointActionContextValue | undefined
>(undefined);

export function usePointAction(): PointActionContextValue {
  const value = useContext(PointActionContext);
  if (!value) {
    throw new Error('usePointAction requires a PointActionContext provider');
  }
  return value;
}
