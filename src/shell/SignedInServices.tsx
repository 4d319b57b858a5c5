import { useAlerts } from '@/notifications/useAlerts';
import { useRealtime } from '@/realtime/useRealtime';
import { AlertPermissionSheet } from '@/screens/Notifications/components/AlertPermissionSheet';
import { useSessionUpkeep } from '@/session/useSessionUpkeep';

/** Runs what a signed-in app needs on every screen. Mount it once the navigator is ready. */
export function SignedInServices() {
  useSessionUpkeep();
  useRealtime();
  useAlerts();
  return <AlertPermissionSheet />;
}
