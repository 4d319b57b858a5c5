import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { getReleaseApiUrl } from '@/config/apiUrl';
import { runBackgroundCheck } from '@/notifications/backgroundCheck';
import { nativeAdapters } from '@/platform/native/adapters';
import { createLocalAlerts } from '@/platform/native/localAlerts';

const adapters = { ...nativeAdapters, localAlerts: createLocalAlerts() };
const apiUrl = getReleaseApiUrl();

adapters.backgroundCheck.define(() => runBackgroundCheck(adapters, apiUrl));
registerRootComponent(() => createElement(App, { adapters, apiUrl }));
