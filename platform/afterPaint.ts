/** Resolves once the next frame is on screen. Slow work that follows a tap waits for it, so that the tap shows first. */
export const afterPaint = (): Promise<void> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
