import {alertSchema, type Alert} from '@coffee/domain';
import type {z} from 'zod';

/** What it takes to open an alert. */
export const alertTarget = alertSchema.pick({
  id: true,
  shopId: true,
  kind: true,
  refId: true,
});
export type AlertTarget = z.infer<typeof alertTarget>;

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** What the platform does for alerts. */
export interface Notifier {
  permission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** The device's own push token, where the platform has one. */
  deviceToken: () => Promise<string | undefined>;
  show: (alert: Alert) => Promise<void>;
  /** Takes the app's notifications off the device. */
  clear: () => Promise<void>;
  /** Calls back when the owner taps a notification, also one that started the app. */
  onTap: (handler: (alert: AlertTarget) => void) => () => void;
}

export interface PushGateway {
  /** Gives the server a token by which a closed app can be reached. */
  register: (token: string, platform: string) => Promise<void>;
  /** Calls back once for each alert. Gives a function that stops it. */
  onReceive: (handler: (alert: Alert) => void) => () => void;
  permission: () => Promise<PushPermission>;
  /** Asks the owner, if the system still lets us. */
  requestPermission: () => Promise<PushPermission>;
  /** Hands in alerts directly. Those already shown are dropped. */
  receive: (alerts: readonly Alert[]) => Promise<void>;
}
