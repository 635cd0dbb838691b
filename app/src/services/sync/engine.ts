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
    serverUrl: () => state.getState().serverUrl,
    onUnreached: connection.lost,
    onReached(serverTime) {
      clock.observe(serverTime);
      connection.reached();
    },
  });
  const session = createSession(transport, vault, clock.now);

  const inTurn = oneAtATime();
  const followOwner = (): Promise<void> =>
    inTurn(async () => {
      const ownerId =
        (storage && session.state.getState().ownerId) ?? undefined;
      const open = state.getState().workspace;
      if (open?.ownerId === ownerId) return;
      state.setState({workspace: undefined});
      connection.watch(ownerId !== undefined);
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
  session.state.subscribe(({expired}) => expired && followOwner());

  return {
    state,
    session,
    connection,
    clock,
    async start(opened) {
      settings = await openKept(opened, DEVICE, 'notes');
      const {serverUrl, clockOffset} = settings.state.getState();
      if (typeof serverUrl === 'string') state.setState({serverUrl});
      clock.restore(Number(clockOffset ?? 0));
      storage = opened;
      await session.restore();
      // The iOS keychain outlives the app: a new install has tokens but no server.
      if (!state.getState().serverUrl) await session.end();
      await followOwner();
    },
    async stop() {
      storage = settings = undefined;
      await followOwner();
    },
    async setServerUrl(serverUrl) {
      if (serverUrl === state.getState().serverUrl) return;
      // Tokens go only to the server that gave them.
      await session.end();
      await followOwner();
      await settings?.set('serverUrl', serverUrl);
      state.setState({serverUrl});
    },
    async signIn(tokens) {
      await session.begin(tokens);
      await followOwner();
    },
    async signOut() {
      const {ownerId} = state.getState().workspace ?? {};
      await session.end();
      await followOwner();
      if (ownerId) await storage?.wipe(ownerId);
    },
  };
}
