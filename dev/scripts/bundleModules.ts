import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

/** Matches the repository's own dev/ and test/, directly or through the workspace link, and no dependency's. */
const DEVELOPMENT_MODULE_PATTERN = /^(?:dev|test)\/|node_modules\/@waypurse\/dev\//;

export function findDevelopmentModules(modulePaths: readonly string[]): string[] {
  return modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
}

/** Lists the modules in the source map of an exported bundle, relative to the workspace root. */
export async function listBundleModules(outputDirectory: string, platform: string): Promise<string[]> {
  const readJson = async (file: string): Promise<unknown> =>
    JSON.parse(await readFile(path.join(outputDirectory, file), 'utf8'));
  const metadata = (await readJson('metadata.json')) as { fileMetadata: Record<string, { bundle: string }> };
  const sourceMap = (await readJson(`${metadata.fileMetadata[platform]?.bundle}.map`)) as {
    sources: string[];
  };
  return sourceMap.sources.map((source) => source.replace(/^\//, ''));
}

/** Lists the modules that a Node entry imports, relative to `rootDirectory`. Third-party packages are not entered. */
export async function listNodeModules(rootDirectory: string, entryPath: string): Promise<string[]> {
  const { metafile } = await build({
    absWorkingDir: rootDirectory,
    entryPoints: [`./${entryPath}`],
    bundle: true,
    platform: 'node',
    format: 'esm',
    metafile: true,
    write: false,
    plugins: [
      {
        name: 'exclude-third-party-packages',
        setup: (builder) =>
          builder.onResolve({ filter: /^[^./]/ }, (request) =>
            request.path.startsWith('@waypurse/') ? undefined : { external: true },
          ),
      },
    ],
  });
  return Object.keys(metafile.inputs);
}
