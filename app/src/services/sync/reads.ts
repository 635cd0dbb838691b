import {LIMITS, MOST_PENDING_KEYS} from '@coffee/domain';
import {failedWith} from '../api/ApiError';
import type {Clock} from '../api/clock';
import type {Answer, Send} from '../api/transport';
import type {Storage} from '../storage/storage';
import {stuckKeys} from './edit';
import type {Outbox} from './outbox';
import {keyOf, nextCursorOf, type Read, type Snapshot} from './snapshot';
import {blankOf, standInFor, type CachedReads} from './standIns';

const MOST_CACHED_CHARACTERS = 8_000_000;
const WRITES_PER_TRIM = 25;
/** An unchanged answer is written again only this often, to keep its time. */
const REWRITE_AFTER = 50_000;

export interface Reads {
  stored: (read: Read) => Promise<Snapshot | undefined>;
  /** For a read about a record that an edit here creates: an empty answer to lay the edits over. */
  blank: (read: Read) => Snapshot | undefined;
  /** For a read never made here: the best that other cached reads can say. */
  standIn: (read: Read) => Promise<Snapshot | undefined>;
  /** Asks the server and caches its answer. Of a list it takes `pages()` pages, or all. */
  fetch: (read: Read, pages?: () => number) => Promise<Snapshot>;
  fetchPage: (read: Read, cursor: string) => Promise<Answer<unknown>>;
}

interface Parts {
  storage: Storage;
  ownerId: string;
  outbox: Outbox;
  send: Send;
  clock: Clock;
}

export function createReads(parts: Parts): Reads {
  const {storage, ownerId, outbox, send, clock} = parts;
  /** What forms are filled from is never dropped to make room. */
  const spared = new Set<string>();
  const written = new Map<string, {at: number; tick?: number}>();
  let writes = 0;

  async function ask(read: Read, cursor?: string): Promise<Answer<unknown>> {
    const {route, args, all} = read;
    const limit = all ? LIMITS.page : args.limit;
    for (;;) {
      const stuck = stuckKeys(outbox.edits());
      const pendingKeys = outbox
        .edits()
        .filter(edit => edit.shopId === args.shopId && !edit.done)
        .filter(edit => edit.tried || !stuck.has(edit.key))
        .sort((a, b) => Number(!a.tried) - Number(!b.tried))
        .slice(0, MOST_PENDING_KEYS)
        .map(edit => edit.key);
      const done = outbox.edits().filter(edit => edit.done);
      const answer = await send(route, {...args, limit, cursor}, {pendingKeys});
      // A server restored from a backup no longer has these, so they must not be shown as its own.
      const undone = done.filter(
        edit =>
          edit.shopId === args.shopId &&
          answer.tick > 0 &&
          (edit.done?.tick ?? 0) > answer.tick,
      );
      if (undone.length > 0) {
        await outbox.change(edits => edits.filter(e => !undone.includes(e)));
      }
      // An edit sent since may be in the answer or not, and would be counted twice or missed.
      const unsure = outbox
        .edits()
        .some(
          ({shopId, tried, done, key}) =>
            shopId === args.shopId &&
            tried &&
            !done &&
            !pendingKeys.includes(key) &&
            !stuck.has(key),
        );
      if (!unsure) return answer;
    }
  }

  async function keep(read: Read, snapshot?: Snapshot): Promise<void> {
    const key = keyOf(read);
    const {at = 0, answers = []} = snapshot ?? {};
    const tick = answers.at(-1)?.tick;
    const last = written.get(key);
    if (tick && last?.tick === tick && at - last.at < REWRITE_AFTER) return;
    if (read.all) spared.add(key);
    written.set(key, {at, tick});
    await storage.write(ownerId, 'reads', [[key, snapshot]]);
    if (++writes % WRITES_PER_TRIM > 0) return;
    written.clear();
    await storage.trim(ownerId, 'reads', MOST_CACHED_CHARACTERS, [...spared]);
  }

  const cachedReads =
    ({args}: Read): CachedReads =>
    async route =>
      (await storage.keys(ownerId, 'reads'))
        .filter(key => key.startsWith(`${args.shopId} ${route} `))
        .map(key => ({
          args: Object.fromEntries(JSON.parse(key.slice(key.indexOf('[')))),
          load: () => storage.get<Snapshot>(ownerId, 'reads', key),
        }));

  return {
    stored: read => storage.get(ownerId, 'reads', keyOf(read)),
    blank: read =>
      blankOf(
        read,
        outbox.edits().filter(edit => !edit.done),
      ),
    standIn: async read =>
      (await standInFor(read, cachedReads(read))) ??
      blankOf(read, outbox.edits()),
    fetchPage: ask,
    async fetch(read, pages = () => 1) {
      const answers: Answer<unknown>[] = [];
      try {
        do answers.push(await ask(read, nextCursorOf(answers)));
        while (nextCursorOf(answers) && (read.all || answers.length < pages()));
      } catch (error) {
        if (failedWith(error, 'not_found')) await keep(read);
        throw error;
      }
      const snapshot = {at: clock.now(), answers};
      // A full disk must not hide what the server said.
      keep(read, snapshot).catch(() => undefined);
      return snapshot;
    },
  };
}
