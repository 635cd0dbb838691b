import {spawnSync} from 'node:child_process';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a command line in the repository's root, and tells whether it succeeded. */
export const succeeds = (command, options = {}) =>
  spawnSync(command, {cwd: ROOT, shell: true, stdio: 'inherit', ...options})
    .status === 0;

export function fail(message) {
  console.error(message);
  process.exit(1);
}

export function run(command, options) {
  if (!succeeds(command, options)) fail(`Failed: ${command}`);
}
