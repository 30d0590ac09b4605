import { createSelector } from '@reduxjs/toolkit';

import { hasHotspot } from '../../domain/hotspot';
import type { EnergyPoint, Panorama } from '../../services/api';
import { isPointArchived } from '../catalogue/isPointArchived';
import {
  selectAllEquipment,
  selectAllPanoramas,
  selectCatalogue,
  selectEquipmentEnergyPoints,
  selectLocation,
  selectPanoramaEnergyPoints,
} from '../catalogue/selectors';
import type { RootState } from '../types';

/** The points that a panorama shows, by code. Archived points keep their hotspot but are hidden. */
export const selectHotspotPoints = createSelector(
  [selectCatalogue, selectPanoramaEnergyPoints],
  (catalogue, points) =>
    points
      .filter(hasHotspot)
      .filter(point => !isPointArchived(catalogue, point)),
);

export const selectSitePanoramas = createSelector(
  [
    selectCatalogue,
    selectAllPanoramas,
    (_state: RootState, siteId?: string) => siteId,
  ],
  ({ locations }, panoramas, siteId) =>
    panoramas.filter(
      ({ locationId }) => locations[locationId]?.siteId === siteId,
    ),
);

/** The points that can be added to `panorama`, starting with those at its own location. */
export function listCandidatePoints(
  state: RootState,
  panorama: Panorama,
): EnergyPoint[] {
  const siteId = selectLocation(state, panorama.locationId)?.siteId;
  const siteEquipment = selectAllEquipment(state).filter(
    equipment => equipment.siteId === siteId && !equipment.archived,
  );
  return [
    ...siteEquipment.filter(
      ({ locationId }) => locationId === panorama.locationId,
    ),
    ...siteEquipment.filter(
      ({ locationId }) => locationId !== panorama.locationId,
    ),
  ]
    .flatMap(equipment => selectEquipmentEnergyPoints(state, equipment.id))
    .filter(point => !point.archived && point.panoramaId !== panorama.id);
}
