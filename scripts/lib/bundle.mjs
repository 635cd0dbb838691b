import {readFileSync} from 'node:fs';
import path from 'node:path';
import {ROOT} from './run.mjs';

/** Bundles the command line as cli.js. Only the root package's dependencies stay outside it. */
export async function bundleCli(outdir) {
  const {build} = await import('esbuild');
  const {dependencies} = JSON.parse(
    readFileSync(path.join(ROOT, 'package.json'), 'utf8'),
  );
  await build({
    absWorkingDir: ROOT,
    entryPoints: {cli: 'server/src/cli/main.ts'},
    outdir,
    chunkNames: 'chunks/[name]-[hash]',
    bundle: true,
    splitting: true,
    // Less text to read at start-up and to hold. Names stay, for stack traces.
    minifyWhitespace: true,
    minifySyntax: true,
    lineLimit: 200,
    platform: 'node',
    target: 'node20.19',
    format: 'esm',
    external: Object.keys(dependencies),
    banner: {
      js: "import {createRequire as requireFrom} from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
}
