import type {Tokens} from '@coffee/domain';
import type {CreateAxiosDefaults} from 'axios';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {oneAtATime} from '../../utils/oneAtATime';
import type {Waits} from '../api/backOff';
import {createClock, type Clock} from '../api/clock';
import {createConnection, type Connection} from '../api/connection';
import {createSession, type Session, type Vault} from '../api/session';
import {createTransport} from '../api/transport';
import type {Storage} from '../storage/storage';
import {openKept, openWorkspace} from './workspace';
import type {Kept, Workspace, WorkspaceParts} from './workspace';

/** The owner under which the device's own settings are stored. */
const DEVICE = '';

export interface EngineOptions {
  vault: Vault;
  newId: () => string;
  defaultServerUrl: string;
  onChanged: WorkspaceParts['onChanged'];
  /** An owner's data has left the disk, so it must leave memory too. */
  onWiped?: (ownerId: string) => void;
  deviceTime?: () => number;
  waits?: Waits;
  adapter?: CreateAxiosDefaults['adapter'];
}

export interface EngineState {
  serverUrl: string;
  /** Set while an owner is signed in. */
  workspace?: Workspace;
}

/** The app's whole data path, with no React and no platform in it. */
export interface Engine {
  state: StoreApi<EngineState>;
  session: Session;
  connection: Connection;
  clock: Clock;
  /** Opens what the device holds. It needs no network. */
  start: (storage: Storage) => Promise<void>;
  stop: () => Promise<void>;
  setServerUrl: (url: string) => Promise<void>;
  signIn: (tokens: Tokens) => Promise<void>;
  /** Ends the sign-in and wipes the owner's data, waiting edits included. */
  signOut: () => Promise<void>;
}

export function createEngine(options: EngineOptions): Engine {
  const {vault, newId, onChanged, deviceTime = Date.now} = options;
  const {waits = {first: 1000, longest: 30_000}} = options;
  const state = createStore<EngineState>(() => ({
    serverUrl: options.defaultServerUrl,
  }));
  const serverUrl = (): string => state.getState().serverUrl;
  let storage: Storage | undefined;
  let settings: Kept | undefined;

  const clock = createClock(deviceTime, offset => {
    settings?.set('clockOffset', offset).catch(() => undefined);
  });
  const connection = createConnection(() => transport('health', {}), {
    ...waits,
    longest: waits.longest / 3,
  });
  const transport = createTransport({
    newId,
    adapter: options.adapter,
    serverUrl,
    onUnreached: connection.lost,
    onReached(serverTime) {
      clock.observe(serverTime);
      connection.reached();
    },
  });
  const session = createSession({
    transport,
    vault,
    serverUrl,
    now: clock.now,
    wipe,
  });

  const inTurn = oneAtATime();
  const followOwner = (): Promise<void> =>
    inTurn(async () => {
      const ownerId =
        (storage && session.state.getState().ownerId) ?? undefined;
      connection.watch(!!storage && (!!ownerId || session.isUnsettled()));
      const open = state.getState().workspace;
      if (open?.ownerId === ownerId) return;
      state.setState({workspace: undefined});
      await open?.close();
      if (!storage || !ownerId) return;
      const {send} = session;
      const workspace = await openWorkspace(
        {storage, send, connection, clock, newId, waits, onChanged},
        ownerId,
      );
      state.setState({workspace});
      workspace.flush();
    });

  async function wipe(ownerId: string): Promise<void> {
    await followOwner();
    await storage?.wipe(ownerId);
    options.onWiped?.(ownerId);
  }

  session.state.subscribe(({expired}) => expired && followOwner());
  connection.state.subscribe(({online}) => online && session.settle());

  return {
    state,
    session,
    connection,
    clock,
    async start(opened) {
      settings = await openKept(opened, DEVICE, 'notes');
      const kept = settings.state.getState();
      if (typeof kept.serverUrl === 'string')
        state.setState({serverUrl: kept.serverUrl});
      clock.restore(Number(kept.clockOffset ?? 0));
      storage = opened;
      await session.restore();
      // The iOS keychain outlives the app: a new install has tokens but no server.
      if (!serverUrl()) await session.end();
      await followOwner();
      session.settle();
    },
    async stop() {
      storage = settings = undefined;
      await followOwner();
    },
    async setServerUrl(url) {
      if (url === serverUrl()) return;
      // Tokens go only to the server that gave them.
      await session.end();
      await followOwner();
      await settings?.set('serverUrl', url);
      state.setState({serverUrl: url});
    },
    async signIn(tokens) {
      await session.begin(tokens);
      await followOwner();
    },
    async signOut() {
      const {ownerId} = session.state.getState();
      await session.end();
      if (ownerId) await wipe(ownerId);
    },
  };
}
