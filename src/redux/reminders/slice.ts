import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalNotification } from '../../device/Notifications';

interface RemindersState {
  /** `unrequested` until the first reminder since the app started. */
  permission: 'unrequested' | 'granted' | 'denied';
  /** What the system holds. Undefined until it has been replaced once. */
  scheduled?: LocalNotification[];
}

const initialState: RemindersState = { permission: 'unrequested' };

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    permissionRead(state, { payload: isGranted }: PayloadAction<boolean>) {
      state.permission = isGranted ? 'granted' : 'denied';
    },
    remindersScheduled(state, { payload }: PayloadAction<LocalNotification[]>) {
      state.scheduled = payload;
    },
  },
  selectors: {
    selectAreRemindersDenied: state => state.permission === 'denied',
  },
});

export const { permissionRead, remindersScheduled } = remindersSlice.actions;
export const { selectAreRemindersDenied } = remindersSlice.selectors;
