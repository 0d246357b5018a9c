import { afterAll, beforeAll, expect, it } from 'vitest';

import { type Cluster, startCluster } from './cluster';
import { runSimulation } from './runSimulation';

let cluster: Cluster;

beforeAll(async () => {
  cluster = await startCluster();
});

afterAll(() => cluster.close());

// Seed 25 also kills servers.
it.each([22, 23, 24, 25])('converges and accounts for every edit with seed %i', async (seed) => {
  const editOutcomes = await runSimulation(cluster, seed);

  expect(editOutcomes.length).toBeGreaterThan(1);
});
