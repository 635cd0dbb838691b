import type {Topic} from '@coffee/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {signedOutError} from '../api/ApiError';
import type {Waits} from '../api/backOff';
import type {Clock} from '../api/clock';
import type {Connection} from '../api/connection';
import {topicsOf} from '../api/routes';
import type {Send} from '../api/transport';
import type {Storage} from '../storage/storage';
import type {Surroundings} from './area';
import type {Edit} from './edit';
import {createPhotos, type Photos} from './photos';
import {openOutbox, type Outbox} from './outbox';
import {createReads, type Reads} from './reads';
import {createResolutions, type Resolutions} from './resolutions';
import {createSave, type Save} from './saving';
import {createSender} from './sender';

/** Small values that are read at once and written through to the disk. */
export interface Kept {
  state: StoreApi<Readonly<Record<string, unknown>>>;
  set: (key: string, value: unknown) => Promise<void>;
}

/** Everything that this device holds for one owner. */
export interface Workspace {
  ownerId: string;
  outbox: Outbox;
  reads: Reads;
  photos: Photos;
  drafts: Kept;
  notes: Kept;
  createSave: (surroundings: () => Surroundings) => Save;
  resolve: Resolutions;
  flush: () => Promise<void>;
  close: () => Promise<void>;
}

export interface WorkspaceParts {
  storage: Storage;
  send: Send;
  connection: Connection;
  clock: Clock;
  newId: () => string;
  waits: Waits;
  /** The server has answered an edit, so reads of these topics are out of date. */
  onChanged: (shopId: string, topics: readonly Topic[]) => void;
}

export async function openKept(
  storage: Storage,
  ownerId: string,
  shelf: 'drafts' | 'notes',
): Promise<Kept> {
  const stored = Object.fromEntries(await storage.all(ownerId, shelf));
  const state = createStore<Readonly<Record<string, unknown>>>(() => stored);
  return {
    state,
    set(key, value) {
      state.setState({[key]: value});
      return storage.write(ownerId, shelf, [[key, value]]);
    },
  };
}

export async function openWorkspace(
  parts: WorkspaceParts,
  ownerId: string,
): Promise<Workspace> {
  const {connection, clock, newId, waits, onChanged} = parts;
  let closed = false;
  // Work still under way at a sign-out must not write after the wipe, or go out as the next owner.
  const storage: Storage = {
    ...parts.storage,
    write: async (...entry) => {
      if (!closed) await parts.storage.write(...entry);
    },
  };
  const send: Send = (...request) =>
    closed ? Promise.reject(signedOutError()) : parts.send(...request);

  const outbox = await openOutbox(storage, ownerId);
  const drafts = await openKept(storage, ownerId, 'drafts');
  const notes = await openKept(storage, ownerId, 'notes');
  const photos = createPhotos(storage, ownerId, send, newId);
  await photos.keepHeldIn([outbox.edits(), drafts.state.getState()]);
  const refresh = (edit: Edit): void =>
    onChanged(edit.shopId, topicsOf(edit.route));
  const sender = createSender({
    outbox,
    photos,
    send,
    connection,
    waits,
    onAnswered: refresh,
  });

  return {
    ownerId,
    outbox,
    photos,
    drafts,
    notes,
    reads: createReads({storage, ownerId, outbox, send, clock}),
    createSave: surroundings =>
      createSave({outbox, sender, clock, newId}, surroundings),
    resolve: createResolutions(outbox, newId, edit => {
      refresh(edit);
      sender.flush();
    }),
    flush: sender.flush,
    async close() {
      await sender.stop();
      closed = true;
    },
  };
}
