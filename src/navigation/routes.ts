import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type MyFlowsStatus = 'draft' | 'pending' | 'completed' | 'rejected';

export type TabParamList = {
  Home: undefined;
  Inbox: { kind?: 'flow' | 'leave'; formId?: string; search?: string } | undefined;
  MyFlows:
    { status?: MyFlowsStatus; formId?: string; startDate?: string; search?: string } | undefined;
  Leave: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Code: { challenge: string; email: string };
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { challenge: string; email: string };
  ChooseNewPassword: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  StartFlow: undefined;
  FormFill: { formId: string; flowId?: string };
  FlowDetail: { flowId: string; fromInbox?: boolean };
  AttachmentViewer: {
    attachment: { id: string; name: string; mimeType: string; sizeBytes: number };
  };
  History: undefined;
  Management: undefined;
  ApplyLeave: undefined;
  LeaveDetail: { requestId: string; fromInbox?: boolean };
  TeamCalendar: undefined;
  Delegation: undefined;
  Notifications: undefined;
  TrustedDevices: undefined;
  ChangePassword: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

// Types `useNavigation()` everywhere. A tab is reachable by its own name only from another tab.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList, TabParamList {}
  }
}
