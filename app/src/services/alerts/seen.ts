import type {Alert} from '@coffee/domain';
import type {Kept} from '../sync/workspace';

const SINCE = 'alertsSince';

/** Which alerts this device has met, so that it announces each once. */
export interface SeenAlerts {
  /** Takes the first alerts that a device reads, newest first. Those from before it was opened are old. */
  start: (newest: readonly Alert[], openedAt: number) => Promise<void>;
  isNew: (alert: Alert) => boolean;
  add: (alerts: readonly Alert[]) => Promise<void>;
}

const markOf = (alert: Alert): string => `lastAlert ${alert.shopId}`;
const timeOf = (alert: Alert): number => Date.parse(alert.createdAt);

export function seenAlerts(notes: Kept): SeenAlerts {
  const noted = (key: string): number | undefined =>
    notes.state.getState()[key] as number | undefined;
  return {
    async start(newest, openedAt) {
      if (noted(SINCE) !== undefined) return;
      await notes.set(
        SINCE,
        newest.map(timeOf).find(at => at <= openedAt) ?? 0,
      );
    },
    isNew(alert) {
      const last = noted(markOf(alert));
      return last === undefined
        ? timeOf(alert) > (noted(SINCE) ?? 0)
        : alert.seq > last;
    },
    async add(alerts) {
      for (const alert of alerts) {
        if (alert.seq > (noted(markOf(alert)) ?? 0))
          await notes.set(markOf(alert), alert.seq);
      }
    },
  };
}
