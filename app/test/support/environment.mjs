import NativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import Database from 'better-sqlite3';

const HARNESS = new URL('../../../server/.cache/harness.mjs', import.meta.url);

/** React Native's environment, with the real server and real SQLite within reach. */
export default class Environment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.outside = {Database, loadHarness: () => import(HARNESS.href)};
  }
}
