import {createStore, type StoreApi} from 'zustand/vanilla';
import {oneAtATime} from '../../utils/oneAtATime';
import type {Entry, Storage} from '../storage/storage';
import type {Edit} from './edit';

/** Edits that the server has are kept for laying over older cached reads: this many. */
const MOST_DONE = 200;

export interface OutboxState {
  edits: readonly Edit[];
  /** A refused edit that is open in its form again. */
  correcting?: string;
  /** An edit just saved that needs the owner's choice now. */
  asking?: string;
  /** Why the device cannot store how its edits fare, which stops them all. */
  trouble?: string;
}

export interface Outbox {
  state: StoreApi<OutboxState>;
  edits: () => readonly Edit[];
  find: (key: string | undefined) => Edit | undefined;
  /** Changes the list on disk, and only then in memory. */
  change: (to: (edits: readonly Edit[]) => readonly Edit[]) => Promise<void>;
  /** Replaces one edit, or removes it for `undefined`. */
  update: (key: string, to: (edit: Edit) => Edit | undefined) => Promise<void>;
}

function withoutOldest(edits: readonly Edit[]): readonly Edit[] {
  let extra = edits.filter(edit => edit.done).length - MOST_DONE;
  return extra > 0 ? edits.filter(edit => !edit.done || extra-- <= 0) : edits;
}

export async function openOutbox(
  storage: Storage,
  ownerId: string,
): Promise<Outbox> {
  const stored = await storage.all<Edit>(ownerId, 'edits');
  const state = createStore<OutboxState>(() => ({
    edits: stored.map(([, edit]) => edit).sort((a, b) => a.seq - b.seq),
  }));
  const edits = (): readonly Edit[] => state.getState().edits;
  const inTurn = oneAtATime();

  const change: Outbox['change'] = to =>
    inTurn(async () => {
      const before = new Set(edits());
      const after = withoutOldest(to(edits()));
      const kept = new Set(after.map(edit => edit.key));
      const entries = [
        ...edits()
          .filter(edit => !kept.has(edit.key))
          .map((edit): Entry => [edit.key, undefined]),
        ...after
          .filter(edit => !before.has(edit))
          .map((edit): Entry => [edit.key, edit]),
      ];
      if (entries.length === 0) return;
      await storage.write(ownerId, 'edits', entries);
      // Neither mark outlives its edit.
      const unsolved = (key?: string): string | undefined =>
        after.find(edit => edit.key === key && !edit.done)?.key;
      state.setState(({correcting, asking}) => ({
        edits: after,
        correcting: unsolved(correcting),
        asking: unsolved(asking),
      }));
    });

  return {
    state,
    edits,
    change,
    find: key => edits().find(edit => edit.key === key),
    update: (key, to) =>
      change(all =>
        all.flatMap(edit => (edit.key === key ? (to(edit) ?? []) : edit)),
      ),
  };
}
