import { Mutex } from "async-mutex";

import { logUnexpectedError } from "../logUnexpectedError";
import { RetryTimer } from "./RetryTimer";

/** Runs an operation one call at a time, and again with backoff until it succeeds. */
export class RetryingTask {
  private readonly mutex = new Mutex();
  private readonly retryTimer: RetryTimer;
  private nextRun: Promise<void> | null = null;
  private isStopped = false;

  constructor(
    private readonly operation: () => Promise<void>,
    maxRetryDelayMs?: number,
  ) {
    this.retryTimer = new RetryTimer(() => this.schedule(), maxRetryDelayMs);
  }

  /** Settles with a run that starts after this call. Calls during a run share the next one. */
  run(): Promise<void> {
    this.nextRun ??= this.mutex.runExclusive(() => this.attemptOperation());
    return this.nextRun;
  }

  schedule(): void {
    this.run().catch((error) => {
      // After stop(), the database may be closed under a run in progress.
      if (!this.isStopped) logUnexpectedError(error);
    });
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.reset();
  }

  private async attemptOperation(): Promise<void> {
    this.nextRun = null;
    if (this.isStopped) return;
    try {
      await this.operation();
      this.retryTimer.reset();
    } catch (error) {
      if (!this.isStopped) this.retryTimer.scheduleRetry();
      throw error;
    }
  }
}
