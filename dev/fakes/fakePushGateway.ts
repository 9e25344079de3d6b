import type { Alert } from '@streamside/domain/notifications/alert';

import type { PushGateway } from '@/platform/pushGateway';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

interface FakePushGateway extends PushGateway {
  state: { isRegistered: boolean };
  /** Delivers the scripted alerts, in order, as if they had been pushed. */
  emitAlerts(alerts: Alert[]): void;
}

export function createFakePushGateway(): FakePushGateway {
  const listeners = new Set<(alert: Alert) => void>();
  const state = { isRegistered: false };
  return {
    state,
    async register() {
      state.isRegistered = true;
      return FAKE_PUSH_TOKEN;
    },
    async unregister() {
      state.isRegistered = false;
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitAlerts(alerts) {
      for (const alert of alerts) listeners.forEach((listener) => listener(alert));
    },
  };
}
