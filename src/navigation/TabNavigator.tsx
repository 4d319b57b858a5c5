import { useDashboard } from '@/hooks/dashboard';
import { DashboardScreen } from '@/screens/Dashboard/DashboardScreen';
import { InboxScreen } from '@/screens/Inbox/InboxScreen';
import { MyFlowsScreen } from '@/screens/MyFlows/MyFlowsScreen';

import { FloatingTabBar } from './FloatingTabBar';
import { settingsTab } from './groups/accountScreens';
import { leaveTab } from './groups/leaveScreens';
import { Tab } from './navigators';

export function TabNavigator() {
  const counts = useDashboard().data?.inboxCounts;
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Home" component={DashboardScreen} />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{ tabBarBadge: counts && counts.flow + counts.leave }}
      />
      <Tab.Screen name="MyFlows" component={MyFlowsScreen} />
      {leaveTab}
      {settingsTab}
    </Tab.Navigator>
  );
}
