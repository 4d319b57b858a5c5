import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import { createFakeAdapters } from '@/platform/testing/fakeAdapters';
import type { Profile } from '@/services/generated';

import { createProfile } from './factories';
import { neverRespond, type FakeRoutes } from './fakeApi';
import { installFakeWebSocket } from './fakeWebSocket';
import { createTestEnvironment } from './renderScreen';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

export async function setAppState(state: AppStateStatus) {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

/** Returns the adapters of a phone on which the user is signed in. */
export async function createSignedInAdapters(user: Partial<Profile> = {}) {
  const adapters = createFakeAdapters();
  const session = { token: 'stored-token', user: createProfile(user) };
  await AsyncStorage.setItem('installation', 'true');
  await adapters.secureStorage.setItem('session', JSON.stringify(session));
  return adapters;
}

interface AppOptions {
  /** Defaults to a phone with a stored session. */
  adapters?: ReturnType<typeof createFakeAdapters>;
  routes?: FakeRoutes;
}

/** Launches the whole app on fake timers. A request without a route stays pending. */
export async function renderApp({ adapters, routes }: AppOptions = {}) {
  installFakeWebSocket();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const environment = createTestEnvironment({
    user: null,
    adapters: adapters ?? (await createSignedInAdapters()),
    routes: { '.+': neverRespond, ...routes },
  });

  render(<App adapters={environment.adapters} apiUrl="https://countersign.test" />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => {});
  return { ...environment, getCurrentRoute: () => navigationRef.getCurrentRoute() };
}
