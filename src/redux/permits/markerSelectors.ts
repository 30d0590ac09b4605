import { createSelector } from '@reduxjs/toolkit';
import { getWorstMarkerState, type PointView } from '../../domain/permitView';
import type { MarkerState } from '../../services/api';
import type { RootState } from '../types';
import { selectOpenViews } from './selectors';

/** The worst marker of each energy point across permits, given the rows of each. */
export function collectMarkerStates(
  rowLists: (PointView[] | undefined)[],
): Map<string, MarkerState> {
  const markerStates = new Map<string, MarkerState>();
  for (const rows of rowLists) {
    for (const { energyPointId, markerState } of rows ?? []) {
      if (markerState) {
        markerStates.set(
          energyPointId,
          getWorstMarkerState(markerState, markerStates.get(energyPointId)),
        );
      }
    }
  }
  return markerStates;
}

const selectMarkerStates = createSelector([selectOpenViews], views =>
  collectMarkerStates(views.map(view => view.points)),
);

/** Undefined if no open permit contains the point. */
export const selectMarkerState = (
  state: RootState,
  energyPointId: string,
): MarkerState | undefined => selectMarkerStates(state).get(energyPointId);
