import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { OverlayProvider } from '../components/OverlayProvider';
import { useConnectionLifecycle } from '../hooks/useConnectionLifecycle';
import { useAppSelector } from '../redux/hooks';
import { selectSessionStatus } from '../redux/session/selectors';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { StopWorkAlarms } from '../screens/StopWorkAlarm/StopWorkAlarms';
import { darkColors, lightColors } from '../theme/colors';
import { useIsDarkMode } from '../theme/DarkModeContext';
import { AppNavigator } from './AppNavigator';
import { AuthNavigator } from './AuthNavigator';
import { navigationRef } from './navigationRef';
import { ReminderPressHandler } from './ReminderPressHandler';
import { useLaunchTag } from './useLaunchTag';

const lightTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: lightColors.background },
};

const darkTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: darkColors.background },
};

export function RootNavigator(): ReactElement {
  const sessionStatus = useAppSelector(selectSessionStatus);
  const theme = useIsDarkMode() ? darkTheme : lightTheme;
  useConnectionLifecycle();
  useLaunchTag();

  if (sessionStatus === 'restoring') {
    return <LaunchScreen />;
  }

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <OverlayProvider>
        {sessionStatus === 'signedIn' ? <AppNavigator /> : <AuthNavigator />}
        {sessionStatus === 'signedIn' && <StopWorkAlarms />}
        {sessionStatus === 'signedIn' && <ReminderPressHandler />}
      </OverlayProvider>
    </NavigationContainer>
  );
}
