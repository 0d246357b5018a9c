import { defineConfig } from 'vitest/config';

/** Core's tests run on both sides of UTC, in zones that observe daylight saving. */
const CORE_TIME_ZONES = ['America/Los_Angeles', 'Pacific/Auckland'];

export default defineConfig({
  test: {
    projects: [
      ...CORE_TIME_ZONES.map((timeZone) => ({
        test: {
          name: `core (${timeZone})`,
          include: ['test/core/**/*.test.ts'],
          env: { TZ: timeZone },
          testTimeout: 60_000,
        },
      })),
      {
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          // Each file has its own database and mocks no module, so workers load the server's modules only once.
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'integration',
          include: ['test/{app,simulation}/**/*.test.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
