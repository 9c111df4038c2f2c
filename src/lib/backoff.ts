const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff. The jitter spreads the retries of many devices after an outage. */
export function getRetryDelayMs(retryCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
