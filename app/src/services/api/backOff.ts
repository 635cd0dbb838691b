export interface BackOff {
  /** Runs the task after a wait that doubles each time, up to the longest. */
  later: () => void;
  reset: () => void;
}

export interface Waits {
  first: number;
  longest: number;
}

export function createBackOff(task: () => unknown, waits: Waits): BackOff {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let tries = 0;
  return {
    later() {
      if (timer !== undefined) return;
      const wait = Math.min(waits.longest, waits.first * 2 ** tries++);
      timer = setTimeout(
        () => {
          timer = undefined;
          task();
        },
        wait * (0.75 + Math.random() / 4),
      );
    },
    reset() {
      clearTimeout(timer);
      timer = undefined;
      tries = 0;
    },
  };
}
