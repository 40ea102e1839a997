const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10_000;

/** Exponential backoff, with jitter so that devices do not retry in step. */
export class RetryTimer {
  private failureCount = 0;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly onRetry: () => void,
    private readonly maxDelayMs = MAX_RETRY_DELAY_MS,
  ) {}

  scheduleRetry(): void {
    const delayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** this.failureCount,
      this.maxDelayMs,
    );
    this.failureCount += 1;
    clearTimeout(this.timeout);
    this.timeout = setTimeout(
      this.onRetry,
      delayMs * (0.5 + Math.random() / 2),
    );
  }

  reset(): void {
    this.failureCount = 0;
    clearTimeout(this.timeout);
  }
}
