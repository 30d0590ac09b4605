import type { MarkerState } from '../services/api';
import { i18n } from './index';

/** "Locked", or "Locked when last synced". */
export function formatMarkerState(state: MarkerState, isLive: boolean): string {
  const stateName = i18n.t(`common.markerStates.${state}`);
  return isLive
    ? stateName
    : i18n.t('components.lastKnownState', { state: stateName });
}
