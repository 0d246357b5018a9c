// The entry of a job of `npm run simulate`. It runs the seeds in its arguments on a cluster of its own.
import { inspect } from 'node:util';

import { startCluster } from './cluster';
import { runSimulation } from './runSimulation';
import type { TraceEvent } from './simulationState';

export interface RunReport {
  seed: number;
  trace: TraceEvent[];
  editOutcomes: string[];
  failure?: string;
}

const cluster = await startCluster();
process.once('SIGINT', () => void cluster.close().finally(() => process.exit(1)));
for (const seed of process.argv.slice(2).map(Number)) {
  const report: RunReport = { seed, trace: [], editOutcomes: [] };
  try {
    report.editOutcomes = await runSimulation(cluster, seed, report.trace);
  } catch (error) {
    report.failure = inspect(error, { depth: 1 });
  }
  process.send?.(report);
}
await cluster.close();
