/** Smaller changes are the network's delay, not the clock's. */
const WORTH_KEEPING = 1000;

export interface Clock {
  /** The server's time, as nearly as this device knows it. */
  now: () => number;
  /** Like `now`, but later than the stamp before, so that entries keep their order. */
  stamp: () => number;
  restore: (offset: number) => void;
  observe: (serverTime: number) => void;
}

export function createClock(
  deviceTime: () => number,
  keep: (offset: number) => void,
): Clock {
  let offset = 0;
  let kept = 0;
  let lastStamp = 0;
  const now = (): number => deviceTime() + offset;
  return {
    now,
    stamp() {
      const jitter = lastStamp - now();
      lastStamp = jitter >= 0 && jitter < WORTH_KEEPING ? lastStamp + 1 : now();
      return lastStamp;
    },
    restore(stored) {
      offset = kept = stored;
    },
    observe(serverTime) {
      offset = serverTime - deviceTime();
      if (Math.abs(offset - kept) > WORTH_KEEPING) keep((kept = offset));
    },
  };
}
