import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { CataloguePoint } from '../../domain/cataloguePoint';
import { api, type Changes, type EntityType } from '../../services/api';
import { signedOut } from '../session/slice';
import { upsertByVersion, type RecordsById } from '../versionedRecords';

const tableNamesByEntityType = {
  location: 'locations',
  equipment: 'equipment',
  energy_point: 'energyPoints',
  test_point: 'testPoints',
  floor_plan: 'floorPlans',
  panorama: 'panoramas',
  person: 'people',
} as const satisfies Record<EntityType, keyof Changes>;

export const catalogueTableNames = Object.values(tableNamesByEntityType);

type TableName = (typeof catalogueTableNames)[number];

export type CatalogueTables = {
  [Name in TableName]: RecordsById<Changes[Name][number]>;
};

export type PointTable = RecordsById<CataloguePoint>;

interface CatalogueState {
  /** `missing` means that the cache was read and held no complete catalogue. */
  status: 'unread' | 'missing' | 'loaded';
  tables: CatalogueTables;
  /** While `status` is `unread`: the points of the user's open permits, for scans. */
  myPoints?: PointTable;
}

function createEmptyTables(): CatalogueTables {
  return {
    locations: {},
    equipment: {},
    energyPoints: {},
    testPoints: {},
    floorPlans: {},
    panoramas: {},
    people: {},
  };
}

function applyPage(tables: CatalogueTables, page: Changes): void {
  for (const name of catalogueTableNames) {
    for (const record of page[name]) {
      upsertByVersion<typeof record>(tables[name], record);
    }
  }
  for (const { entityType, id } of page.deletions) {
    delete tables[tableNamesByEntityType[entityType]][id];
  }
}

/** Immer skips frozen objects. It would otherwise traverse every record in one long task. */
function freezeTables(tables: CatalogueTables): CatalogueTables {
  Object.values(tables).forEach(table => Object.freeze(table));
  return tables;
}

const initialState: CatalogueState = {
  status: 'unread',
  tables: createEmptyTables(),
};

const { endpoints } = api;

const isLocationResponse = isAnyOf(
  endpoints.createLocation.matchFulfilled,
  endpoints.updateLocation.matchFulfilled,
);
const isFloorPlanResponse = isAnyOf(
  endpoints.createFloorPlan.matchFulfilled,
  endpoints.updateFloorPlan.matchFulfilled,
  endpoints.confirmFloorPlanReview.matchFulfilled,
);
const isEquipmentResponse = isAnyOf(
  endpoints.getEquipment.matchFulfilled,
  endpoints.createEquipment.matchFulfilled,
  endpoints.updateEquipment.matchFulfilled,
  endpoints.archiveEquipment.matchFulfilled,
  endpoints.restoreEquipment.matchFulfilled,
);
const isEnergyPointResponse = isAnyOf(
  endpoints.createEnergyPoint.matchFulfilled,
  endpoints.setPlanPosition.matchFulfilled,
  endpoints.clearPlanPosition.matchFulfilled,
  endpoints.updateEnergyPoint.matchFulfilled,
  endpoints.setPointHotspot.matchFulfilled,
  endpoints.clearPointHotspot.matchFulfilled,
);
const isTestPointResponse = isAnyOf(
  endpoints.createTestPoint.matchFulfilled,
  endpoints.updateTestPoint.matchFulfilled,
);
const isPointRecordResponse = isAnyOf(
  endpoints.getPoint.matchFulfilled,
  endpoints.archivePoint.matchFulfilled,
  endpoints.restorePoint.matchFulfilled,
  endpoints.bindTag.matchFulfilled,
  endpoints.unbindTag.matchFulfilled,
);
const isPanoramaResponse = isAnyOf(
  endpoints.createPanorama.matchFulfilled,
  endpoints.renamePanorama.matchFulfilled,
);
const isDeletionResponse = isAnyOf(
  endpoints.deleteLocation.matchFulfilled,
  endpoints.deleteFloorPlan.matchFulfilled,
  endpoints.deleteEquipment.matchFulfilled,
  endpoints.deletePoint.matchFulfilled,
  endpoints.deletePanorama.matchFulfilled,
);

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    myPointsRead(state, { payload }: PayloadAction<PointTable>) {
      state.myPoints = payload;
    },
    catalogueCacheRead: (
      state,
      { payload: tables }: PayloadAction<CatalogueTables | undefined>,
    ) => {
      state.myPoints = undefined;
      state.status = tables ? 'loaded' : 'missing';
      state.tables = freezeTables(tables ?? createEmptyTables());
    },
    catalogueChangesReceived(
      state,
      { payload }: PayloadAction<{ pages: Changes[]; isReset: boolean }>,
    ) {
      const tables = payload.isReset ? createEmptyTables() : state.tables;
      payload.pages.forEach(page => applyPage(tables, page));
      if (payload.isReset) {
        state.tables = freezeTables(tables);
      }
      state.status = 'loaded';
    },
  },
  extraReducers: builder => {
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(isLocationResponse, ({ tables }, { payload }) => {
        upsertByVersion(tables.locations, payload);
      })
      .addMatcher(isFloorPlanResponse, ({ tables }, { payload }) => {
        upsertByVersion(tables.floorPlans, payload);
      })
      .addMatcher(isEquipmentResponse, ({ tables }, { payload }) => {
        upsertByVersion(tables.equipment, payload);
      })
      .addMatcher(isEnergyPointResponse, ({ tables }, { payload }) => {
        upsertByVersion(tables.energyPoints, payload);
      })
      .addMatcher(isTestPointResponse, ({ tables }, { payload }) => {
        upsertByVersion(tables.testPoints, payload);
      })
      .addMatcher(isPointRecordResponse, ({ tables }, { payload }) => {
        if (payload.energyPoint) {
          upsertByVersion(tables.energyPoints, payload.energyPoint);
        }
        if (payload.testPoint) {
          upsertByVersion(tables.testPoints, payload.testPoint);
        }
      })
      .addMatcher(isPanoramaResponse, ({ tables }, { payload }) => {
        upsertByVersion(tables.panoramas, payload);
      })
      .addMatcher(isDeletionResponse, ({ tables }, { meta }) => {
        for (const name of catalogueTableNames) {
          delete tables[name][meta.arg.originalArgs.id];
        }
      });
  },
});

export const { catalogueCacheRead, catalogueChangesReceived, myPointsRead } =
  catalogueSlice.actions;
