/** Resolves after the next frame, so that what is already rendered is drawn before more work takes the thread. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
