import type {Vault} from '../api/session';

const KEY = 'tokens';

export const vault: Vault = {
  read: async () => localStorage.getItem(KEY),
  write: async value =>
    value === null
      ? localStorage.removeItem(KEY)
      : localStorage.setItem(KEY, value),
};
