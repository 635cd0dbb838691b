import {DAY, HOUR, MINUTE} from '@coffee/domain';
import type {Services} from '../../services';

const ROUND_EVERY = 5000;
const FIRST_WAIT = MINUTE / 2;

/** An alert that could not be delivered in this time stays in the inbox alone. */
export const GIVE_UP_AFTER = DAY;

export const waitAfter = (failures: number): number =>
  Math.min(FIRST_WAIT * 2 ** (failures - 1), HOUR);

export type Warn = (message: string) => void;

/** Takes alerts to an owner whose app is closed. What is due is kept in the database. */
export interface Courier {
  /** Delivers what is due, after any round under way. */
  flush: () => Promise<void>;
  /** Resolves when the round under way has ended. */
  stop: () => Promise<void>;
}

/** Runs rounds one after another: now, every few seconds, and at each new alert. */
export function startCourier(
  {events}: Services,
  warn: Warn,
  deliverDue: (stopping: AbortSignal) => Promise<void>,
): Courier {
  const stopping = new AbortController();
  let round = Promise.resolve();
  let queued = false;
  function flush(): Promise<void> {
    if (queued) return round;
    queued = true;
    round = round
      .then(() => {
        queued = false;
        return deliverDue(stopping.signal);
      })
      .catch((error: Error) =>
        warn(`Alerts were not delivered: ${error.message}`),
      );
    return round;
  }
  const wake = (): void => void flush();
  const timer = setInterval(wake, ROUND_EVERY).unref();
  events.on('alert', wake);
  wake();
  return {
    flush,
    stop: () => {
      clearInterval(timer);
      events.off('alert', wake);
      stopping.abort();
      return round;
    },
  };
}
