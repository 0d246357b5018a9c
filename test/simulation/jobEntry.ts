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

let isInterrupted = false;
process.once('SIGINT', () => {
  isInterrupted = true;
});

const cluster = await startCluster();
for (const seed of process.argv.slice(2).map(Number)) {
  const report: RunReport = { seed, trace: [], editOutcomes: [] };
  try {
    report.editOutcomes = await runSimulation(cluster, seed, report.trace);
  } catch (error) {
    report.failure = inspect(error, { depth: 1 });
  }
  // Ctrl-C also ends the servers, so the interrupted run's failure is not a finding.
  if (isInterrupted) break;
  process.send?.(report);
}
await cluster.close();
