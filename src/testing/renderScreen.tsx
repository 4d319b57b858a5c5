import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import { isValidElement, type ComponentType, type ReactElement, type ReactNode } from 'react';

import { createQueryClient } from '@/cache/queryClient';
import { i18n } from '@/locales/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import { createFakeAdapters } from '@/platform/testing/fakeAdapters';
import type { Profile } from '@/services/generated';
import { AppProviders } from '@/shell/AppProviders';
import { useLeaveDraftStore } from '@/stores/leaveDraft';
import { usePreferences } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

import { createProfile } from './factories';
import { installFakeApi, type FakeRoutes } from './fakeApi';

const ROUTE_NAMES = [
  ...['Previous', 'SignIn', 'Code', 'ForgotPassword', 'ResetPassword', 'Tabs'],
  ...['Home', 'Inbox', 'MyFlows', 'Leave', 'Settings', 'StartFlow', 'FormFill', 'FlowDetail'],
  ...['AttachmentViewer', 'History', 'Management', 'ApplyLeave', 'LeaveDetail', 'TeamCalendar'],
  ...['Delegation', 'Notifications', 'TrustedDevices', 'ChangePassword'],
];
const TESTED_ROUTE_NAME = 'Tested';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

interface EnvironmentOptions {
  routes?: FakeRoutes;
  /** Overrides of the signed-in user, or null for a signed-out app. */
  user?: Partial<Profile> | null;
  isOnline?: boolean;
  adapters?: ReturnType<typeof createFakeAdapters>;
}

notifyManager.setNotifyFunction((notify) => act(notify));

afterEach(async () => {
  cleanup();
  usePreferences.setState(usePreferences.getInitialState());
  useLeaveDraftStore.setState({ draft: null });
  await i18n.changeLanguage('en');
  await AsyncStorage.clear();
});

export function setOnline(isOnline: boolean) {
  act(() => onlineManager.setOnline(isOnline));
}

/** Sets up the fake API, session and providers. Pass `wrapper` to `render` or `renderHook`. */
export function createTestEnvironment(options: EnvironmentOptions = {}) {
  const { routes, user = {}, isOnline = true, adapters = createFakeAdapters() } = options;
  const api = installFakeApi(routes);
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  onlineManager.setOnline(isOnline);
  useSessionStore.setState({
    session: user && { token: 'test-token', user: createProfile(user) },
    endReason: null,
  });

  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders adapters={adapters} queryClient={queryClient}>
      {children}
    </AppProviders>
  );
  return { api, adapters, queryClient, wrapper };
}

/**
 * Renders a screen component, or any element, above a route named "Previous" in a real stack.
 * Every other route is empty; `getCurrentRoute` returns the one that the screen navigated to.
 */
export async function renderScreen(
  content: ComponentType<never> | ReactElement,
  { params, ...options }: EnvironmentOptions & { params?: object } = {},
) {
  const environment = createTestEnvironment(options);
  const TestedScreen = isValidElement(content) ? () => content : (content as ComponentType);
  const initialState = { routes: [{ name: 'Previous' }, { name: TESTED_ROUTE_NAME, params }] };

  render(
    <NavigationContainer ref={navigationRef} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={TESTED_ROUTE_NAME} component={TestedScreen} />
        {ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} component={EmptyScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: environment.wrapper },
  );
  await act(async () => {});

  return { ...environment, navigationRef, getCurrentRoute: () => navigationRef.getCurrentRoute() };
}
