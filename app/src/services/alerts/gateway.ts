import {describeAlerts, type Alert} from '@coffee/domain';
import {Platform} from 'react-native';
import {oneAtATime} from '../../utils/oneAtATime';
import {currentWorkspace, engine} from '../engine';
import {notifier} from './notifier';
import type {PushGateway} from './PushGateway';
import {seenAlerts, type SeenAlerts} from './seen';

/** More alerts of one kind and shop than this become one notification. */
const MOST_SHOWN = 3;
const PAGE = 50;

const handlers = new Set<(alert: Alert) => void>();
const inTurn = oneAtATime();

function summarised(alerts: readonly Alert[]): Alert[] {
  const groups = new Map<string, Alert[]>();
  for (const alert of alerts) {
    const key = `${alert.shopId} ${alert.kind}`;
    groups.set(key, [...(groups.get(key) ?? []), alert]);
  }
  return [...groups.values()].flatMap(group => {
    const last = group.at(-1);
    if (!last || group.length <= MOST_SHOWN) return group;
    const title = describeAlerts(group);
    return {...last, refId: null, title, body: 'Since you last looked.'};
  });
}

async function present(
  alerts: readonly Alert[],
  seen: SeenAlerts,
): Promise<void> {
  const fresh = alerts
    .filter(alert => seen.isNew(alert) && !alert.read)
    .sort((a, b) => a.seq - b.seq);
  await seen.add(alerts);
  for (const alert of fresh) handlers.forEach(handler => handler(alert));
  if ((await notifier.permission()) !== 'granted') return;
  for (const alert of summarised(fresh)) {
    // Some phone browsers grant the permission and still refuse a page's notification.
    await notifier.show(alert).catch(() => undefined);
  }
}

export const pushGateway: PushGateway = {
  async register(token, platform) {
    await engine.session.send('registerPushToken', {token, platform});
  },
  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  permission: () => notifier.permission(),
  async requestPermission() {
    const permission = await notifier.requestPermission();
    registerDevice().catch(() => undefined);
    return permission;
  },
  receive: alerts =>
    inTurn(() => present(alerts, seenAlerts(currentWorkspace().notes))),
};

export async function registerDevice(): Promise<void> {
  if ((await notifier.permission()) !== 'granted') return;
  const token = await notifier.deviceToken();
  if (token) await pushGateway.register(token, Platform.OS);
}

async function look(openedAt: number): Promise<void> {
  const workspace = currentWorkspace();
  const seen = seenAlerts(workspace.notes);
  const alerts: Alert[] = [];
  let cursor: string | undefined;
  do {
    const {data} = await engine.session.send('listInbox', {
      limit: PAGE,
      cursor,
    });
    await seen.start(data.items, openedAt);
    alerts.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor && alerts.every(seen.isNew));
  if (workspace === currentWorkspace()) await present(alerts, seen);
}

let nextLook: Promise<void> | undefined;

/** Announces the alerts of all the owner's shops that this device has not; on a new device, only those since `openedAt`. */
export const lookForAlerts = (openedAt = engine.clock.now()): Promise<void> =>
  (nextLook ??= inTurn(() => {
    nextLook = undefined;
    return look(openedAt);
  }));
