import type { PushGateway } from '@/platform/pushGateway';
import type { NotificationItem } from '@/services/generated';

interface ScriptedPushGateway extends PushGateway {
  getToken(): string | null;
  /** Delivers the next message of the script, if the device is registered. */
  emitNextMessage(): void;
}

export function createScriptedPushGateway(script: NotificationItem[]): ScriptedPushGateway {
  const pendingMessages = [...script];
  const listeners = new Set<(notification: NotificationItem) => void>();
  let registeredToken: string | null = null;

  return {
    async register(token) {
      registeredToken = token;
    },
    async unregister() {
      registeredToken = null;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getToken: () => registeredToken,
    emitNextMessage() {
      const message = pendingMessages.shift();
      if (message && registeredToken) {
        listeners.forEach((listener) => listener(message));
      }
    },
  };
}
