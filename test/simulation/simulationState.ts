import type { Cluster } from './cluster';
import type { Random } from './random';
import type { SimulatedNetwork } from './simulatedNetwork';
import type { SimulatedPhone } from './simulatedPhone';

export interface TraceEvent {
  name: string;
  subject: string;
}

/** Everything that the steps of one run act on. */
export interface SimulationState {
  cluster: Cluster;
  random: Random;
  /** The true time, which the servers read. Each phone adds its own skew. */
  clock: { time: number };
  network: SimulatedNetwork;
  phones: SimulatedPhone[];
  remainingServerKills: number;
  /** The edits whose authors were shown them and chose. */
  decidedEditIds: Set<string>;
  /** Errors in the app that no injected fault explains. */
  unexpectedErrors: unknown[];
  trace: TraceEvent[];
}
