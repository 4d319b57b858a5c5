import { DashboardScreen } from '@/screens/Dashboard/DashboardScreen';

import { Tab } from '../navigators';

export const listTabs = <Tab.Screen name="Home" component={DashboardScreen} />;

export const listScreens = <></>;
