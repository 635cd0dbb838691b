import {useRef, useState} from 'react';
import {isOnItsWay, messageOf} from './errors';
import {dismissToast} from './toast';

export interface Action {
  /** Runs the task unless one is under way, and keeps what it throws as `error`. */
  run: (task: () => unknown) => Promise<void>;
  retry: () => Promise<void>;
  /** Up to date inside the task itself, unlike `busy`. */
  isRunning: () => boolean;
  /** Whether a task that failed has left an edit which will be sent all the same. */
  isOnItsWay: () => boolean;
  busy: boolean;
  error: string | undefined;
}

export function useAction(): Action {
  const running = useRef(false);
  const last = useRef<() => unknown>(() => undefined);
  const failures = useRef<unknown[]>([]);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function run(task: () => unknown): Promise<void> {
    if (running.current) return;
    running.current = true;
    last.current = task;
    setBusy(true);
    setError(undefined);
    try {
      await task();
    } catch (failure) {
      failures.current.push(failure);
      // A toast would cover the error.
      dismissToast();
      setError(messageOf(failure));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return {
    run,
    retry: () => run(last.current),
    isRunning: () => running.current,
    isOnItsWay: () => failures.current.some(isOnItsWay),
    busy,
    error,
  };
}
