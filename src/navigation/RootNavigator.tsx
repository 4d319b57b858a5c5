import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useColorScheme } from 'react-native';

import { useSessionPhase } from '@/stores/session';
import { useThemeColors } from '@/theme/colors';

import { accountScreens, passwordChangeScreens, signedOutScreens } from './groups/accountScreens';
import { flowDetailScreens } from './groups/flowDetailScreens';
import { formFillScreens } from './groups/formFillScreens';
import { leaveScreens } from './groups/leaveScreens';
import { listScreens } from './groups/listScreens';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { Stack } from './navigators';
import { TabNavigator } from './TabNavigator';

const SCREENS_BY_PHASE = {
  signedOut: signedOutScreens,
  passwordChangeRequired: passwordChangeScreens,
  signedIn: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {listScreens}
      {formFillScreens}
      {flowDetailScreens}
      {leaveScreens}
      {accountScreens}
    </>
  ),
};

function useNavigationTheme(): Theme {
  const { primary, background, card, text, divider } = useThemeColors();
  return {
    ...DefaultTheme,
    dark: useColorScheme() === 'dark',
    colors: { primary, background, card, text, border: divider, notification: primary },
  };
}

export function RootNavigator({ onReady }: { onReady?: () => void }) {
  const phase = useSessionPhase();
  const theme = useNavigationTheme();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        // Opens a deep link that started the app once the user has signed in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {SCREENS_BY_PHASE[phase]}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
