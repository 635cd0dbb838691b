import type {AccessClaims, Tokens} from '@coffee/domain';
import {jwtDecode} from 'jwt-decode';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {failedWith, signedOutError} from './ApiError';
import {specOf} from './routes';
import type {Send} from './transport';

/** Where the tokens are kept. */
export interface Vault {
  read: () => Promise<string | null>;
  write: (value: string | null) => Promise<void>;
}

export interface SignIn {
  ownerId: string | null;
  /** The server ended the last sign-in; the owner did not. */
  expired: boolean;
}

export interface Session {
  state: StoreApi<SignIn>;
  restore: () => Promise<void>;
  begin: (tokens: Tokens) => Promise<void>;
  end: () => Promise<void>;
  /** A token that has not run out, and is not the one just refused. */
  accessToken: (refused?: string) => Promise<string>;
  /** Sends with the owner's token, through one refresh if that is refused. */
  send: Send;
}

const claimsOf = ({accessToken}: Tokens): AccessClaims =>
  jwtDecode<AccessClaims>(accessToken);

export function createSession(
  transport: Send,
  vault: Vault,
  now: () => number,
): Session {
  const state = createStore<SignIn>(() => ({ownerId: null, expired: false}));
  let tokens: Tokens | null = null;
  let refreshing: Promise<void> | undefined;

  async function hold(next: Tokens | null, expired = false): Promise<void> {
    const ownerId = next && claimsOf(next).sub;
    await vault.write(next && JSON.stringify(next));
    tokens = next;
    state.setState({ownerId, expired});
  }

  async function refresh(old: Tokens): Promise<void> {
    try {
      const {refreshToken} = old;
      const {data} = await transport('refresh', {refreshToken});
      if (tokens === old) await hold(data);
    } catch (error) {
      if (tokens === old && failedWith(error, 'unauthorized')) {
        await hold(null, true);
      }
      throw error;
    } finally {
      refreshing = undefined;
    }
  }

  async function accessToken(refused?: string): Promise<string> {
    if (!tokens) throw signedOutError();
    const {exp, sub} = claimsOf(tokens);
    if (tokens.accessToken === refused || exp * 1000 <= now()) {
      refreshing ??= refresh(tokens);
    }
    await refreshing;
    if (!tokens || claimsOf(tokens).sub !== sub) throw signedOutError();
    return tokens.accessToken;
  }

  const send: Send = async (route, args, extras) => {
    if (specOf(route).auth === 'none' && route !== 'getPhoto') {
      return transport(route, args, extras);
    }
    const {ownerId} = state.getState();
    const first = await accessToken();
    try {
      return await transport(route, args, {...extras, accessToken: first});
    } catch (error) {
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
    begin: hold,
    async restore() {
      const stored = await vault.read();
      tokens = stored ? (JSON.parse(stored) as Tokens) : null;
      state.setState({ownerId: tokens && claimsOf(tokens).sub});
    },
    async end() {
      const ended = tokens;
      tokens = null;
      await hold(null);
      if (!ended) return;
      // Offline, the sign-in runs out on the server by itself.
      transport('logout', {refreshToken: ended.refreshToken}).catch(() => {});
    },
  };
}
