import {createHash} from 'node:crypto';
import * as fs from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import {bundleCli} from './bundle.mjs';
import {ROOT, run} from './run.mjs';

const inRoot = (...names) => path.join(ROOT, ...names);
const SHARED = [
  'package.json',
  'package-lock.json',
  'scripts/lib',
  'domain/src',
];
const NOT_APP_SOURCE = /^(\..*|node_modules|dist|test|ios|android)$/;

const filesIn = place =>
  fs.statSync(place).isDirectory()
    ? fs
        .readdirSync(place)
        .sort()
        .flatMap(name => filesIn(path.join(place, name)))
    : [place];

/** Builds one part, unless its outputs were made from these very sources. */
async function whenChanged(part, sources, outputs, build) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(name => filesIn(inRoot(name)))) {
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  }
  const stamp = inRoot('dist', `.${part}-${hash.digest('hex').slice(0, 16)}`);
  if ([stamp, ...outputs.map(name => inRoot(name))].every(fs.existsSync))
    return;
  console.error(`Building the ${part}.`);
  fs.mkdirSync(inRoot('dist'), {recursive: true});
  const oldStamps = fs
    .readdirSync(inRoot('dist'))
    .filter(name => name.startsWith(`.${part}-`));
  for (const name of [...oldStamps.map(old => `dist/${old}`), ...outputs]) {
    fs.rmSync(inRoot(name), {recursive: true, force: true});
  }
  await build();
  fs.writeFileSync(stamp, '');
}

async function precompress(file) {
  const bytes = fs.readFileSync(file);
  const [brotli, gzip] = await Promise.all([
    promisify(zlib.brotliCompress)(bytes, {
      params: {[zlib.constants.BROTLI_PARAM_QUALITY]: 9},
    }),
    promisify(zlib.gzip)(bytes, {level: 9}),
  ]);
  fs.writeFileSync(`${file}.br`, brotli);
  fs.writeFileSync(`${file}.gz`, gzip);
}

async function buildWebApp() {
  // Standard output is left to the caller: `npm pack` prints the file's name there.
  run('npm run build:web', {cwd: inRoot('app'), stdio: [0, 2, 2]});
  fs.cpSync(inRoot('app/dist'), inRoot('dist/web'), {recursive: true});
  const files = filesIn(inRoot('dist/web'));
  await Promise.all(
    files
      .filter(file => /\.(html|js|css|wasm|ttf)$/.test(file))
      .map(precompress),
  );
}

/** Brings dist/ up to date: the command line, and the web app that it serves. */
export async function ensureBuilt() {
  const app = fs
    .readdirSync(inRoot('app'))
    .filter(name => !NOT_APP_SOURCE.test(name))
    .map(name => `app/${name}`);
  await whenChanged(
    'server',
    [...SHARED, 'server/src'],
    ['dist/cli.js', 'dist/chunks'],
    () => bundleCli(inRoot('dist')),
  );
  await whenChanged(
    'app',
    [...SHARED, ...app],
    ['dist/web', 'app/dist'],
    buildWebApp,
  );
}
