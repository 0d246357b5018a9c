// Usage: npm run simulate -- [--runs 100] [--seed 1] [--jobs 4] [--trace]
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { addToTotal, splitIntoChunks } from '@waypurse/core/collections';

import type { RunReport } from './jobEntry';

const JOB_ENTRY_PATH = fileURLToPath(new URL('jobEntry.ts', import.meta.url));

function parsePositiveInteger(optionName: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new Error(`--${optionName} must be a positive integer, not "${text}"`);
  return Number(text);
}

const { values: options } = parseArgs({
  options: {
    runs: { type: 'string' },
    seed: { type: 'string' },
    jobs: { type: 'string', default: '4' },
    trace: { type: 'boolean', default: false },
  },
});
const firstSeed = parsePositiveInteger('seed', options.seed ?? '1');
const runCount = parsePositiveInteger('runs', options.runs ?? (options.seed ? '1' : '100'));
const jobCount = parsePositiveInteger('jobs', options.jobs);

let passedCount = 0;
const eventCounts = new Map<string, number>();
const outcomeCounts = new Map<string, number>();

function recordReport({ seed, trace, editOutcomes, failure }: RunReport): void {
  for (const { name, subject } of trace) {
    addToTotal(eventCounts, name, 1);
    if (options.trace) console.log(name.padEnd(24), subject);
  }
  for (const outcome of editOutcomes) addToTotal(outcomeCounts, outcome, 1);
  if (failure) {
    console.error(
      `Seed ${seed} failed. Replay it with: npm run simulate -- --seed ${seed} --trace\n${failure}`,
    );
    return;
  }
  passedCount += 1;
  if (passedCount % 100 === 0) console.log(`${passedCount} runs passed.`);
}

async function runJob(jobSeeds: number[]): Promise<void> {
  const job = fork(JOB_ENTRY_PATH, jobSeeds.map(String), { execArgv: ['--import', 'tsx'] });
  job.on('message', recordReport);
  await once(job, 'close');
}

function formatCounts(counts: Map<string, number>): string {
  return [...counts]
    .sort(([, left], [, right]) => right - left)
    .map(([name, count]) => `${name} ${count}`)
    .join(', ');
}

// On Ctrl-C, wait for the jobs to drop their databases.
process.once('SIGINT', () => console.log('Stopping.'));

const seeds = Array.from({ length: runCount }, (_, index) => firstSeed + index);
await Promise.all(splitIntoChunks(seeds, Math.ceil(runCount / jobCount)).map(runJob));
console.log(`Steps: ${formatCounts(eventCounts)}\n\nEdits: ${formatCounts(outcomeCounts)}\n`);
console.log(`${passedCount} of ${runCount} runs passed in ${Math.round(process.uptime())} s.`);
if (passedCount < runCount) process.exitCode = 1;
