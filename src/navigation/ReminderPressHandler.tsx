import { useEffect } from 'react';

import { useDependencies } from '../device/DependenciesContext';
import { useOpenPermit } from '../hooks/useOpenPermit';

/** Opens the permit of a pressed reminder, including one that launched the app. */
export function ReminderPressHandler(): null {
  const { notifications } = useDependencies();
  const openPermit = useOpenPermit();

  useEffect(
    () => notifications.subscribeToPresses(openPermit),
    [notifications, openPermit],
  );
  return null;
}
