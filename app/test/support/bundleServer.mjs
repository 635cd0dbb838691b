import {fileURLToPath} from 'node:url';
import {build} from 'esbuild';

const pathOf = relative => fileURLToPath(new URL(relative, import.meta.url));

/** Compiles the server's test harness once, for the environment to load outside Jest's sandbox. */
export default async function bundleServer() {
  await build({
    entryPoints: [pathOf('../../../server/test/harness.ts')],
    outfile: pathOf('../../../server/.cache/harness.mjs'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: {
      '@coffee/domain': pathOf('../../../domain/src/index.ts'),
      '@coffee/domain/model': pathOf('../../../domain/src/team/model/index.ts'),
    },
  });
}
