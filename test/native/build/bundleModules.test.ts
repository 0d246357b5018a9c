import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  findDevelopmentModules,
  listBundleModules,
  listNodeModules,
} from '../../../dev/scripts/bundleModules';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'waypurse-modules-'));

function writeFiles(contentsByPath: Record<string, string>): void {
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(rootDirectory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
}

afterAll(() => rmSync(rootDirectory, { recursive: true }));

it('finds a test module that the server imports indirectly', async () => {
  writeFiles({
    'server/main.ts': "import 'fastify'; import './mailer';",
    'server/mailer.ts': "await import('../test/fakeMailer');",
    'test/fakeMailer.ts': 'export {};',
  });
  expect(findDevelopmentModules(await listNodeModules(rootDirectory, 'server/main.ts'))).toEqual([
    'test/fakeMailer.ts',
  ]);
});

it("finds a development module in a source map and ignores a dependency's own directories", async () => {
  const sources = ['/app/index.tsx', '/node_modules/expo/src/dev/tools.ts', '/dev/browser/files.ts'];
  writeFiles({
    'metadata.json': JSON.stringify({ fileMetadata: { ios: { bundle: 'index.hbc' } } }),
    'index.hbc.map': JSON.stringify({ sources }),
  });
  expect(findDevelopmentModules(await listBundleModules(rootDirectory, 'ios'))).toEqual([
    'dev/browser/files.ts',
  ]);
});
