import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** Navigates from outside a screen, for example after a tap on an alert. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
