import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {bundleCli} from '../../../scripts/lib/bundle.mjs';

/** Bundles the command line as it ships, with one page in place of the web app. */
export default async function buildCli() {
  const folder = fileURLToPath(
    new URL(`../../.cache/cli-${process.pid}`, import.meta.url),
  );
  await bundleCli(folder);
  mkdirSync(`${folder}/web`, {recursive: true});
  writeFileSync(`${folder}/web/index.html`, '<title>Coffee Shop Owner</title>');
  process.env.TEST_CLI = `${folder}/cli.js`;
  return () => rmSync(folder, {recursive: true, force: true});
}
