import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDependencies } from '../device/DependenciesContext';
import type { AppNavigation } from './types';

/** Opens the permit of a pressed reminder, including one that launched the app. */
export function ReminderPressHandler(): null {
  const { notifications } = useDependencies();
  const navigation = useNavigation<AppNavigation>();

  useEffect(
    () =>
      notifications.subscribeToPresses(permitId =>
        navigation.navigate('PermitDetail', { permitId }, { pop: true }),
      ),
    [navigation, notifications],
  );
  return null;
}
