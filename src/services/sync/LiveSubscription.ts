import type { LiveUpdates, Unsubscribe } from "../../types/adapters";
import type { BrokerCredentials } from "../../types/api";
import type { HttpClient } from "../api/httpClient";
import { requestBrokerCredentials } from "../api/syncApi";
import { RetryingTask } from "./RetryingTask";
import { RetryTimer } from "./RetryTimer";

export interface SubscriptionListener {
  /** The subscription has started or ended, so events may have been missed. */
  onInterruption(): void;
  onEvent(syncVersion: number): void;
}

/** Keeps the device subscribed to its shop's topics. */
export class LiveSubscription {
  private readonly connectTask = new RetryingTask(() => this.openConnection());
  private readonly reconnectTimer = new RetryTimer(() =>
    this.ensureConnected(),
  );
  private credentials: BrokerCredentials | null = null;
  private closeConnection: Unsubscribe | null = null;
  private isStopped = false;

  constructor(
    private readonly liveUpdates: LiveUpdates,
    private readonly http: HttpClient,
    private readonly listener: SubscriptionListener,
  ) {}

  ensureConnected(): void {
    this.connectTask.schedule();
  }

  stop(): void {
    this.isStopped = true;
    this.connectTask.stop();
    this.closeConnection?.();
    this.reconnectTimer.reset();
  }

  private async openConnection(): Promise<void> {
    this.credentials ??= await requestBrokerCredentials(this.http);
    if (this.isStopped || this.closeConnection) return;
    let isSubscribed = false;
    this.closeConnection = this.liveUpdates.openConnection(this.credentials, {
      onSubscribe: () => {
        isSubscribed = true;
        this.reconnectTimer.reset();
        this.listener.onInterruption();
      },
      onEvent: (syncVersion) => this.listener.onEvent(syncVersion),
      onClose: (reason) => {
        this.closeConnection = null;
        if (reason === "credentialsRefused") this.credentials = null;
        this.reconnectTimer.scheduleRetry();
        if (isSubscribed) this.listener.onInterruption();
      },
    });
  }
}
