// Writes the files of a web build into its service worker, so that a new build is a new worker.
import {createHash} from 'node:crypto';
import {readdirSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import {join, sep} from 'node:path';

const [folder] = process.argv.slice(2);
const worker = join(folder, 'sw.js');
const names = readdirSync(folder, {recursive: true})
  .filter(name => statSync(join(folder, name)).isFile())
  .filter(name => !/^(sw\.js|metadata\.json)$|\.map$/.test(name))
  .sort();

const hash = createHash('sha256');
for (const name of names) hash.update(readFileSync(join(folder, name)));

const build = {
  version: hash.digest('hex').slice(0, 16),
  files: names.map(name =>
    name === 'index.html' ? '/' : encodeURI(`/${name.replaceAll(sep, '/')}`),
  ),
};
writeFileSync(
  worker,
  readFileSync(worker, 'utf8').replace(
    /^const BUILD = .*$/m,
    () => `const BUILD = ${JSON.stringify(build)};`,
  ),
);
