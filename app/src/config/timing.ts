/** Timeouts and intervals of the data layer, in milliseconds. */
export const TIMING = {
  requestTimeoutMs: 15_000,
  uploadTimeoutMs: 60_000,
  pollTimeoutMs: 60_000,
  /** Most scans finish within `fastPollDurationMs`. */
  fastPollDurationMs: 4_000,
  fastPollIntervalMs: 150,
  slowPollIntervalMs: 1_000,
  scanListPollIntervalMs: 5_000,
  probeTimeoutMs: 8_000,
  probeIntervalMs: 3_000,
  /** While the device reports no network, which may be stale. */
  disconnectedProbeIntervalMs: 30_000,
  /** Doubles with each consecutive failure, up to `maxRetryDelayMs`. */
  retryDelayMs: 500,
  maxRetryDelayMs: 30_000,
  staleTimeMs: 60_000,
  suggestionDelayMs: 200,
};

export type Timing = typeof TIMING;
