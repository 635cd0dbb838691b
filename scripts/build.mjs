import {ensureBuilt} from './lib/build.mjs';
import {mendGlobalInstall} from './lib/globalInstall.mjs';
import {ensureInstalled} from './lib/install.mjs';

// Packing needs the build tools, but never opens a database.
ensureInstalled({native: process.env.npm_lifecycle_event !== 'prepare'});
await ensureBuilt();
mendGlobalInstall();
