import {ApiError} from '../api/ApiError';
import {createBackOff, type Waits} from '../api/backOff';
import type {Connection} from '../api/connection';
import type {Send} from '../api/transport';
import {rulesOf} from './areas';
import {
  isDelete,
  photoOf,
  stuckKeys,
  targetOf,
  withChainedVersion,
  type Edit,
} from './edit';
import {mergesQuietly, rebased} from './merging';
import type {Photos} from './photos';
import type {Queue} from './queue';

/** An edit that the server keeps failing on goes to the owner, so that those behind it can go. */
const MOST_FAILURES = 5;

/** What a form that waits on an edit is told. With neither field, the edit waits in the outbox. */
export interface Outcome {
  reply?: unknown;
  error?: ApiError;
}

export interface Sender {
  /** Sends what can go, in order. Resolves when nothing more can go for now. */
  flush: () => Promise<void>;
  /** Sends, and tells how one edit fared. */
  outcomeOf: (key: string) => Promise<Outcome>;
  stop: () => Promise<void>;
}

interface Parts {
  queue: Queue;
  photos: Photos;
  send: Send;
  connection: Connection;
  waits: Waits;
  onAnswered: (edit: Edit) => void;
}

export function createSender(parts: Parts): Sender {
  const {queue, photos, send, connection, onAnswered} = parts;
  const retry = createBackOff(flush, parts.waits);
  const waiting = new Map<string, ((outcome: Outcome) => void)[]>();
  let running: Promise<void> | undefined;
  let again = false;
  let stopped = false;

  function tell(key: string, outcome: Outcome): void {
    waiting.get(key)?.forEach(resolve => resolve(outcome));
    waiting.delete(key);
  }

  /** Marks the next edit as tried before it goes, so that a restart repeats the same request. */
  async function takeNext(): Promise<{edit: Edit; fresh: boolean} | undefined> {
    let taken: {edit: Edit; fresh: boolean} | undefined;
    await queue.change(edits => {
      const stuck = stuckKeys(edits);
      const next = edits.find(edit => !edit.done && !stuck.has(edit.key));
      if (!next) return edits;
      const edit = next.tried
        ? next
        : {...withChainedVersion(next, edits), tried: true};
      taken = {edit, fresh: !next.tried};
      return edits.map(one => (one === next ? edit : one));
    });
    return taken;
  }

  async function settle(
    edit: Edit,
    reply: unknown,
    revision: number,
  ): Promise<void> {
    const version = (reply as {version?: number} | undefined)?.version;
    await queue.update(edit.key, () => ({...edit, done: {revision, version}}));
    onAnswered(edit);
    tell(edit.key, {reply});
  }

  /** A form that is waiting keeps the input and shows the error, so the edit leaves the outbox. */
  const goesBackToForm = (edit: Edit): boolean =>
    waiting.has(edit.key) &&
    queue.state.getState().correcting !== edit.key &&
    !rulesOf(edit).isOnlyCopy?.(edit);

  async function refuse(sent: Edit, error: ApiError): Promise<void> {
    const edit = {...sent, tried: false, failures: 0};
    const conflict = error.code === 'version_conflict';
    const {version} = (error.current ?? {}) as {version?: number};
    if (
      conflict &&
      version !== targetOf(edit).version &&
      mergesQuietly(edit, error.current)
    ) {
      return queue.update(edit.key, () => rebased(edit, error.current));
    }
    if (isDelete(edit) && ['not_found', 'deleted'].includes(error.code)) {
      await queue.update(edit.key, () => undefined);
    } else if (!conflict && goesBackToForm(edit)) {
      await queue.update(edit.key, () => undefined);
      tell(edit.key, {error});
    } else {
      await queue.update(edit.key, () => ({...edit, problem: error.body}));
      if (!conflict && queue.state.getState().correcting === edit.key) {
        tell(edit.key, {error});
      } else if (waiting.has(edit.key)) {
        queue.state.setState({asking: edit.key});
      }
    }
    onAnswered(edit);
    tell(edit.key, {});
  }

  /** Whether the queue can go on. */
  async function deliver(edit: Edit, fresh: boolean): Promise<boolean> {
    try {
      await photos.upload(photoOf(edit));
      const {data, revision} = await send(
        edit.route,
        {...edit.args, shopId: edit.shopId},
        {idempotencyKey: edit.key},
      );
      await settle(edit, data, revision);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (stopped) return false;
      const failures = error.code === 'internal' ? (edit.failures ?? 0) + 1 : 0;
      const rolledBack = fresh && error.status > 401;
      if (error.isRefusal || (rolledBack && goesBackToForm(edit))) {
        await refuse(edit, error);
        return true;
      }
      const problem = failures >= MOST_FAILURES ? error.body : undefined;
      if (failures !== (edit.failures ?? 0)) {
        await queue.update(edit.key, () => ({...edit, failures, problem}));
      }
      if (goesBackToForm(edit) && error.code !== 'offline') {
        tell(edit.key, {error});
      }
      return problem !== undefined;
    }
  }

  async function run(): Promise<void> {
    try {
      while (!stopped && connection.isOnline()) {
        again = false;
        const next = await takeNext();
        if (!next && again) continue;
        if (!next) return retry.reset();
        if (!(await deliver(next.edit, next.fresh))) break;
      }
    } catch {
      // The device could not write. The edit is as it was, and goes again.
    } finally {
      running = undefined;
      for (const key of [...waiting.keys()]) tell(key, {});
    }
    if (!stopped) retry.later();
  }

  function flush(): Promise<void> {
    again = true;
    return (running ??= Promise.resolve().then(run));
  }

  const unsubscribe = connection.state.subscribe(({online}) => {
    if (online) flush();
  });

  return {
    flush,
    outcomeOf(key) {
      if (!connection.isOnline()) return Promise.resolve({});
      return new Promise(resolve => {
        waiting.set(key, [...(waiting.get(key) ?? []), resolve]);
        flush();
      });
    },
    async stop() {
      stopped = true;
      unsubscribe();
      retry.reset();
      await queue.change(edits => edits);
    },
  };
}
