import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LINK_PREFIX } from '@waypurse/core/sharing/links';

const APP_DIRECTORY = path.join(__dirname, '../../../app');
const EXPO_CLI = require.resolve('expo/bin/cli');
/** The script that Xcode and Gradle run to embed the config. */
const EMBED_CONFIG_SCRIPT = path.join(
  require.resolve('expo-constants/package.json'),
  '../scripts/getAppConfig.js',
);
const SCRIPT_TIMEOUT_MS = 60_000;
const RELEASE_ERROR = "A release build needs WAYPURSE_API_URL set to the server's https address";

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'waypurse-build-'));

/** Runs a script with only `variables` as its settings, ignoring the developer's `.env`. */
function runScript(args: string[], variables: Record<string, string>) {
  const env = {
    PATH: process.env.PATH,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...variables,
  };
  return spawnSync(process.execPath, args, {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    timeout: SCRIPT_TIMEOUT_MS,
    env: env as unknown as NodeJS.ProcessEnv,
  });
}

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe('a release', () => {
  const exportArgs = [EXPO_CLI, 'export', '--output-dir', path.join(outputDirectory, 'export')];
  const bundleArgs = [
    EXPO_CLI,
    'export:embed',
    '--platform',
    'android',
    '--dev',
    'false',
    '--entry-file',
    'index.tsx',
    '--bundle-output',
    path.join(outputDirectory, 'index.bundle'),
  ];
  const embedConfigArgs = [EMBED_CONFIG_SCRIPT, APP_DIRECTORY, outputDirectory];

  it.each([
    ['expo export without an address', exportArgs, {}],
    ['expo export with an http address', exportArgs, { WAYPURSE_API_URL: 'http://localhost:3000' }],
    [
      "a native build's bundling step with an http address",
      bundleArgs,
      { WAYPURSE_API_URL: 'http://localhost:3000' },
    ],
    ["Xcode's config step without an address", embedConfigArgs, { CONFIGURATION: 'Release' }],
  ])('fails in %s', (_, args, variables) => {
    const { status, stderr } = runScript(args, variables);
    expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringContaining(RELEASE_ERROR) });
  });

  it('embeds the address and which Maps keys are set', () => {
    runScript(embedConfigArgs, {
      CONFIGURATION: 'Release',
      WAYPURSE_API_URL: 'https://api.example.com/',
      GOOGLE_MAPS_IOS_KEY: 'key',
    });
    expect(JSON.parse(readFileSync(path.join(outputDirectory, 'app.config'), 'utf8')).extra).toMatchObject({
      apiUrl: 'https://api.example.com',
      hasMapsKey: { android: false, ios: true },
    });
  });
});

describe('the generated native config', () => {
  let infoPlist: Record<string, unknown>;
  let manifest: { 'uses-permission': { $: Record<string, string> }[] };

  beforeAll(() => {
    const { stdout } = runScript([EXPO_CLI, 'config', '--type', 'introspect', '--json'], {
      GOOGLE_MAPS_ANDROID_KEY: 'key',
    });
    const { ios, android } = JSON.parse(stdout)._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  it('explains only the iOS permissions that are used', () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('declares only the Android permissions that are used', () => {
    const names = manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name']!.replace('android.permission.', ''));
    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('registers the scheme of mailed links on both platforms', () => {
    const scheme = LINK_PREFIX.replace('://', '');
    expect(infoPlist.CFBundleURLTypes).toContainEqual({
      CFBundleURLSchemes: expect.arrayContaining([scheme]),
    });
    expect(JSON.stringify(manifest)).toContain(`"android:scheme":"${scheme}"`);
  });

  it('passes the Maps key to Android', () => {
    expect(JSON.stringify(manifest)).toContain('"com.google.android.geo.API_KEY","android:value":"key"');
  });
});
