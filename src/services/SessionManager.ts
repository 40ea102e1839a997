import { Mutex } from "async-mutex";

import type { Adapters } from "../types/adapters";
import type { Account, Schemas } from "../types/api";
import type { HttpRequestError } from "../types/HttpRequestError";
import { EventChannel } from "../utils/EventChannel";
import { deleteAccount, fetchAccount, revokeSession } from "./api/accountApi";
import { createHttpClient, type HttpClient } from "./api/httpClient";
import { logUnexpectedError } from "./logUnexpectedError";
import {
  deleteSession,
  loadSession,
  saveSession,
  type Session,
  signInWithApple,
} from "./sessionService";

export interface SignedInState extends Session {
  status: "signedIn";
  http: HttpClient;
}

export interface SignedOutState {
  status: "signedOut";
  isExpired: boolean;
  /** Only the device that made the request receives its `AccountDeletion`. */
  deletedAccount?: Partial<Schemas["AccountDeletion"]> & { userId: string };
}

export type SessionState =
  { status: "loading" } | SignedOutState | SignedInState;

/** Holds who is signed in. Sign-out and expiry keep that user's queued changes. */
export class SessionManager {
  readonly stateChanges = new EventChannel();
  private state: SessionState = { status: "loading" };
  /** Background requests fail during a deletion, which is not an expiry. */
  private isDeletingAccount = false;
  /** Stops an account update from storing a session that is being deleted. */
  private readonly storageMutex = new Mutex();

  constructor(private readonly adapters: Adapters) {}

  readonly getState = (): SessionState => this.state;

  /** Resumes the stored session without waiting for the network. */
  async restoreSession(): Promise<void> {
    const session = await loadSession(this.adapters.secureStore).catch(
      logUnexpectedError,
    );
    if (!session)
      return this.setState({ status: "signedOut", isExpired: false });
    this.startSession(session);
    await this.refreshAccount().catch(logUnexpectedError);
  }

  async signIn(): Promise<void> {
    const session = await signInWithApple(this.adapters);
    if (!session) return;
    await saveSession(this.adapters.secureStore, session);
    this.startSession(session);
  }

  /** Works offline too; the server's session then lasts until it expires. */
  async signOut(): Promise<void> {
    if (this.state.status !== "signedIn") return;
    const { http } = this.state;
    await this.endSession({ isExpired: false });
    await revokeSession(http).catch(logUnexpectedError);
  }

  async deleteAccount(
    request: Schemas["AccountDeletionRequest"],
  ): Promise<void> {
    if (this.state.status !== "signedIn") return;
    const { http, account } = this.state;
    this.isDeletingAccount = true;
    try {
      const deletion = await deleteAccount(http, request);
      const deletedAccount = { ...deletion, userId: account.userId };
      await this.endSession({ isExpired: false, deletedAccount });
    } finally {
      this.isDeletingAccount = false;
    }
  }

  updateAccount(account: Account): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      if (
        this.state.status !== "signedIn" ||
        this.state.account.userId !== account.userId
      )
        return;
      const { sessionToken } = this.state;
      this.setState({ ...this.state, account });
      await saveSession(this.adapters.secureStore, { sessionToken, account });
    });
  }

  async refreshAccount(): Promise<void> {
    const initialState = this.state;
    if (initialState.status !== "signedIn") return;
    const account = await fetchAccount(initialState.http);
    // A stale response could undo a new membership, which deletes its local data.
    if (this.state === initialState) await this.updateAccount(account);
  }

  private startSession(session: Session): void {
    const http = createHttpClient(this.adapters.api, {
      sessionToken: session.sessionToken,
      onError: (error) => {
        const isCurrentSession =
          this.state.status === "signedIn" && this.state.http === http;
        if (isCurrentSession && !this.isDeletingAccount)
          this.handleRequestError(error, session.account.userId).catch(
            logUnexpectedError,
          );
      },
    });
    this.setState({ status: "signedIn", ...session, http });
  }

  private async handleRequestError(
    { code }: HttpRequestError,
    userId: string,
  ): Promise<void> {
    if (code === "account_deleted")
      await this.endSession({ isExpired: false, deletedAccount: { userId } });
    if (code === "unauthenticated") await this.endSession({ isExpired: true });
    if (code === "not_a_member" || code === "already_a_member")
      await this.refreshAccount();
  }

  private endSession(reason: Omit<SignedOutState, "status">): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      await deleteSession(this.adapters.secureStore);
      this.setState({ status: "signedOut", ...reason });
    });
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.stateChanges.emitEvent();
  }
}
