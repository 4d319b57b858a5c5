import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { runBackgroundCheck } from '@/notifications/backgroundCheck';
import { nativeAdapters } from '@/platform/native/adapters';

import { getDevApiUrl } from './apiUrl';
import { browserAdapters } from './standIns/browserAdapters';
import { localAlerts } from './standIns/localAlerts';

// Expo Go has every native module of the app except Notifee.
const adapters = Platform.OS === 'web' ? browserAdapters : { ...nativeAdapters, localAlerts };
const apiUrl = getDevApiUrl();

adapters.backgroundCheck.define(() => runBackgroundCheck(adapters, apiUrl));
registerRootComponent(() => createElement(App, { adapters, apiUrl }));
