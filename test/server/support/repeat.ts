export function repeatConcurrently<Result>(count: number, operation: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

/** Counts `responses` by HTTP status. */
export function countStatuses(responses: { status: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
