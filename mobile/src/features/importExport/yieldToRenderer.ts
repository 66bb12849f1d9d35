const FRAME_MS = 16;

/** Lets pending state render before a long synchronous computation. */
export function yieldToRenderer(): Promise<void> {
  // Not `requestAnimationFrame`, which never fires while the app is in the background.
  return new Promise((resolve) => setTimeout(resolve, FRAME_MS));
}
