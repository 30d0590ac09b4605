import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { AppStackParams, AuthStackParams } from './types';

export const AppStack = createNativeStackNavigator<AppStackParams>();

export const AuthStack = createNativeStackNavigator<AuthStackParams>();
