import type {
  Eligibility,
  EnergyType,
  OverrideNotice,
  Permission,
  User,
} from '../../services/api';
import type { RootState } from '../types';
import type { SessionStatus, SignOutCause } from './slice';

const emptyList: never[] = [];

export const selectSessionStatus = (state: RootState): SessionStatus =>
  state.session.status;

export const selectSessionGeneration = (state: RootState): number =>
  state.session.generation;

export const selectServerUrl = (state: RootState): string | undefined =>
  state.session.serverUrl;

export const selectSignOutCause = (
  state: RootState,
): SignOutCause | undefined => state.session.signOutCause;

export const selectCurrentUser = (state: RootState): User | undefined =>
  state.session.account?.user;

export const selectUserId = (state: RootState): string | undefined =>
  state.session.account?.user.id;

export const selectPermissions = (state: RootState): Permission[] =>
  state.session.account?.permissions ?? emptyList;

export const selectNotices = (state: RootState): OverrideNotice[] =>
  state.session.account?.notices ?? emptyList;

/** As of the last sync. Screens use `useEligibility`, which applies expiry. */
export const selectCachedEligibility = (
  state: RootState,
  siteId: string | undefined,
  energyType: EnergyType | undefined,
): Eligibility | undefined =>
  state.session.account?.eligibility.find(
    entry => entry.siteId === siteId && entry.energyType === energyType,
  );
