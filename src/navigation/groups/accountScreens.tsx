import { NotificationsScreen } from '@/screens/Notifications/NotificationsScreen';
import { ChangePasswordScreen } from '@/screens/Settings/ChangePasswordScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { TrustedDevicesScreen } from '@/screens/Settings/TrustedDevicesScreen';
import { ChooseNewPasswordScreen } from '@/screens/SignIn/ChooseNewPasswordScreen';
import { CodeScreen } from '@/screens/SignIn/CodeScreen';
import { ForgotPasswordScreen } from '@/screens/SignIn/ForgotPasswordScreen';
import { ResetPasswordScreen } from '@/screens/SignIn/ResetPasswordScreen';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';

import { Stack, Tab } from '../navigators';

export const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);

export const passwordChangeScreens = (
  <Stack.Screen name="ChooseNewPassword" component={ChooseNewPasswordScreen} />
);

export const settingsTab = <Tab.Screen name="Settings" component={SettingsScreen} />;

export const accountScreens = (
  <>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="TrustedDevices" component={TrustedDevicesScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
  </>
);
