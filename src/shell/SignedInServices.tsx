import { useState } from 'react';

import { useAlerts } from '@/notifications/useAlerts';
import { useRealtime } from '@/realtime/useRealtime';
import { AlertPermissionSheet } from '@/screens/Notifications/components/AlertPermissionSheet';
import { useSessionRefresh } from '@/session/useSessionRefresh';

/** Runs what a signed-in app needs on every screen. Mount it together with the screens. */
export function SignedInServices({ isNavigatorReady }: { isNavigatorReady: boolean }) {
  // Read while rendering, which precedes the effects in which the screens send their requests.
  const [firstRequestAt] = useState(Date.now);
  useSessionRefresh();
  useRealtime(firstRequestAt);
  return isNavigatorReady && <Alerts />;
}

/** A pressed alert navigates, so this needs a ready navigator. */
function Alerts() {
  useAlerts();
  return <AlertPermissionSheet />;
}
