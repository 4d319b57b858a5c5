import { AttachmentViewerScreen } from '@/screens/AttachmentViewer/AttachmentViewerScreen';
import { FlowDetailScreen } from '@/screens/FlowDetail/FlowDetailScreen';

import { Stack } from '../navigators';

export const flowDetailScreens = (
  <>
    <Stack.Screen name="FlowDetail" component={FlowDetailScreen} />
    <Stack.Screen
      name="AttachmentViewer"
      component={AttachmentViewerScreen}
      // From iOS 26 a swipe anywhere navigates back, which conflicts with panning a zoomed file.
      options={{ fullScreenGestureEnabled: false }}
    />
  </>
);
