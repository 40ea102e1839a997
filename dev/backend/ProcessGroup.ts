import {
  type ChildProcess,
  spawn,
  type SpawnOptions,
} from "node:child_process";
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 100;
const PROBE_TIMEOUT_MS = 3_000;

async function isUrlResponding(url: string): Promise<boolean> {
  try {
    await fetch(url, { signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) });
    return true;
  } catch {
    return false;
  }
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Child processes that stop together, at the latest when this process exits. */
export class ProcessGroup {
  private readonly children: ChildProcess[] = [];

  private readonly terminateChildren = (): void => {
    this.children.forEach((child) => child.kill());
  };

  constructor() {
    process.once("exit", this.terminateChildren);
  }

  startProcess(command: string, args: string[], options: SpawnOptions): void {
    this.children.push(
      spawn(command, args, {
        stdio: ["ignore", "inherit", "inherit"],
        ...options,
      }),
    );
  }

  /** Rejects if any process exits before `url` responds, with any status. */
  async waitForUrl(url: string): Promise<void> {
    const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
    while (!(await isUrlResponding(url))) {
      const exitedChild = this.children.find((child) => !isRunning(child));
      if (exitedChild) {
        throw new Error(
          `Exited during start-up: ${exitedChild.spawnargs.join(" ")}`,
        );
      }
      if (Date.now() > deadlineMs) {
        throw new Error(
          `No response from ${url} after ${STARTUP_TIMEOUT_MS} ms`,
        );
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  /** Resolves to the exit code of the first process that exits. */
  async waitForFirstExit(): Promise<number> {
    const [exitCode] = await Promise.race(
      this.children.map((child) => once(child, "exit")),
    );
    return exitCode ?? 1;
  }

  /** Stops the processes in reverse start order, so that none outlives a dependency. */
  async stopProcesses(): Promise<void> {
    for (const child of [...this.children].reverse()) {
      if (!isRunning(child)) continue;
      child.kill();
      await once(child, "exit");
    }
    process.off("exit", this.terminateChildren);
  }
}
