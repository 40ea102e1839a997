import type { Adapters, Unsubscribe } from "../../types/adapters";
import { hasFailureCode } from "../../types/HttpRequestError";
import { EventChannel } from "../../utils/EventChannel";
import { revokeSession } from "../api/accountApi";
import { createHttpClient } from "../api/httpClient";
import { savePushToken } from "../api/pushApi";
import type { SessionManager, SignedInState } from "../SessionManager";
import { RetryingTask } from "../sync/RetryingTask";

// Holds the token of the session that owns this device's push token on the server.
const OWNER_SESSION_KEY = "hoistbook.pushOwnerSession";
const MAX_RETRY_DELAY_MS = 60_000;

export type PushStatus =
  "loading" | "undetermined" | "denied" | "registering" | "registered";

/** Keeps this device's push token registered for the signed-in member, and for nobody else. */
export class PushRegistration {
  readonly statusChanges = new EventChannel();
  private readonly permissionChanges = new EventChannel();
  private status: PushStatus = "loading";

  constructor(
    private readonly adapters: Adapters,
    private readonly sessionManager: SessionManager,
  ) {}

  readonly getStatus = (): PushStatus => this.status;

  start(): Unsubscribe {
    const task = new RetryingTask(
      () => this.updateRegistration(),
      MAX_RETRY_DELAY_MS,
    );
    const cleanups = [
      this.sessionManager.stateChanges.addListener(() => task.schedule()),
      this.permissionChanges.addListener(() => task.schedule()),
      // The permission and the token can both change while the app is in the background.
      this.adapters.device.onForeground(() => task.schedule()),
      () => task.stop(),
    ];
    task.schedule();
    return () => cleanups.forEach((cleanup) => cleanup());
  }

  async requestPermission(): Promise<void> {
    await this.adapters.push.requestPermission();
    this.permissionChanges.emitEvent();
  }

  async openSystemSettings(): Promise<void> {
    await this.adapters.push.openSystemSettings();
    this.permissionChanges.emitEvent();
  }

  private async updateRegistration(): Promise<void> {
    const state = this.sessionManager.getState();
    if (state.status === "loading") return;
    const session = state.status === "signedIn" ? state : null;
    const ownerSessionToken =
      await this.adapters.secureStore.getItem(OWNER_SESSION_KEY);
    const isOwner = ownerSessionToken === session?.sessionToken;

    const permission = await this.adapters.push.getPermission();
    if (permission !== "granted") this.setStatus(permission);
    else if (!isOwner || this.status !== "registered")
      this.setStatus("registering");

    if (ownerSessionToken && !isOwner)
      await this.removeRegistration(ownerSessionToken);
    if (permission === "granted" && session?.account.membership)
      await this.addRegistration(session);
  }

  private async addRegistration({
    http,
    sessionToken,
  }: SignedInState): Promise<void> {
    const { push, secureStore } = this.adapters;
    const pushToken = await push.register();
    // Stored first, because the server may save a token and its response be lost.
    await secureStore.setItem(OWNER_SESSION_KEY, sessionToken);
    await savePushToken(http, pushToken);
    this.setStatus("registered");
  }

  private async removeRegistration(sessionToken: string): Promise<void> {
    const { push, secureStore } = this.adapters;
    await Promise.all([
      push.unregister(),
      this.revokeEndedSession(sessionToken),
    ]);
    await secureStore.removeItem(OWNER_SESSION_KEY);
  }

  /** An offline sign-out leaves the session, and so its push token, on the server. */
  private async revokeEndedSession(sessionToken: string): Promise<void> {
    const http = createHttpClient(this.adapters.api, {
      sessionToken,
      onError() {},
    });
    try {
      await revokeSession(http);
    } catch (error) {
      if (!hasFailureCode(error, "unauthenticated")) throw error;
    }
  }

  private setStatus(status: PushStatus): void {
    this.status = status;
    this.statusChanges.emitEvent();
  }
}
