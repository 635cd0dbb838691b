import type {Alert} from '@coffee/domain';
import type {Notifier, PushPermission} from './PushGateway';

const tapHandlers = new Set<(alert: Alert) => void>();
const showing = new Set<Notification>();

async function permission(): Promise<PushPermission> {
  if (!('Notification' in window)) return 'denied';
  const {permission: given} = Notification;
  return given === 'default' ? 'undetermined' : given;
}

export const notifier: Notifier = {
  permission,
  async requestPermission() {
    if ('Notification' in window) await Notification.requestPermission();
    return permission();
  },
  deviceToken: async () => undefined,
  async show(alert) {
    const shown = new Notification(alert.title, {
      body: `${alert.shopName}\n${alert.body}`,
      tag: `${alert.shopId} ${alert.id}`,
    });
    showing.add(shown);
    shown.onclose = (): void => void showing.delete(shown);
    shown.onclick = (): void => {
      window.focus();
      shown.close();
      tapHandlers.forEach(handler => handler(alert));
    };
  },
  clear: async () => showing.forEach(shown => shown.close()),
  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
};
