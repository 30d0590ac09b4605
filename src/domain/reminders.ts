import type { PermitWithPoints } from './permitView';
import type { QueueEntry } from './queuedAction';
import type { Task } from './tasks';

const MINUTE_MS = 60_000;

/** iOS keeps 64 scheduled notifications for an app, and Android 50. */
const MAX_REMINDER_COUNT = 48;

/**
 * A reminder is due `delayMinutes` after its cause begins, and then at every
 * interval. Only the next `repeatCount` are listed, so a phone on which the app
 * is no longer opened stops reminding.
 */
const schedules = {
  unsentFailure: { delayMinutes: 2, intervalMinutes: 10, repeatCount: 3 },
  unsentActions: { delayMinutes: 15, intervalMinutes: 60, repeatCount: 3 },
  overdueLocks: { delayMinutes: 15, intervalMinutes: 60, repeatCount: 3 },
  pendingTasks: { delayMinutes: 15, intervalMinutes: 120, repeatCount: 1 },
};

interface ReminderSubject {
  type: keyof typeof schedules;
  permitId: string;
  permitNumber: string;
  equipmentCode?: string;
  /** The number of actions, locks or tasks. */
  count: number;
}

interface ReminderCause extends ReminderSubject {
  startedAt: number;
}

export interface Reminder extends ReminderSubject {
  triggerAt: number;
}

export interface ReminderInput {
  userId: string | undefined;
  /** The open permits that involve the user. */
  permits: PermitWithPoints[];
  tasks: Task[];
  /** In recording order. */
  unsentEntries: QueueEntry[];
}

/** One cause per permit. A failed test takes precedence over the other actions. */
function listQueueCauses({
  permits,
  unsentEntries,
}: ReminderInput): ReminderCause[] {
  const permitIds = new Set(unsentEntries.map(entry => entry.permitId));
  return [...permitIds].map(permitId => {
    const entries = unsentEntries.filter(entry => entry.permitId === permitId);
    const { action, isFailure, permitNumber } =
      entries.find(entry => entry.isFailure) ?? entries[0]!;
    const view = permits.find(({ permit }) => permit.id === permitId);
    return {
      type: isFailure ? 'unsentFailure' : 'unsentActions',
      permitId,
      permitNumber,
      equipmentCode: view?.permit.equipmentCode,
      count: entries.length,
      startedAt: Date.parse(action.deviceTime),
    };
  });
}

function listPermitCauses(
  { permit, points = [] }: PermitWithPoints,
  { tasks, userId }: ReminderInput,
): ReminderCause[] {
  const { id: permitId, number: permitNumber, equipmentCode } = permit;
  const subject = { permitId, permitNumber, equipmentCode };
  const locks = points.flatMap(point => point.locks ?? []);
  const causes: ReminderCause[] = [
    {
      ...subject,
      type: 'overdueLocks',
      count: locks.filter(lock => lock.ownerId === userId).length,
      startedAt: Date.parse(permit.plannedEnd),
    },
    {
      ...subject,
      type: 'pendingTasks',
      count: tasks.filter(task => task.permit.id === permitId).length,
      startedAt: Math.max(
        Date.parse(permit.plannedStart),
        Date.parse(permit.stateChangedAt),
      ),
    },
  ];
  return causes.filter(cause => cause.count > 0);
}

function listOccurrences(
  { startedAt, ...subject }: ReminderCause,
  now: number,
): Reminder[] {
  const { delayMinutes, intervalMinutes, repeatCount } =
    schedules[subject.type];
  const firstAt = startedAt + delayMinutes * MINUTE_MS;
  const intervalMs = intervalMinutes * MINUTE_MS;
  const pastCount = Math.max(0, Math.floor((now - firstAt) / intervalMs) + 1);
  return Array.from({ length: repeatCount }, (_, index) => ({
    ...subject,
    triggerAt: firstAt + (pastCount + index) * intervalMs,
  }));
}

/**
 * Lists the reminders after `now`, earliest first. Their times derive from the
 * data, not from `now`, so listing them again neither repeats nor postpones one.
 */
export function listReminders(input: ReminderInput, now: number): Reminder[] {
  const causes = [
    ...listQueueCauses(input),
    ...input.permits.flatMap(view => listPermitCauses(view, input)),
  ];
  return causes
    .flatMap(cause => listOccurrences(cause, now))
    .sort((a, b) => a.triggerAt - b.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
}
