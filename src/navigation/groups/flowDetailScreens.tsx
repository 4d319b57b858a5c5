import { AttachmentViewerScreen } from '@/screens/AttachmentViewer/AttachmentViewerScreen';
import { FlowDetailScreen } from '@/screens/FlowDetail/FlowDetailScreen';

import { Stack } from '../navigators';

export const flowDetailScreens = (
  <>
    <Stack.Screen name="FlowDetail" component={FlowDetailScreen} />
    <Stack.Screen name="AttachmentViewer" component={AttachmentViewerScreen} />
  </>
);
