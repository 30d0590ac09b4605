import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import {
  api,
  type Permit,
  type PermitPoint,
  type PermitSnapshot,
} from '../../services/api';
import { signedOut } from '../session/slice';
import {
  removePermit,
  upsertPermit,
  upsertRows,
  upsertSnapshot,
  type PermitTables,
} from './tables';

interface SnapshotBatch {
  /** Removed first, so their snapshots apply whatever the cached versions. */
  removedIds: string[];
  snapshots: PermitSnapshot[];
}

const initialState: PermitTables = { permits: {}, pointSets: {} };

const { endpoints } = api;

const isPermitResponse = isAnyOf(
  endpoints.getPermit.matchFulfilled,
  endpoints.createPermit.matchFulfilled,
  endpoints.updatePermit.matchFulfilled,
  endpoints.reassignPermit.matchFulfilled,
  endpoints.extendPermit.matchFulfilled,
  endpoints.releasePermit.matchFulfilled,
  endpoints.withdrawPermit.matchFulfilled,
  endpoints.cancelPermit.matchFulfilled,
  endpoints.startPermit.matchFulfilled,
  endpoints.resumePermit.matchFulfilled,
  endpoints.endWork.matchFulfilled,
);

export const permitsSlice = createSlice({
  name: 'permits',
  initialState,
  reducers: {
    permitCacheRead: (_, { payload }: PayloadAction<PermitTables>) => payload,
    permitReceived(state, { payload }: PayloadAction<Permit>) {
      upsertPermit(state, payload);
    },
    pointsReceived(state, { payload }: PayloadAction<PermitPoint[]>) {
      upsertRows(state, payload);
    },
    snapshotsReceived(state, { payload }: PayloadAction<SnapshotBatch>) {
      payload.removedIds.forEach(id => removePermit(state, id));
      payload.snapshots.forEach(snapshot => upsertSnapshot(state, snapshot));
    },
    permitsEvicted(state, { payload: ids }: PayloadAction<string[]>) {
      ids.forEach(id => removePermit(state, id));
    },
  },
  extraReducers: builder => {
    const { deletePermit, listPermits, recordAction } = endpoints;
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(isPermitResponse, (state, { payload }) => {
        upsertPermit(state, payload);
      })
      .addMatcher(listPermits.matchFulfilled, (state, { payload }) => {
        payload.items.forEach(permit => upsertPermit(state, permit));
      })
      .addMatcher(recordAction.matchFulfilled, (state, { payload }) => {
        upsertRows(state, payload.points);
        upsertPermit(state, payload.permit);
      })
      .addMatcher(deletePermit.matchFulfilled, (state, { meta }) => {
        removePermit(state, meta.arg.originalArgs.id);
      });
  },
});

export const {
  permitCacheRead,
  permitReceived,
  permitsEvicted,
  pointsReceived,
  snapshotsReceived,
} = permitsSlice.actions;
