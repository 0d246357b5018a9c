import { sumBy } from '../collections';

/** Sums the `weights` of the observations that are true in `evidence`. */
export function scoreEvidence<Name extends string>(
  evidence: Record<Name, boolean>,
  weights: Record<Name, number>,
): number {
  return sumBy(Object.keys(weights) as Name[], (name) => (evidence[name] ? weights[name] : 0));
}
