import {LIMITS, MOST_PENDING_KEYS} from '@coffee/domain';
import type {Page} from '@coffee/domain';
import {failedWith} from '../api/ApiError';
import type {Clock} from '../api/clock';
import type {Args, ReadRoute} from '../api/routes';
import type {Answer, Send} from '../api/transport';
import type {Storage} from '../storage/storage';
import {stuckKeys} from './edit';
import type {Queue} from './queue';

const MOST_CACHED_CHARACTERS = 8_000_000;
const WRITES_PER_TRIM = 25;
/** An unchanged answer is written again only this often, to keep its time. */
const REWRITE_AFTER = 50_000;

export interface Read {
  route: ReadRoute;
  /** With the shop's id, where the route is about one. */
  args: Args;
  /** Every page of a list. */
  all?: boolean;
}

/** What a read last gave: one answer, or one for each page. */
export interface Snapshot {
  at: number;
  answers: Answer<unknown>[];
}

export interface Reads {
  stored: (read: Read) => Promise<Snapshot | undefined>;
  /** Every cached read of a route in a shop, newest first. */
  storedOf: (route: ReadRoute, shopId: unknown) => AsyncIterable<Snapshot>;
  /** Asks the server and caches its answer. Of a list it takes `pages()` pages, or all. */
  fetch: (read: Read, pages?: () => number) => Promise<Snapshot>;
  fetchPage: (read: Read, cursor: string) => Promise<Answer<unknown>>;
}

export function keyOf({route, args, all}: Read): string {
  const given = Object.entries(args)
    .filter(([name, value]) => value !== undefined && name !== 'shopId')
    .sort(([a], [b]) => (a < b ? -1 : 1));
  return `${args.shopId ?? ''} ${route} ${all ? 'all' : ''}${JSON.stringify(given)}`;
}

export const nextCursorOf = (answers: Answer<unknown>[]): string | undefined =>
  (answers.at(-1)?.data as Partial<Page<unknown>> | undefined)?.nextCursor ??
  undefined;

interface Parts {
  storage: Storage;
  ownerId: string;
  queue: Queue;
  send: Send;
  clock: Clock;
}

export function createReads(parts: Parts): Reads {
  const {storage, ownerId, queue, send, clock} = parts;
  /** What forms are filled from is never dropped to make room. */
  const spared = new Set<string>();
  const written = new Map<string, {at: number; revision?: number}>();
  let writes = 0;

  async function ask(read: Read, cursor?: string): Promise<Answer<unknown>> {
    const {route, args, all} = read;
    const limit = all ? LIMITS.page : args.limit;
    for (;;) {
      const stuck = stuckKeys(queue.edits());
      const pendingKeys = queue
        .edits()
        .filter(edit => edit.shopId === args.shopId && !edit.done)
        .filter(edit => edit.tried || !stuck.has(edit.key))
        .sort((a, b) => Number(!a.tried) - Number(!b.tried))
        .slice(0, MOST_PENDING_KEYS)
        .map(edit => edit.key);
      const answer = await send(route, {...args, limit, cursor}, {pendingKeys});
      // An edit sent since may be in the answer or not, and would be counted twice or missed.
      const unsure = queue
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
    const revision = answers.at(-1)?.revision;
    const last = written.get(key);
    if (revision && last?.revision === revision && at - last.at < REWRITE_AFTER)
      return;
    if (read.all) spared.add(key);
    written.set(key, {at, revision});
    await storage.write(ownerId, 'reads', [[key, snapshot]]);
    if (++writes % WRITES_PER_TRIM > 0) return;
    written.clear();
    await storage.trim(ownerId, 'reads', MOST_CACHED_CHARACTERS, [...spared]);
  }

  return {
    stored: read => storage.get(ownerId, 'reads', keyOf(read)),
    async *storedOf(route, shopId) {
      for (const key of await storage.keys(ownerId, 'reads')) {
        const snapshot =
          key.startsWith(`${shopId} ${route} `) &&
          (await storage.get<Snapshot>(ownerId, 'reads', key));
        if (snapshot) yield snapshot;
      }
    },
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
