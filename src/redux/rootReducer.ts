import { combineSlices } from '@reduxjs/toolkit';
import { api } from '../services/api';
import { catalogueSlice } from './catalogue/slice';
import { liveSlice } from './live/slice';
import { offlineUseSlice } from './offlineUse/slice';
import { permitsSlice } from './permits/slice';
import { queueSlice } from './queue/slice';
import { remindersSlice } from './reminders/slice';
import { sessionSlice } from './session/slice';
import { syncSlice } from './sync/slice';

export const rootReducer = combineSlices(
  api,
  catalogueSlice,
  liveSlice,
  offlineUseSlice,
  permitsSlice,
  queueSlice,
  remindersSlice,
  sessionSlice,
  syncSlice,
);
