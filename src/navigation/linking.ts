import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['countersign://'],
  config: {
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      ForgotPassword: 'forgot-password',
      Tabs: {
        screens: {
          Home: '',
          Inbox: 'inbox',
          MyFlows: 'my-flows',
          Leave: 'leave',
          Settings: 'settings',
        },
      },
      StartFlow: 'forms',
      FormFill: 'forms/:formId',
      FlowDetail: 'flows/:flowId',
      History: 'history',
      Management: 'team',
      ApplyLeave: 'apply-leave',
      LeaveDetail: 'leave/:requestId',
      TeamCalendar: 'team-calendar',
      Delegation: 'settings/delegation',
      Notifications: 'notifications',
      TrustedDevices: 'settings/devices',
      ChangePassword: 'settings/password',
    },
  },
};
