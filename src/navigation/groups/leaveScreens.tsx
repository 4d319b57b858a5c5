import { DelegationScreen } from '@/screens/Delegation/DelegationScreen';
import { ApplyLeaveScreen } from '@/screens/Leave/ApplyLeaveScreen';
import { LeaveDetailScreen } from '@/screens/Leave/LeaveDetailScreen';
import { LeaveHomeScreen } from '@/screens/Leave/LeaveHomeScreen';
import { TeamCalendarScreen } from '@/screens/Leave/TeamCalendarScreen';

import { Stack, Tab } from '../navigators';

export const leaveTab = <Tab.Screen name="Leave" component={LeaveHomeScreen} />;

export const leaveScreens = (
  <>
    <Stack.Screen name="ApplyLeave" component={ApplyLeaveScreen} />
    <Stack.Screen name="LeaveDetail" component={LeaveDetailScreen} />
    <Stack.Screen name="TeamCalendar" component={TeamCalendarScreen} />
    <Stack.Screen name="Delegation" component={DelegationScreen} />
  </>
);
