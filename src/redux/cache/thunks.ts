import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';
import { advanceClock } from '../../domain/serverClock';
import type { Account } from '../../services/api';
import { selectMyPoints } from '../catalogue/selectMyPoints';
import {
  selectIsCatalogueLoaded,
  selectIsCatalogueUnread,
} from '../catalogue/selectors';
import {
  catalogueCacheRead,
  catalogueTableNames,
  myPointsRead,
  type CatalogueTables,
  type PointTable,
} from '../catalogue/slice';
import { cacheSaved, cacheSaveFailed } from '../offlineUse/slice';
import { permitCacheRead } from '../permits/slice';
import { listSnapshotPermitIds, type PermitTables } from '../permits/tables';
import {
  selectSessionGeneration,
  selectSessionStatus,
} from '../session/selectors';
import { checkpointReached, clockSet } from '../sync/slice';
import type { AppThunk, RootState } from '../types';

const MANIFEST_NAME = 'manifest';

const manifestSchema = z.object({
  account: z.object({
    user: z.looseObject({ id: z.string(), name: z.string() }),
    permissions: z.array(z.string()),
    eligibility: z.array(z.looseObject({})),
    notices: z.array(z.looseObject({})),
  }),
  checkpoint: z.object({ cursor: z.string(), syncedAt: z.number() }),
  clock: z.object({ serverTime: z.number(), deviceTime: z.number() }),
});

/** Undefined until the first sync of a session ends. */
export const selectCacheContent = createSelector(
  [
    (state: RootState) => state.session.account,
    (state: RootState) => state.sync.checkpoint,
    (state: RootState) => state.sync.clock,
    (state: RootState) => state.permits,
    (state: RootState) => state.catalogue,
  ],
  (account, checkpoint, clock, permitTables, catalogue) =>
    account &&
    checkpoint && {
      manifest: { account, checkpoint, clock },
      tables:
        catalogue.status === 'loaded'
          ? { ...permitTables, ...catalogue.tables }
          : permitTables,
    },
);

/**
 * Makes the files match the state: writes what changed, or removes the cache
 * after sign-out. A failure is logged, and the next save repeats the work.
 */
export function saveCache(): AppThunk<Promise<void>> {
  return (dispatch, getState, { cacheStore, runCacheSave }) =>
    runCacheSave(async () => {
      const state = getState();
      const content = selectCacheContent(state);
      if (content) {
        for (const [name, table] of Object.entries(content.tables)) {
          await cacheStore.writeTable(name, table);
        }
        if (selectIsCatalogueLoaded(state)) {
          const entries = selectMyPoints(state).map(point => [point.id, point]);
          await cacheStore.writeTable('myPoints', Object.fromEntries(entries));
        }
        // The manifest holds the cursor, which must never be ahead of the data.
        await cacheStore.writeFile(MANIFEST_NAME, content.manifest);
        dispatch(
          cacheSaved(
            selectIsCatalogueLoaded(state)
              ? listSnapshotPermitIds(state.permits)
              : [],
          ),
        );
      } else if (getState().session.status === 'signedOut') {
        await cacheStore.clear();
      }
    }).catch(error => {
      console.warn('cache save failed', error);
      dispatch(cacheSaveFailed());
    });
}

/** Loads what Home needs. Resolves to the cached account of `userId`, if any. */
export function loadPermitCache(
  userId: string,
): AppThunk<Promise<Account | undefined>> {
  return async (dispatch, _getState, { cacheStore }) => {
    const { data: manifest } = manifestSchema.safeParse(
      await cacheStore.readFile(MANIFEST_NAME),
    );
    if (manifest?.account.user.id !== userId) {
      return undefined;
    }
    dispatch(clockSet(advanceClock(manifest.clock, Date.now())));
    const tables = await cacheStore.readTables<PermitTables>([
      'permits',
      'pointSets',
    ]);
    if (tables) {
      dispatch(permitCacheRead(tables));
      dispatch(checkpointReached(manifest.checkpoint));
    }
    return manifest.account as Account;
  };
}

/** Reads the cached catalogue, once per session. A later call waits for that read. */
export function loadCatalogueCache(): AppThunk<Promise<void>> {
  return (dispatch, getState, { cacheStore, runCatalogueRead }) =>
    runCatalogueRead(async () => {
      const state = getState();
      if (
        selectSessionStatus(state) !== 'signedIn' ||
        !selectIsCatalogueUnread(state)
      ) {
        return;
      }
      const isSameSession = (): boolean =>
        selectSessionGeneration(getState()) === selectSessionGeneration(state);

      // A large catalogue takes seconds to read, and a scan must not wait for it.
      const subset = await cacheStore.readTables<{ myPoints: PointTable }>([
        'myPoints',
      ]);
      if (subset && isSameSession()) {
        dispatch(myPointsRead(subset.myPoints));
      }
      const tables =
        await cacheStore.readTables<CatalogueTables>(catalogueTableNames);
      if (isSameSession()) {
        dispatch(catalogueCacheRead(tables));
      }
    });
}
