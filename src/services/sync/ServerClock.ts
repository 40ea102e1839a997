import type { Device } from "../../types/adapters";
import type { LabourEntry } from "../../types/api";
import type { ScopedStore } from "../ScopedStore";

const STORE_KEY = "clock";
const TOLERANCE_MS = 1000;

interface ClockState {
  /** Server time minus device time. */
  offsetMs: number;
  /** The offset when this device last started a timer. */
  timer: { entryId: string; offsetMs: number } | null;
}

/** Device time corrected by its last known offset from the server. */
export class ServerClock {
  private constructor(
    private readonly store: ScopedStore,
    private readonly device: Device,
    private state: ClockState,
  ) {}

  static async load(store: ScopedStore, device: Device): Promise<ServerClock> {
    const state = await store.getValue<ClockState>(STORE_KEY);
    return new ServerClock(
      store,
      device,
      state ?? { offsetMs: 0, timer: null },
    );
  }

  readonly getTimeMs = (): number =>
    this.device.getTimeMs() + this.state.offsetMs;

  getTimestamp(): string {
    return new Date(this.getTimeMs()).toISOString();
  }

  /** Corrects the offset if `serverTime` is outside the request that has just returned it. */
  async observeServerTime(
    serverTime: string,
    deviceTimeAtRequestMs: number,
  ): Promise<void> {
    const minOffsetMs =
      Date.parse(serverTime) - this.device.getTimeMs() - TOLERANCE_MS;
    const maxOffsetMs =
      Date.parse(serverTime) - deviceTimeAtRequestMs + TOLERANCE_MS;
    if (
      this.state.offsetMs >= minOffsetMs &&
      this.state.offsetMs <= maxOffsetMs
    )
      return;
    await this.saveState({
      offsetMs: Math.round((minOffsetMs + maxOffsetMs) / 2),
    });
  }

  /** Fixes the offset for a new timer, so that a later correction leaves its duration alone. */
  pinTimerOffset(entryId: string): Promise<void> {
    return this.saveState({
      timer: { entryId, offsetMs: this.state.offsetMs },
    });
  }

  /** The current time on the clock that started `entry`, unless that clock was set back. */
  getTimerTimeMs(entry: Pick<LabourEntry, "id" | "startedAt">): number {
    if (this.state.timer?.entryId !== entry.id) return this.getTimeMs();
    const pinnedTimeMs = this.device.getTimeMs() + this.state.timer.offsetMs;
    return pinnedTimeMs >= Date.parse(entry.startedAt)
      ? pinnedTimeMs
      : this.getTimeMs();
  }

  private saveState(changes: Partial<ClockState>): Promise<void> {
    this.state = { ...this.state, ...changes };
    return this.store.setValue(STORE_KEY, this.state);
  }
}
