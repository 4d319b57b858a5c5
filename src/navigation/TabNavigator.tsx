import { FloatingTabBar } from './FloatingTabBar';
import { settingsTab } from './groups/accountScreens';
import { leaveTab } from './groups/leaveScreens';
import { listTabs } from './groups/listScreens';
import { Tab } from './navigators';

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      {listTabs}
      {leaveTab}
      {settingsTab}
    </Tab.Navigator>
  );
}
