import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type MyFlowsStatus = 'draft' | 'pending' | 'completed' | 'rejected';

export type TabParamList = {
  Home: undefined;
  Inbox: undefined;
  MyFlows: { status?: MyFlowsStatus } | undefined;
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
  History: { startDate?: string; endDate?: string } | undefined;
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

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
