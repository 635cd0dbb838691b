import * as SecureStore from 'expo-secure-store';
import type {Vault} from '../api/session';

const KEY = 'tokens';
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const vault: Vault = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: value =>
    value === null
      ? SecureStore.deleteItemAsync(KEY, options)
      : SecureStore.setItemAsync(KEY, value, options),
};
