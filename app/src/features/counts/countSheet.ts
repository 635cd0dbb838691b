import {summarizeCount, toIso} from '@coffee/domain';
import type {CountLineInput, InventorySession, StockItem} from '@coffee/domain';
import {createStore, type StoreApi} from 'zustand';
import {newId, type Save} from '../../store';
import {entryFor, unsentLines, type Entries, type Tally} from './entries';

/** Counts go to the outbox in a pause, so that sending never slows typing. */
const PAUSE = 1500;
/** The device stores each key just after the frame that shows it. */
const AFTER_FRAME = 40;

export interface CountSheet {
  entries: StoreApi<Entries>;
  /** Tells the sheet of the shop's draft count, as last read. */
  follow: (draft: InventorySession | undefined) => void;
  type: (item: StockItem, texts: Tally['texts']) => void;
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
  let draft: InventorySession | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function takeUnsent(): CountLineInput[] {
    clearTimeout(timer);
    return unsentLines(entries.getState());
  }

  async function start(lines: CountLineInput[]): Promise<InventorySession> {
    const id = newId();
    // Later saves name this draft, until a read brings the real one.
    const started: InventorySession = {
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
    follow(next) {
      draft = next;
    },
    type(item, texts) {
      entries.setState({[item.id]: entryFor(item, texts, toIso(now()))});
      clearTimeout(timer);
      timer = setTimeout(send, PAUSE);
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
