import type {Tokens} from '@coffee/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {oneAtATime} from '../../utils/oneAtATime';
import {failedWith, signedOutError} from './ApiError';
import {claimsOf, createKeyring, ownerOf} from './keyring';
import type {EndedSignIn, Keys, Vault} from './keyring';
import {specOf} from './routes';
import type {Send} from './transport';

export type {Vault};

export interface SignIn {
  ownerId: string | null;
  /** The server ended the last sign-in; the owner did not. */
  expired: boolean;
  /** The last account was deleted, and its data is wiped. */
  deleted?: true;
}

export interface Session {
  state: StoreApi<SignIn>;
  restore: () => Promise<void>;
  begin: (tokens: Tokens) => Promise<void>;
  /** Ends the sign-in here at once, and on the server as soon as that can be reached. */
  end: () => Promise<void>;
  /** Drops all that the device holds of a deleted account. */
  forget: (ownerId: string) => Promise<void>;
  /** Does what is left of ended sign-ins. What fails is tried at the next call. */
  settle: () => Promise<void>;
  isUnsettled: () => boolean;
  /** A token that has not run out, and is not the one just refused. */
  accessToken: (refused?: string) => Promise<string>;
  /** Sends with the owner's token, through one refresh if that is refused. */
  send: Send;
}

interface Parts {
  transport: Send;
  vault: Vault;
  serverUrl: () => string;
  now: () => number;
  wipe: (ownerId: string) => Promise<void>;
}

const ignore = (): void => undefined;

export function createSession(parts: Parts): Session {
  const {transport, serverUrl, now, wipe} = parts;
  const {keys, load, change} = createKeyring(parts.vault);
  const state = createStore<SignIn>(() => ({ownerId: null, expired: false}));
  const inTurn = oneAtATime();
  let refreshing: Promise<void> | undefined;

  /** The reason is shown only while nobody is signed in. */
  function publish(reason?: Partial<SignIn>): void {
    const ownerId = ownerOf(keys().current);
    state.setState({ownerId, expired: false, ...(!ownerId && reason)}, true);
  }

  const retired = ({current, ended}: Keys, by: EndedSignIn['by']): Keys => ({
    current: null,
    ended:
      current && serverUrl()
        ? [...ended, {...current, by, serverUrl: serverUrl()}]
        : ended,
  });

  async function forget(ownerId: string): Promise<void> {
    // The tokens outlast the data, so that a wipe cut short is done again.
    await change(held =>
      ownerOf(held.current) === ownerId ? retired(held, 'server') : held,
    );
    publish({deleted: true});
    await wipe(ownerId);
    await change(({ended}) => ({
      ended: ended.filter(one => ownerOf(one) !== ownerId),
    }));
  }

  const isDeleted = ({accessToken}: Tokens): Promise<boolean> =>
    transport('getAccount', {}, {accessToken}).then(
      () => false,
      error => failedWith(error, 'account_deleted'),
    );

  async function settleOne(signIn: EndedSignIn): Promise<void> {
    // Tokens go only to the server that gave them.
    if (signIn.serverUrl !== serverUrl()) return;
    if (signIn.by === 'owner') {
      await transport('logout', {refreshToken: signIn.refreshToken});
      await change(({ended}) => ({ended: ended.filter(one => one !== signIn)}));
    } else if (await isDeleted(signIn)) {
      await forget(claimsOf(signIn).sub);
    }
  }

  const settle = (): Promise<void> =>
    inTurn(async () => {
      for (const signIn of keys().ended) await settleOne(signIn).catch(ignore);
    });

  /** The server has refused these tokens for good. */
  async function lapse(old: Tokens): Promise<void> {
    const deleted = keys().current === old && (await isDeleted(old));
    if (keys().current !== old) return;
    await change(held => retired(held, 'server'));
    // Not awaited: the caller may be the outbox, which the wipe stops.
    if (deleted) forget(claimsOf(old).sub).catch(ignore);
    else publish({expired: true});
  }

  async function refresh(old: Tokens): Promise<void> {
    try {
      const {refreshToken} = old;
      const {data} = await transport('refresh', {refreshToken});
      await change(({current}) => (current === old ? {current: data} : {}));
    } catch (error) {
      if (failedWith(error, 'unauthorized')) await lapse(old);
      throw error;
    } finally {
      refreshing = undefined;
    }
  }

  async function accessToken(refused?: string): Promise<string> {
    const before = keys().current;
    if (!before) throw signedOutError();
    const {exp, sub} = claimsOf(before);
    if (before.accessToken === refused || exp * 1000 <= now()) {
      refreshing ??= refresh(before);
    }
    await refreshing;
    const {current} = keys();
    if (!current || ownerOf(current) !== sub) throw signedOutError();
    return current.accessToken;
  }

  const send: Send = async (route, args, extras) => {
    if (specOf(route).auth === 'none' && route !== 'getPhoto') {
      // Trying to sign in is a contact too.
      settle();
      return transport(route, args, extras);
    }
    const {ownerId} = state.getState();
    const first = await accessToken();
    try {
      return await transport(route, args, {...extras, accessToken: first});
    } catch (error) {
      if (ownerId && failedWith(error, 'account_deleted'))
        forget(ownerId).catch(ignore);
      const sameOwner = state.getState().ownerId === ownerId;
      if (!sameOwner || !failedWith(error, 'unauthorized')) throw error;
      const second = await accessToken(first);
      return transport(route, args, {...extras, accessToken: second});
    }
  };

  return {
    state,
    accessToken,
    send,
    forget,
    settle,
    isUnsettled: () => keys().ended.length > 0,
    async restore() {
      await load();
      publish();
    },
    async begin(current) {
      await change(({ended}) => ({
        current,
        ended: ended.filter(
          one => one.by === 'owner' || ownerOf(one) !== ownerOf(current),
        ),
      }));
      publish();
    },
    async end() {
      await change(held => retired(held, 'owner'));
      publish();
      settle();
    },
  };
}
