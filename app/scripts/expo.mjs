// Runs Expo's command line without its calls to hosted services, on any shell.
import {spawnSync} from 'node:child_process';
import {createRequire} from 'node:module';

const args = process.argv.slice(2);
// The Hermes compiler has no build for Linux on Arm.
if (
  args[0] === 'export' &&
  process.platform === 'linux' &&
  process.arch === 'arm64'
)
  args.push('--no-bytecode');

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const {status} = spawnSync(process.execPath, [cli, ...args], {
  stdio: 'inherit',
  env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
});
process.exit(status ?? 1);
