import { useSyncExternalStore, type ReactElement } from 'react';
import { formatTimestamp } from '../../src/i18n/format';
import type { SimulatedNotifications } from '../standIns/SimulatedNotifications';

export function ReminderPanel({
  notifications,
}: {
  notifications: SimulatedNotifications;
}): ReactElement {
  const scheduled = useSyncExternalStore(
    listener => notifications.subscribeToChanges(listener),
    () => notifications.scheduled,
  );

  return (
    <section>
      <h2>Scheduled reminders</h2>
      <div className="button-grid">
        {scheduled.map(({ id, title, body, triggerAt, permitId }) => (
          <button
            key={id}
            title={body}
            onClick={() => notifications.pressNotification(permitId)}
          >
            {formatTimestamp(triggerAt)} · {title}
          </button>
        ))}
      </div>
      {scheduled.length === 0 && <p>None.</p>}
    </section>
  );
}
