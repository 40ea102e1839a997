/**
 * Runs the simulated clock's timers in order. Time stands still during real I/O,
 * so that the machine's speed cannot change a run.
 */
export class Scheduler {
  private readonly ioTasks: (() => Promise<void>)[] = [];

  /** Runs `task` before the next timer. If it rejects, the whole run fails. */
  runIoTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve) =>
      this.ioTasks.push(() => task().then(resolve)),
    );
  }

  async advanceTime(durationMs: number): Promise<void> {
    let hasElapsed = false;
    setTimeout(() => (hasElapsed = true), durationMs);
    while (!hasElapsed) {
      await new Promise((resolve) => setImmediate(resolve));
      const ioTask = this.ioTasks.shift();
      if (ioTask) await ioTask();
      else jest.advanceTimersToNextTimer();
    }
  }

  /** Returns after `timeoutMs` even if `condition` is still false. */
  async advanceUntil(
    condition: () => boolean,
    timeoutMs: number,
  ): Promise<void> {
    const deadlineMs = Date.now() + timeoutMs;
    while (!condition() && Date.now() < deadlineMs) await this.advanceTime(250);
  }
}
