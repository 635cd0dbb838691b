import type {AccessClaims, Tokens} from '@coffee/domain';
import {jwtDecode} from 'jwt-decode';
import {oneAtATime} from '../../utils/oneAtATime';

/** Where the tokens are kept. */
export interface Vault {
  read: () => Promise<string | null>;
  write: (value: string | null) => Promise<void>;
}

/**
 * A sign-in that is over here, with something left to do. If the owner ended it, the server has
 * yet to be told. If the server did, its data stays on the device unless the account is deleted.
 */
export interface EndedSignIn extends Tokens {
  by: 'owner' | 'server';
  serverUrl: string;
}

export interface Keys {
  current: Tokens | null;
  ended: readonly EndedSignIn[];
}

export interface Keyring {
  keys: () => Keys;
  load: () => Promise<void>;
  /** Changes the vault, and only then memory. Changes take turns. */
  change: (to: (keys: Keys) => Partial<Keys>) => Promise<void>;
}

export const claimsOf = ({accessToken}: Tokens): AccessClaims =>
  jwtDecode<AccessClaims>(accessToken);

export const ownerOf = (tokens: Tokens | null): string | null =>
  tokens && claimsOf(tokens).sub;

export function createKeyring(vault: Vault): Keyring {
  const inTurn = oneAtATime();
  let keys: Keys = {current: null, ended: []};
  return {
    keys: () => keys,
    load: () =>
      inTurn(async () => {
        const {
          accessToken,
          refreshToken,
          ended = [],
        }: Partial<Tokens & Keys> = JSON.parse((await vault.read()) ?? '{}');
        const current =
          accessToken && refreshToken ? {accessToken, refreshToken} : null;
        keys = {current, ended};
      }),
    change: to =>
      inTurn(async () => {
        const {current, ended} = {...keys, ...to(keys)};
        const empty = !current && ended.length === 0;
        await vault.write(empty ? null : JSON.stringify({...current, ended}));
        keys = {current, ended};
      }),
  };
}
