// Runs every check, or those named: `npm test -- lint server`.
import {ensureBrowser} from './lib/browser.mjs';
import {ensureBuilt} from './lib/build.mjs';
import {ensureInstalled} from './lib/install.mjs';
import {findPostgres} from './lib/postgres.mjs';
import {fail, succeeds} from './lib/run.mjs';

const SKIPPED = 'skipped, as PostgreSQL is not installed';

const CHECKS = {
  format: () => succeeds('npx prettier --check --log-level warn .'),
  lint: () => succeeds('npx eslint --max-warnings 0 .'),
  types: () => succeeds('npm run typecheck --workspaces --if-present'),
  domain: () => succeeds('npm test -w domain'),
  server: () => succeeds('npm test -w server'),
  postgres() {
    if (findPostgres())
      return succeeds('npm test -w server -- --mode postgres');
    console.error(
      'PostgreSQL is not installed, so the server is tested on SQLite alone.',
    );
    return process.env.REQUIRE_POSTGRES ? false : SKIPPED;
  },
  app: () => succeeds('npm test -w app'),
  async browser() {
    ensureBrowser();
    await ensureBuilt();
    return succeeds('npm test -w e2e');
  },
  bundles: () => succeeds('npm run bundle:native -w app'),
};

const asked = process.argv.slice(2);
if (asked.some(name => !Object.hasOwn(CHECKS, name))) {
  fail(`The checks are: ${Object.keys(CHECKS).join(', ')}.`);
}
ensureInstalled();

const summary = [];
for (const name of asked.length > 0 ? asked : Object.keys(CHECKS)) {
  console.log(`\n== ${name}`);
  const start = Date.now();
  const result = await CHECKS[name]();
  const seconds = Math.round((Date.now() - start) / 1000);
  const outcome =
    result === SKIPPED
      ? result
      : `${result ? 'passed' : 'FAILED'} in ${seconds} s`;
  summary.push(`${name.padEnd(9)} ${outcome}`);
  if (!result) process.exitCode = 1;
}
console.log(`\n${summary.join('\n')}`);
