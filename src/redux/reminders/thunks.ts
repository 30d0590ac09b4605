import { createSelector } from '@reduxjs/toolkit';
import type { LocalNotification } from '../../device/Notifications';
import { listReminders, type Reminder } from '../../domain/reminders';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { selectMyTasks, selectMyViews } from '../permits/selectors';
import { selectDeferredEntries } from '../queue/selectors';
import { selectSessionStatus, selectUserId } from '../session/selectors';
import type { AppThunk, RootState } from '../types';
import { permissionRead, remindersScheduled } from './slice';

/** Changes identity whenever the reminders or the permission may have changed. */
export const selectReminderSources = createSelector(
  [
    (state: RootState) => state.session,
    (state: RootState) => state.permits,
    (state: RootState) => state.sync.clock,
    selectDeferredEntries,
  ],
  (...sources) => sources,
);

function buildNotification(reminder: Reminder): LocalNotification {
  const { type, permitId, count, triggerAt } = reminder;
  const permit = joinDetails(reminder.equipmentCode, reminder.permitNumber);
  return {
    id: `${type}/${permitId}/${triggerAt}`,
    title: i18n.t(`sync.reminders.titles.${type}`, { count }),
    body: i18n.t(`sync.reminders.bodies.${type}`, { permit }),
    triggerAt,
    permitId,
  };
}

function listNotifications(state: RootState): LocalNotification[] {
  const now = Date.now();
  const input = {
    userId: selectUserId(state),
    permits: selectMyViews(state),
    tasks: selectMyTasks(state, now),
    unsentEntries: selectDeferredEntries(state),
  };
  return listReminders(input, now).map(buildNotification);
}

/** Prompts at most once per app start. */
function ensurePermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { notifications }) => {
    const isGranted =
      getState().reminders.permission === 'unrequested'
        ? await notifications.requestPermission()
        : await notifications.hasPermission();
    dispatch(permissionRead(isGranted));
    return isGranted;
  };
}

/** Makes the system's notifications match the state. Never rejects. */
export function updateReminders(): AppThunk<Promise<void>> {
  return (dispatch, getState, { notifications, runReminderUpdate }) =>
    runReminderUpdate(async () => {
      if (selectSessionStatus(getState()) === 'restoring') {
        return;
      }
      const candidates = listNotifications(getState());
      const canSchedule =
        candidates.length > 0 && (await dispatch(ensurePermission()));
      const expected = canSchedule ? candidates : [];
      const { scheduled } = getState().reminders;
      if (JSON.stringify(expected) === JSON.stringify(scheduled)) {
        return;
      }
      if (canSchedule) {
        await notifications.replaceScheduled(expected);
      } else {
        await notifications.cancelAll();
      }
      dispatch(remindersScheduled(expected));
    }).catch(error => console.warn('reminder update failed', error));
}
