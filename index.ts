import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { getReleaseApiUrl } from '@/config/apiUrl';
import { nativeAdapters } from '@/platform/native/adapters';
import { createLocalAlerts } from '@/platform/native/localAlerts';

const adapters = { ...nativeAdapters, localAlerts: createLocalAlerts() };
const apiUrl = getReleaseApiUrl();

registerRootComponent(() => createElement(App, { adapters, apiUrl }));
