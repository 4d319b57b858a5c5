import type { NotificationItem } from '@/services/generated';

/** Delivers the signed-in user's notifications to this device. */
export interface PushGateway {
  /** Associates `token` with this device, so that messages can be addressed to it. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** Calls `listener` with each new notification. Returns the function that unsubscribes. */
  onMessage(listener: (notification: NotificationItem) => void): () => void;
}
