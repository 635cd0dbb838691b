import {needsAsking, summarizeCount, toIso} from '@coffee/domain';
import type {CountLine, CountLineInput, Count, StockItem} from '@coffee/domain';
import {createStore, type StoreApi} from 'zustand';
import {newId, type Save} from '../../store';
import {carriesOn, entryFor, tallyOf, unsentLines} from './entries';
import type {Entries, Entry, Tally} from './entries';
import type {Meaning, Moment} from './recount';

/** Counts go to the outbox in a pause, so that sending never slows typing. */
const PAUSE = 1500;
/** The device stores each key just after the frame that shows it. */
const AFTER_FRAME = 40;

export interface CountSheet {
  entries: StoreApi<Entries>;
  /** Tells the sheet of the shop's draft count, as last read, and of the network. */
  follow: (draft: Count | undefined, online: boolean) => void;
  type: (item: StockItem, texts: Tally['texts']) => void;
  /** Takes the owner's answer on what a changed figure means. */
  settle: (item: StockItem, meaning: Meaning) => void;
  /** Hands what is typed to the outbox. The first count starts the draft. */
  send: () => Promise<void>;
  /** Gives the finished count's id. */
  finish: () => Promise<string>;
  discard: () => Promise<void>;
}

interface Parts {
  shopId: string;
  kept: Entries | undefined;
  keep: (entries: Entries) => Promise<void>;
  save: Save;
  now: () => number;
  onUnkept: () => void;
}

export function createCountSheet(parts: Parts): CountSheet {
  const {shopId, keep, save, now} = parts;
  const entries = createStore<Entries>(() => parts.kept ?? {});
  entries.subscribe(() =>
    setTimeout(
      () => keep(entries.getState()).catch(parts.onUnkept),
      AFTER_FRAME,
    ),
  );
  let draft: Count | undefined;
  let online = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** The item whose figure is being typed, until the next pause. */
  let typing: string | undefined;

  function put(itemId: string, entry: Entry): void {
    entries.setState({[itemId]: entry});
    clearTimeout(timer);
    timer = setTimeout(send, PAUSE);
  }

  /** A line that was cleared to be retyped keeps its moment, unless that is from an earlier draft. */
  function momentOf(line?: CountLine, entry?: Entry): Moment | undefined {
    const wasCleared =
      entry?.counted === null && draft && entry.countedAt >= draft.startedAt;
    const isOwn = entry?.sent === false || (wasCleared && !line?.countedAt);
    const {countedAt, expected = 0} = (isOwn ? entry : line) ?? {};
    return countedAt ? {countedAt, expected} : undefined;
  }

  function type(item: StockItem, texts: Tally['texts']): void {
    const line = draft?.lines.find(one => one.itemId === item.id);
    const entry = entries.getState()[item.id];
    const shown = tallyOf(item, line, entry);
    const recounted = {countedAt: toIso(now()), expected: item.balance};
    const mended = momentOf(line, entry) ?? recounted;
    const isUnsure =
      typing === item.id || carriesOn(shown.texts, texts)
        ? shown.unsure
        : needsAsking({
            moved: mended.expected !== recounted.expected,
            since: mended.countedAt,
            now: now(),
            online,
          });
    typing = item.id;
    put(item.id, {
      ...entryFor(item, texts, mended),
      unsure: isUnsure ? {mended, recounted} : undefined,
    });
  }

  function takeUnsent(): CountLineInput[] {
    clearTimeout(timer);
    typing = undefined;
    return unsentLines(entries.getState());
  }

  async function start(lines: CountLineInput[]): Promise<Count> {
    const id = newId();
    // Later saves name this draft, until a read brings the real one.
    const started: Count = {
      id,
      shopId,
      version: 1,
      status: 'draft',
      startedAt: lines.map(line => line.countedAt).sort()[0] ?? toIso(now()),
      finishedAt: null,
      lines: [],
      corrected: false,
      ...summarizeCount([]),
    };
    draft = started;
    try {
      const {startedAt} = started;
      const {reply} = await save('startCount', {id, startedAt, lines});
      return reply ?? started;
    } catch (error) {
      if (draft === started) draft = undefined;
      throw error;
    }
  }

  async function send(): Promise<void> {
    const before = entries.getState();
    const lines = takeUnsent();
    if (lines.length === 0) return;
    try {
      if (draft) await save('updateCount', {lines}, draft);
      else if (lines.some(line => line.counted !== null)) await start(lines);
    } catch {
      // They stay unsent, and go with the next pause or the finish.
      return;
    }
    entries.setState(state =>
      Object.fromEntries(
        lines.flatMap(({itemId}) => {
          const entry = state[itemId];
          return entry && entry === before[itemId]
            ? [[itemId, {...entry, sent: true}]]
            : [];
        }),
      ),
    );
  }

  return {
    entries,
    send,
    type,
    follow(next, isOnline) {
      draft = next;
      online = isOnline;
    },
    settle(item, meaning) {
      const {texts, unsure} = entries.getState()[item.id] ?? {};
      if (texts && unsure) put(item.id, entryFor(item, texts, unsure[meaning]));
    },
    async finish() {
      const lines = takeUnsent();
      const count = draft ?? (await start(lines));
      await save('finishCount', {lines}, count);
      entries.setState({}, true);
      return count.id;
    },
    async discard() {
      clearTimeout(timer);
      if (draft) await save('discardCount', {}, draft);
      entries.setState({}, true);
    },
  };
}
