const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff with jitter, so devices do not retry in step after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
