import type { Adapters, Unsubscribe } from "../../types/adapters";
import type { Mutation, PullResponse } from "../../types/api";
import { hasFailureCode, HttpRequestError } from "../../types/HttpRequestError";
import { EventChannel } from "../../utils/EventChannel";
import type { HttpClient } from "../api/httpClient";
import { fetchChangePage, pushMutations } from "../api/syncApi";
import { LiveSubscription } from "./LiveSubscription";
import type { LocalReplica } from "./LocalReplica";
import type { MutationQueue } from "./MutationQueue";
import { pushBatchPrefix } from "./pushBatchPrefix";
import { RetryingTask } from "./RetryingTask";
import type { ServerClock } from "./ServerClock";

const FULL_BATCH_SIZE = 1000;
/** Follows a failed push, so that a link too slow for a full batch still makes progress. */
const RETRY_BATCH_SIZE = 50;
export const WRITER_PULL_DELAY_MS = 40;

export interface SyncStatus {
  /** The outcome of the latest request to the server. */
  connection: "connecting" | "online" | "offline";
  pendingCount: number;
  /** Present between the pages of a pull. */
  pullProgress: { loadedCount: number; remainingCount: number } | null;
}

interface SyncEngineDependencies {
  adapters: Adapters;
  http: HttpClient;
  replica: LocalReplica;
  queue: MutationQueue;
  clock: ServerClock;
}

/** Decides when to push and pull. `LocalReplica` stores the results. */
export class SyncEngine {
  readonly statusChanges = new EventChannel();
  private status: SyncStatus;
  private readonly pushTask = this.createTask(() =>
    this.pushPendingMutations(),
  );
  private readonly pullTask = this.createTask(() => this.pullChanges());
  private readonly subscription: LiveSubscription;
  /** The sync version of each accepted mutation. After a restart, a resend returns it again. */
  private acceptedVersions = new Map<string, number>();
  private pulledSyncVersion = 0;
  private batchSize = FULL_BATCH_SIZE;
  private writerPullTimeout: ReturnType<typeof setTimeout> | undefined;
  private cleanups: Unsubscribe[] = [];

  constructor(private readonly dependencies: SyncEngineDependencies) {
    const { adapters, http, queue } = dependencies;
    this.status = {
      connection: "connecting",
      pendingCount: queue.size,
      pullProgress: null,
    };
    this.subscription = new LiveSubscription(adapters.liveUpdates, http, {
      onInterruption: () => this.pullTask.schedule(),
      onEvent: (syncVersion) => {
        if (syncVersion === this.pulledSyncVersion) return;
        if (queue.size > 0) this.scheduleWriterPull();
        else this.pullTask.schedule();
      },
    });
    queue.changes.addListener(() =>
      this.updateStatus({ pendingCount: queue.size }),
    );
  }

  readonly getStatus = (): SyncStatus => this.status;

  start(): void {
    const { adapters, queue } = this.dependencies;
    this.cleanups = [
      queue.changes.addListener(() => this.pushTask.schedule()),
      adapters.device.onForeground(() => this.scheduleSync()),
    ];
    if (adapters.api.pullIntervalMs !== null) {
      const interval = setInterval(
        () => this.pullTask.schedule(),
        adapters.api.pullIntervalMs,
      );
      this.cleanups.push(() => clearInterval(interval));
    }
    this.scheduleSync();
  }

  stop(): void {
    this.cleanups.forEach((cleanup) => cleanup());
    clearTimeout(this.writerPullTimeout);
    this.pushTask.stop();
    this.pullTask.stop();
    this.subscription.stop();
  }

  /** Pushes the queue, then pulls. Rejects if the server cannot be reached. */
  async syncNow(): Promise<void> {
    await this.pushTask.run();
    await this.pullTask.run();
  }

  private scheduleSync(): void {
    this.pushTask.schedule();
    this.pullTask.schedule();
    this.subscription.ensureConnected();
  }

  /**
   * A writer already shows its change, so its pull waits until colleagues have had
   * theirs. The delay also merges the pulls for a push and for that push's event.
   */
  private scheduleWriterPull(): void {
    this.writerPullTimeout ??= setTimeout(() => {
      this.writerPullTimeout = undefined;
      this.pullTask.schedule();
    }, WRITER_PULL_DELAY_MS);
  }

  private createTask(operation: () => Promise<void>): RetryingTask {
    return new RetryingTask(async () => {
      try {
        await operation();
      } catch (error) {
        if (error instanceof HttpRequestError)
          this.updateStatus({ connection: "offline" });
        throw error;
      }
    });
  }

  private async pushPendingMutations(): Promise<void> {
    for (
      let batch = this.getNextBatch();
      batch.length > 0;
      batch = this.getNextBatch()
    ) {
      try {
        await this.pushBatch(batch);
        this.batchSize = FULL_BATCH_SIZE;
      } catch (error) {
        this.batchSize = RETRY_BATCH_SIZE;
        throw error;
      }
    }
  }

  private async pushBatch(batch: Mutation[]): Promise<void> {
    const { http, replica } = this.dependencies;
    // A reset replaces the map, which discards the receipts of a request in flight.
    const { acceptedVersions } = this;
    // The batch omits accepted mutations, so a restored server must refuse it.
    const cursor = acceptedVersions.size > 0 ? replica.getCursor() : null;
    const results = await pushBatchPrefix(batch, (mutations) =>
      pushMutations(http, mutations, cursor, replica.memberId),
    );
    for (const { mutationId, syncVersion, error } of results) {
      if (mutationId && !error) acceptedVersions.set(mutationId, syncVersion);
    }
    this.scheduleWriterPull();
    await replica.rejectMutations(results);
  }

  private getNextBatch(): Mutation[] {
    return this.dependencies.queue
      .listMutations()
      .filter((mutation) => !this.acceptedVersions.has(mutation.id))
      .slice(0, this.batchSize);
  }

  private async pullChanges(): Promise<void> {
    const { replica } = this.dependencies;
    const wasOffline = this.status.connection === "offline";
    try {
      await this.pullPages(replica.getCursor());
    } catch (error) {
      if (!hasFailureCode(error, "sync_reset_required")) throw error;
      // A restored server may have lost accepted mutations, so send them again.
      this.acceptedVersions = new Map();
      await replica.resetRecords();
      this.pushTask.schedule();
      await this.pullPages(null);
    }
    await this.dequeuePulledMutations();
    // The connection is back, so the queue need not wait for its backoff.
    if (wasOffline) this.pushTask.schedule();
  }

  /** Applies pages in order, and fetches each one while the previous is being applied. */
  private async pullPages(cursor: string | null): Promise<void> {
    const { replica } = this.dependencies;
    let loadedCount = 0;
    let page = await this.fetchPage(cursor);
    while (page.remainingCount > 0) {
      const nextPage = this.fetchPage(page.cursor);
      // Its rejection is thrown below, and is irrelevant if applyPage throws first.
      nextPage.catch(() => {});
      await replica.applyPage(page);
      loadedCount += Object.values(page.changes).flat().length;
      const pullProgress = { loadedCount, remainingCount: page.remainingCount };
      this.updateStatus({ connection: "online", pullProgress });
      page = await nextPage;
    }
    await replica.applyPage(page);
    this.updateStatus({ connection: "online", pullProgress: null });
    this.pulledSyncVersion = page.syncVersion;
  }

  private async fetchPage(cursor: string | null): Promise<PullResponse> {
    const { adapters, http, clock, replica } = this.dependencies;
    const deviceTimeAtRequestMs = adapters.device.getTimeMs();
    const page = await fetchChangePage(http, cursor, replica.memberId);
    await clock.observeServerTime(page.serverTime, deviceTimeAtRequestMs);
    return page;
  }

  /** Dequeuing a mutation before a pull has delivered its effect would briefly undo it. */
  private async dequeuePulledMutations(): Promise<void> {
    const mutationIds = [...this.acceptedVersions]
      .filter(([, syncVersion]) => syncVersion <= this.pulledSyncVersion)
      .map(([mutationId]) => mutationId);
    await this.dependencies.replica.dequeueMutations(mutationIds);
    mutationIds.forEach((mutationId) =>
      this.acceptedVersions.delete(mutationId),
    );
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...changes };
    this.statusChanges.emitEvent();
  }
}
