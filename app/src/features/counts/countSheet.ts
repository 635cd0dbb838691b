import {needsAsking, spotKey, summarizeCount, toIso} from '@coffee/domain';
import type {CountLineInput, Count, MeasureSystem} from '@coffee/domain';
import {createStore, type StoreApi} from 'zustand';
import {newId, type Save} from '../../store';
import {entryFor, tallyOf, unsentLines} from './entries';
import type {Entries, Entry} from './entries';
import type {Meaning, Moment} from './recount';
import {foundAt, rowKey, type SheetRow} from './rows';
import {carriesOn, type Texts} from './slots';

/** Counts go to the outbox in a pause, so that sending never slows typing. */
const PAUSE = 1500;
/** The device stores each key just after the frame that shows it. */
const AFTER_FRAME = 40;

export interface CountSheet {
  entries: StoreApi<Entries>;
  /** Tells the sheet of the shop's draft count, as last read, and of the network. */
  follow: (draft: Count | undefined, online: boolean) => void;
  type: (row: SheetRow, texts: Texts) => void;
  /** Takes the owner's answer on what a changed figure means. */
  settle: (row: SheetRow, meaning: Meaning) => void;
  /** Takes a row's figure as counted again just now. */
  renew: (row: SheetRow) => void;
  /** Hands what is typed to the outbox. The first count starts the draft. */
  send: () => Promise<void>;
  /** Gives the finished count's id. */
  finish: () => Promise<string>;
  discard: () => Promise<void>;
}

interface Parts {
  shopId: string;
  system: MeasureSystem;
  kept: Entries | undefined;
  keep: (entries: Entries) => Promise<void>;
  save: Save;
  now: () => number;
  onUnkept: () => void;
}

export function createCountSheet(parts: Parts): CountSheet {
  const {shopId, system, keep, save, now} = parts;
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
  /** The row whose figure is being typed, until the next pause. */
  let typing: string | undefined;

  function put(
    row: SheetRow,
    texts: Texts,
    moment: Moment,
    unsure?: Entry['unsure'],
  ): void {
    const entry = {...entryFor(row.item, texts, moment, system), unsure};
    entries.setState({[rowKey(row)]: entry});
    clearTimeout(timer);
    timer = setTimeout(send, PAUSE);
  }

  const entryAt = (row: SheetRow): Entry | undefined =>
    entries.getState()[rowKey(row)];
  const present = ({item}: SheetRow): Moment => ({
    countedAt: toIso(now()),
    expected: item.balance,
  });

  /** A line that was cleared to be retyped keeps its moment, unless that is from an earlier draft. */
  function momentOf(found?: Moment, entry?: Entry): Moment | undefined {
    const wasCleared =
      entry?.counted === null && draft && entry.countedAt >= draft.startedAt;
    const moment =
      entry?.sent === false || (wasCleared && !found) ? entry : found;
    return moment && {countedAt: moment.countedAt, expected: moment.expected};
  }

  function type(row: SheetRow, texts: Texts): void {
    const entry = entryAt(row);
    const shown = tallyOf(row, entry, system);
    const recounted = present(row);
    const mended = momentOf(foundAt(row), entry) ?? recounted;
    const isUnsure =
      typing === rowKey(row) || carriesOn(shown.texts, texts)
        ? shown.unsure
        : needsAsking({
            moved: mended.expected !== recounted.expected,
            since: mended.countedAt,
            now: now(),
            online,
          });
    typing = rowKey(row);
    put(row, texts, mended, isUnsure ? {mended, recounted} : undefined);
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
        lines.map(spotKey).flatMap(key => {
          const entry = state[key];
          return entry && entry === before[key]
            ? [[key, {...entry, sent: true}]]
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
    settle(row, meaning) {
      const {texts, unsure} = entryAt(row) ?? {};
      if (texts && unsure) put(row, texts, unsure[meaning]);
    },
    renew: row =>
      put(row, tallyOf(row, entryAt(row), system).texts, present(row)),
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
