import { createNavigationContainerRef } from '@react-navigation/native';

import type { AppStackParams } from './types';

/** Navigates from code that runs outside a screen. */
export const navigationRef = createNavigationContainerRef<AppStackParams>();
