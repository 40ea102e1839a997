import { randomUUID } from "node:crypto";

import { hasRole } from "../../src/domain/permissions";
import type {
  Account,
  ActivityEntry,
  ErrorCode,
  Member,
  Mutation,
  MutationResult,
  Role,
  Schemas,
} from "../../src/types/api";
import type { Subscription } from "../../src/types/billing";
import { ApiError, type FakeRequest, type FakeResponse } from "./http";
import { RecordStore } from "./RecordStore";
import { ROUTES } from "./routes";
import { getAccountTeamFields } from "./routes/teamRoutes";

/** The API of one shop, in memory. `test/contract` checks it against the real server. */
export class FakeServer {
  /** Newest first. */
  readonly activityByJobId = new Map<string, ActivityEntry[]>();
  readonly deletedUserIds = new Set<string>();
  readonly lastSyncedAtByMemberId = new Map<string, string>();
  readonly records = new RecordStore();
  /** The text of each uploaded file, by storage key. */
  readonly objects = new Map<string, string>();
  readonly receipts = new Map<string, MutationResult>();
  readonly sessionTokensByPushToken = new Map<string, string>();
  readonly userIdsBySessionToken = new Map<string, string>();
  pageSize = 2000;
  /** Set it to refuse each photo's file. */
  uploadRejectionCode: ErrorCode | null = null;
  subscription: Subscription | null = null;
  /** Replace it to reject mutations under a rule that only the real server implements. */
  getRejectionCode: (mutation: Mutation) => ErrorCode | null = () => null;

  handleRequest(request: FakeRequest): FakeResponse {
    try {
      return this.dispatchRequest(request);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { status, code, message } = error;
      return { status, body: { code, message } };
    }
  }

  createSession(userId: string): Schemas["SignInResponse"] {
    const sessionToken = randomUUID();
    this.userIdsBySessionToken.set(sessionToken, userId);
    return { sessionToken, account: this.getAccount(userId) };
  }

  getAccount(userId: string): Account {
    const member = this.findActiveMember(userId);
    const teamFields = getAccountTeamFields(this.records, userId);
    if (!member)
      return {
        userId,
        name: null,
        email: null,
        membership: null,
        ...teamFields,
      };
    const { id: memberId, shopId, name, email } = member;
    return {
      userId,
      name,
      email,
      membership: { shopId, memberId },
      ...teamFields,
    };
  }

  requireUserId({ sessionToken }: FakeRequest): string {
    const userId = this.userIdsBySessionToken.get(sessionToken);
    if (!userId) throw new ApiError(401, "unauthenticated");
    if (this.deletedUserIds.has(userId))
      throw new ApiError(401, "account_deleted");
    return userId;
  }

  requireMember(request: FakeRequest): Member {
    const member = this.findActiveMember(this.requireUserId(request));
    if (!member) throw new ApiError(403, "not_a_member");
    return member;
  }

  requireRole(request: FakeRequest, role: Role): Member {
    const member = this.requireMember(request);
    if (!hasRole(member, role)) throw new ApiError(403, "forbidden");
    return member;
  }

  private findActiveMember(userId: string): Member | undefined {
    return this.records
      .listRecords("members")
      .find((member) => member.userId === userId && member.status === "active");
  }

  private dispatchRequest(request: FakeRequest): FakeResponse {
    for (const route of ROUTES) {
      const pattern = `^${route.path.replace(/:\w+/g, "([^/]+)")}$`;
      const match = request.path.match(pattern);
      if (match && route.method === request.method)
        return route.handleRequest(this, request, match.slice(1));
    }
    throw new ApiError(404, "not_found");
  }
}
