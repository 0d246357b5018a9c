/** Exports the optimized browser build that the browser tests, screenshots and benchmarks run. */
import path from 'node:path';

import { copyVendorFiles, ROOT_DIRECTORY, runExpo } from './expoCli';

await copyVendorFiles();
await runExpo('dev', ['export', '--platform', 'web', '--output-dir', path.join(ROOT_DIRECTORY, 'dev/dist')], {
  stdio: ['ignore', 'ignore', 'inherit'],
});
