import { HistoryScreen } from '@/screens/History/HistoryScreen';
import { ManagementScreen } from '@/screens/Management/ManagementScreen';
import { StartFlowScreen } from '@/screens/StartFlow/StartFlowScreen';

import { Stack } from '../navigators';

export const listScreens = (
  <>
    <Stack.Screen name="StartFlow" component={StartFlowScreen} />
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="Management" component={ManagementScreen} />
  </>
);
