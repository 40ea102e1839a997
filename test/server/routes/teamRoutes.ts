import type { Account, Member, Schemas } from "../../../src/types/api";
import { buildInvite } from "../../builders/invites";
import type { FakeServer } from "../FakeServer";
import {
  ApiError,
  type FakeRequest,
  type FakeResponse,
  type Route,
} from "../http";
import type { RecordStore } from "../RecordStore";

/** The code of every invite. */
export const INVITE_CODE = "7KQ2M-X9D4T";

export function getVerifiedEmail(userId: string): string {
  return `${userId}@example.com`;
}

export function getAccountTeamFields(
  records: RecordStore,
  userId: string,
): Pick<Account, "invites" | "formerShopName"> {
  const shopName = records.listRecords("shops")[0]?.name ?? "";
  const members = records.listRecords("members");
  const isRemoved = members.some(
    (member) => member.userId === userId && member.status === "removed",
  );
  const invites = members
    .filter(
      ({ status, email }) =>
        status === "invited" && email === getVerifiedEmail(userId),
    )
    .map(({ id, role }) => ({ id, role, shopName }));
  return { invites, formerShopName: isRemoved ? shopName : null };
}

function patchMember(
  { records }: FakeServer,
  memberId: string | undefined,
  fields: Partial<Member>,
): FakeResponse {
  const members = records
    .listRecords("members")
    .map((member) =>
      member.id === memberId ? { ...member, ...fields } : member,
    );
  const member = members.find(({ id }) => id === memberId);
  if (!member) throw new ApiError(404, "not_found");
  if (
    !members.some(({ role, status }) => role === "admin" && status === "active")
  )
    throw new ApiError(409, "last_admin");
  records.saveRecord("members", member);
  return { status: 204 };
}

function acceptInvite(
  server: FakeServer,
  request: FakeRequest,
  inviteId: string | undefined,
): FakeResponse {
  const userId = server.requireUserId(request);
  const { name } = request.body as Schemas["MemberNameRequest"];
  patchMember(server, inviteId, { userId, name, status: "active" });
  return { status: 200, body: server.getAccount(userId) };
}

export const teamRoutes: Route[] = [
  {
    method: "POST",
    path: "/invites",
    handleRequest(server, request) {
      const { records } = server;
      const body = request.body as Schemas["InviteRequest"];
      const email = body.email.toLowerCase();
      const statuses = records
        .listRecords("members")
        .filter((member) => member.email === email)
        .map(({ status }) => status);
      if (statuses.includes("active")) throw new ApiError(409, "email_in_use");
      if (statuses.includes("invited"))
        throw new ApiError(409, "already_invited");
      const invite = buildInvite({
        name: email,
        email,
        role: body.role,
        createdBy: server.requireMember(request).id,
        mailStatus: "queued",
      });
      records.saveRecord("members", invite);
      return { status: 201, body: invite };
    },
  },
  {
    method: "POST",
    path: "/invites/:id/resend",
    handleRequest: (server, _, [id]) =>
      patchMember(server, id, {
        inviteExpiresAt: buildInvite().inviteExpiresAt,
        mailStatus: "queued",
      }),
  },
  {
    method: "DELETE",
    path: "/invites/:id",
    handleRequest: (server, _, [id]) =>
      patchMember(server, id, {
        status: "removed",
        deletedAt: new Date().toISOString(),
      }),
  },
  {
    method: "POST",
    path: "/invites/:id/accept",
    handleRequest: (server, request, [id]) => acceptInvite(server, request, id),
  },
  {
    method: "POST",
    path: "/invites/accept-code",
    handleRequest(server, request) {
      const { code } = request.body as Schemas["InviteCodeRequest"];
      if (code !== INVITE_CODE) throw new ApiError(404, "invalid_invite_code");
      const invite = server.records
        .listRecords("members")
        .find(({ status }) => status === "invited");
      return acceptInvite(server, request, invite?.id);
    },
  },
  {
    method: "PUT",
    path: "/members/me/name",
    handleRequest: (server, request) =>
      patchMember(
        server,
        server.requireMember(request).id,
        request.body as Schemas["MemberNameRequest"],
      ),
  },
  {
    method: "PUT",
    path: "/members/:id/role",
    handleRequest: (server, { body }, [id]) =>
      patchMember(server, id, body as Schemas["MemberRoleRequest"]),
  },
  {
    method: "DELETE",
    path: "/members/:id",
    handleRequest: (server, _, [id]) =>
      patchMember(server, id, { status: "removed" }),
  },
];
