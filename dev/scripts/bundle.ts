/** `npm run bundle`: exports the Android and iOS release bundles, and checks that no release holds development code. */
import path from 'node:path';

import { findDevelopmentModules, listBundleModules, listNodeModules } from './bundleModules';
import { ROOT_DIRECTORY, runExpo } from './expoCli';

const PLATFORMS = ['android', 'ios'];
const APP_ENTRY = 'app/index.tsx';
const SERVER_ENTRY = 'server/src/main.ts';
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'app/dist');
const EXAMPLE_API_URL = 'https://api.example.com';

function checkModules(target: string, entryPath: string, modulePaths: string[]): void {
  // If a tool changed its path format, no development module would match and the check would always pass.
  if (!modulePaths.includes(entryPath))
    throw new Error(`the module list of ${target} lacks its entry ${entryPath}`);

  const developmentModules = findDevelopmentModules(modulePaths);
  console.log(`${target}: ${modulePaths.length} modules, ${developmentModules.length} from dev/ or test/`);
  for (const modulePath of developmentModules) console.error(`  ${modulePath}`);
  if (developmentModules.length > 0) process.exitCode = 1;
}

checkModules('server', SERVER_ENTRY, await listNodeModules(ROOT_DIRECTORY, SERVER_ENTRY));

const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
const { failed } = await runExpo(
  'app',
  ['export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    env: { WAYPURSE_API_URL: process.env.WAYPURSE_API_URL ?? EXAMPLE_API_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
    reject: false,
  },
);
if (failed) process.exit(1);

for (const platform of PLATFORMS) {
  checkModules(platform, APP_ENTRY, await listBundleModules(OUTPUT_DIRECTORY, platform));
}
