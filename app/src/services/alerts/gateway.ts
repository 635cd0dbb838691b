import type {Alert} from '@coffee/domain';
import {Platform} from 'react-native';
import {oneAtATime} from '../../utils/oneAtATime';
import {currentWorkspace, engine} from '../engine';
import {notifier} from './notifier';
import type {PushGateway} from './PushGateway';

/** More missed alerts of one kind than this become one summary. */
const MOST_SHOWN = 3;
const MOST_MISSED = 100;

const handlers = new Set<(alert: Alert) => void>();
const inTurn = oneAtATime();

const markOf = (shopId: string): string => `lastAlert ${shopId}`;
const lastShown = (shopId: string): number | undefined =>
  currentWorkspace().notes.state.getState()[markOf(shopId)] as
    number | undefined;

function summarised(alerts: Alert[], kind: Alert['kind']): Alert[] {
  const some = alerts.filter(alert => alert.kind === kind);
  const last = some.at(-1);
  if (!last || some.length <= MOST_SHOWN) return some;
  const count = some.length < MOST_MISSED ? some.length : `${MOST_MISSED}+`;
  const title = `${count} ${kind === 'low_stock' ? 'low-stock alerts' : 'low ratings'}`;
  return [{...last, refId: null, title, body: 'Since you last looked.'}];
}

async function present(alerts: readonly Alert[]): Promise<void> {
  const fresh = alerts
    .filter(alert => alert.seq > (lastShown(alert.shopId) ?? 0))
    .sort((a, b) => a.seq - b.seq);
  for (const [shopId, seq] of new Map(fresh.map(a => [a.shopId, a.seq]))) {
    await currentWorkspace().notes.set(markOf(shopId), seq);
  }
  const allowed = (await notifier.permission()) === 'granted';
  for (const alert of [
    ...summarised(fresh, 'low_stock'),
    ...summarised(fresh, 'low_rating'),
  ]) {
    handlers.forEach(handler => handler(alert));
    // Some phone browsers grant the permission and still refuse a page's notification.
    if (allowed) await notifier.show(alert).catch(() => undefined);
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
  receive: alerts => inTurn(() => present(alerts)),
};

export async function registerDevice(): Promise<void> {
  if ((await notifier.permission()) !== 'granted') return;
  const token = await notifier.deviceToken();
  if (token) await pushGateway.register(token, Platform.OS);
}

/** Shows what a shop raised while the app was away; on a new device, only since it was opened. */
export const catchUp = (shopId: string, openedAt: number): Promise<void> =>
  inTurn(async () => {
    const after = lastShown(shopId);
    const {data} = await engine.session.send('listAlerts', {
      shopId,
      after,
      limit: MOST_MISSED,
    });
    if (after === undefined) {
      const old = data.items.find(a => Date.parse(a.createdAt) <= openedAt);
      await currentWorkspace().notes.set(markOf(shopId), old?.seq ?? 0);
    }
    await present(data.items);
  });
