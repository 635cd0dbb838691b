import {rmSync} from 'node:fs';
import {configure} from '@testing-library/react-native';
import axios from 'axios';
import 'react-native-gesture-handler/jestSetup';
import {phoneAdapter} from './standIns/network';
import {databaseFolder, opened} from './standIns/sqlite';

jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () =>
  require('./standIns/sqlite'),
);
jest.mock(
  '../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient',
  () => ({
    registerDatabaseForDevToolsAsync() {},
    unregisterDatabaseForDevToolsAsync() {},
  }),
);
jest.mock('expo-notifications', () => require('./standIns/notifications'));
jest.mock('@react-native-community/netinfo', () =>
  require('./standIns/network'),
);
jest.mock('expo-background-task', () => require('./standIns/background'));
jest.mock('expo-task-manager', () => require('./standIns/background'));
jest.mock('expo-camera', () => require('./standIns/photos').camera);
jest.mock('expo-image-picker', () => require('./standIns/photos').picker);
jest.mock(
  'expo-image-manipulator',
  () => require('./standIns/photos').manipulator,
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async key => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async key => void keychain.delete(key),
  };
});
jest.mock('expo-crypto', () => ({
  getRandomValues: array => require('node:crypto').randomFillSync(array),
}));
jest.mock('expo-localization', () => {
  const locales = [
    {languageTag: 'en-US', decimalSeparator: '.', currencyCode: 'EUR'},
  ];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    getCalendars: () => [{timeZone: 'Europe/Berlin'}],
  };
});
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-font', () => ({useFonts: () => [true], isLoaded: () => true}));
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The stack navigator still uses InteractionManager.
const {warn} = console;
console.warn = (...message) => {
  if (!String(message[0]).startsWith('InteractionManager')) warn(...message);
};

Object.assign(axios.defaults, {adapter: phoneAdapter, proxy: false});
configure({asyncUtilTimeout: 20_000});

afterAll(() => {
  opened.forEach(database => database.close());
  rmSync(databaseFolder, {recursive: true, force: true});
});
