/** Creates a clock that moves only when it is advanced. */
export function createTestClock(startInstant = new Date().toISOString()) {
  let nowMs = Date.parse(startInstant);
  return {
    getNow: () => new Date(nowMs),
    advanceMinutes(minuteCount: number) {
      nowMs += minuteCount * 60_000;
    },
  };
}
