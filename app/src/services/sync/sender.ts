import {messageOf} from '../../utils/errors';
import {ApiError} from '../api/ApiError';
import {createBackOff, type Waits} from '../api/backOff';
import type {Connection} from '../api/connection';
import type {Answer, Send} from '../api/transport';
import {rulesOf} from './areas';
import {
  isDelete,
  photoOf,
  stuckKeys,
  targetOf,
  withChainedVersion,
  type Edit,
} from './edit';
import {latestOf, mergesQuietly, withMineOnTop} from './merging';
import type {Outbox} from './outbox';
import type {Photos} from './photos';
import {requestOf} from './request';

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
  outbox: Outbox;
  photos: Photos;
  send: Send;
  connection: Connection;
  waits: Waits;
  onAnswered: (edit: Edit) => void;
}

const deviceError = (thrown: unknown): ApiError =>
  new ApiError({
    code: 'device',
    message: `This device could not send the edit: ${messageOf(thrown)}`,
  });

export function createSender(parts: Parts): Sender {
  const {outbox, photos, send, connection, onAnswered} = parts;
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
    await outbox.change(edits => {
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

  async function settle(edit: Edit, answer: Answer<unknown>): Promise<void> {
    const {data: reply, tick} = answer;
    const version = (reply as {version?: number} | undefined)?.version;
    await outbox.update(edit.key, () => ({...edit, done: {tick, version}}));
    onAnswered(edit);
    tell(edit.key, {reply});
  }

  /** A form that is waiting keeps the input and shows the error, so the edit leaves the outbox. */
  const goesBackToForm = (edit: Edit): boolean =>
    waiting.has(edit.key) &&
    outbox.state.getState().correcting !== edit.key &&
    !rulesOf(edit).isOnlyCopy?.(edit);

  async function refuse(sent: Edit, error: ApiError): Promise<void> {
    const edit = {...sent, tried: false, failures: 0};
    const conflict = error.code === 'version_conflict';
    const {version} = (error.current ?? {}) as {version?: number};
    if (
      conflict &&
      version !== targetOf(edit).version &&
      mergesQuietly(latestOf(edit, outbox.edits()), error.current)
    ) {
      return outbox.change(edits => withMineOnTop(edits, edit, error.current));
    }
    if (isDelete(edit) && ['not_found', 'deleted'].includes(error.code)) {
      await outbox.update(edit.key, () => undefined);
    } else if (!conflict && goesBackToForm(edit)) {
      await outbox.update(edit.key, () => undefined);
      tell(edit.key, {error});
    } else {
      await outbox.update(edit.key, () => ({...edit, problem: error.body}));
      if (!conflict && outbox.state.getState().correcting === edit.key) {
        tell(edit.key, {error});
      } else if (waiting.has(edit.key)) {
        outbox.state.setState({asking: edit.key});
      }
    }
    onAnswered(edit);
    tell(edit.key, {});
  }

  /** Whether the outbox can go on. `isUnapplied` says that the server certainly does not have the edit. */
  async function fail(
    edit: Edit,
    error: ApiError,
    isUnapplied: boolean,
  ): Promise<boolean> {
    if (stopped) return false;
    const onDevice = error.code === 'device';
    if (
      error.isRefusal ||
      (isUnapplied && (onDevice || goesBackToForm(edit)))
    ) {
      await refuse(edit, error);
      return true;
    }
    const failures = error.code === 'internal' ? (edit.failures ?? 0) + 1 : 0;
    const problem =
      onDevice || failures >= MOST_FAILURES ? error.body : undefined;
    if (problem || failures !== (edit.failures ?? 0)) {
      await outbox.update(edit.key, () => ({...edit, failures, problem}));
    }
    if (goesBackToForm(edit) && error.code !== 'offline') {
      if (problem) outbox.state.setState({asking: edit.key});
      tell(edit.key, problem ? {} : {error});
    }
    return problem !== undefined;
  }

  /** Whether the outbox can go on. */
  async function deliver(edit: Edit, fresh: boolean): Promise<boolean> {
    let answer: Answer<unknown>;
    let hasLeft = false;
    try {
      await photos.upload(photoOf(edit));
      const request = requestOf(edit);
      hasLeft = true;
      answer = await send(edit.route, request, {idempotencyKey: edit.key});
    } catch (error) {
      if (error instanceof ApiError) {
        return fail(edit, error, fresh && error.status > 401).catch(thrown =>
          fail(edit, deviceError(thrown), error.isRefusal),
        );
      }
      return fail(edit, deviceError(error), fresh && !hasLeft);
    }
    await settle(edit, answer);
    return true;
  }

  async function run(): Promise<void> {
    let trouble: string | undefined;
    try {
      while (!stopped && connection.isOnline()) {
        again = false;
        const next = await takeNext();
        if (!next && again) continue;
        if (!next) return retry.reset();
        if (!(await deliver(next.edit, next.fresh))) break;
      }
    } catch (error) {
      // The device could not write. The edit is as it was, and goes again.
      trouble = messageOf(error);
    } finally {
      running = undefined;
      if (trouble !== outbox.state.getState().trouble) {
        outbox.state.setState({trouble});
      }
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
      await outbox.change(edits => edits);
    },
  };
}
