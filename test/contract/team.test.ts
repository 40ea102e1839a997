/** The team and account routes that app tests rely on, checked on both servers. */
import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import { findInviteCode } from "../../dev/backend/findInviteCode";
import {
  acceptInvite,
  acceptInviteCode,
  createShop,
  deleteAccount,
  fetchAccount,
} from "../../src/services/api/accountApi";
import type { HttpClient } from "../../src/services/api/httpClient";
import { fetchChangePage } from "../../src/services/api/syncApi";
import type { ApiConfig } from "../../src/types/adapters";
import type { Member } from "../../src/types/api";
import { SHOP_REQUEST } from "../builders/shopRequest";
import { INVITE_CODE } from "../server/routes/teamRoutes";
import {
  type Backend,
  BACKEND_TIMEOUT_MS,
  startInMemoryBackend,
  startRealBackend,
} from "./backends";
import { type SignedInUser, signInNewUser } from "./signInNewUser";

const MAIL_POLL_COUNT = 100;
const MAIL_POLL_INTERVAL_MS = 250;

async function waitForMailedCode(
  apiBaseUrl: string,
  email: string,
): Promise<string> {
  for (let index = 0; index < MAIL_POLL_COUNT; index += 1) {
    const code = await findInviteCode(apiBaseUrl, email);
    if (code) return code;
    await setTimeout(MAIL_POLL_INTERVAL_MS);
  }
  throw new Error(`No invite mail reached email=${email}`);
}

describe.each([
  {
    name: "in-memory",
    startBackend: startInMemoryBackend,
    getInviteCode: async () => INVITE_CODE,
  },
  {
    name: "real",
    startBackend: startRealBackend,
    getInviteCode: waitForMailedCode,
  },
])("the $name server", ({ startBackend, getInviteCode }) => {
  let backend: Backend;
  let config: ApiConfig;
  let adminHttp: HttpClient;
  let adminId: string;
  let invitee: SignedInUser;
  let inviteId: string;

  function postInvite(email: string) {
    return adminHttp.post<Member>("/invites", { email, role: "front_desk" });
  }

  async function pullInvitedMember(): Promise<Member | undefined> {
    const { changes } = await fetchChangePage(adminHttp, null);
    return changes.members.find(({ id }) => id === inviteId);
  }

  beforeAll(async () => {
    jest.useRealTimers();
    backend = await startBackend();
  }, BACKEND_TIMEOUT_MS);

  afterAll(() => backend?.stop(), BACKEND_TIMEOUT_MS);

  beforeEach(async () => {
    config = backend.createApiConfig();
    adminHttp = (await signInNewUser(backend, config)).http;
    adminId = (await createShop(adminHttp, SHOP_REQUEST)).membership!.memberId;
    await adminHttp.post("/billing/purchases", {
      store: "app_store",
      token: `fake-purchase-${randomUUID()}`,
    });
    invitee = await signInNewUser(backend, config);
    inviteId = (await postInvite(invitee.email)).data.id;
  });

  test("syncs an invite as an invited member", async () => {
    expect(await pullInvitedMember()).toMatchObject({
      name: invitee.email,
      role: "front_desk",
      status: "invited",
      userId: null,
      createdBy: adminId,
    });
  });

  test("lists an invite in the invitee's account", async () => {
    const { invites } = await fetchAccount(invitee.http);

    expect(invites).toEqual([
      { id: inviteId, role: "front_desk", shopName: SHOP_REQUEST.name },
    ]);
  });

  test("refuses a duplicate invite in another case", async () => {
    await expect(postInvite(invitee.email.toUpperCase())).rejects.toMatchObject(
      { code: "already_invited" },
    );
  });

  test("keeps a resent invite pending", async () => {
    await adminHttp.post(`/invites/${inviteId}/resend`);

    expect(await pullInvitedMember()).toMatchObject({ status: "invited" });
  });

  test("syncs a revoked invite as a tombstone", async () => {
    await adminHttp.delete(`/invites/${inviteId}`);

    expect(await pullInvitedMember()).toMatchObject({
      status: "removed",
      deletedAt: expect.any(String),
    });
  });

  test("accepts an invite by its code", async () => {
    const code = await getInviteCode(config.baseUrl, invitee.email);

    const account = await acceptInviteCode(invitee.http, { code, name: "Lee" });

    expect(account.membership?.memberId).toBe(inviteId);
  });

  test("refuses a wrong code", async () => {
    await expect(
      acceptInviteCode(invitee.http, { code: "AAAAA-AAAAA", name: "Lee" }),
    ).rejects.toMatchObject({ code: "invalid_invite_code" });
  });

  test("refuses to remove the last admin", async () => {
    await expect(adminHttp.delete(`/members/${adminId}`)).rejects.toMatchObject(
      { code: "last_admin" },
    );
  });

  test("refuses to delete a shop by another name", async () => {
    await expect(
      deleteAccount(adminHttp, { shopName: "Quay Motors" }),
    ).rejects.toMatchObject({ code: "shop_name_mismatch" });
  });

  test("reports a deleted account to its session", async () => {
    await deleteAccount(invitee.http, { shopName: null });

    await expect(fetchAccount(invitee.http)).rejects.toMatchObject({
      code: "account_deleted",
    });
  });

  describe("with an accepted invite", () => {
    beforeEach(() => acceptInvite(invitee.http, inviteId, { name: "Lee" }));

    test("syncs the member as active", async () => {
      expect(await pullInvitedMember()).toMatchObject({
        name: "Lee",
        status: "active",
      });
    });

    test("refuses to invite the member again", async () => {
      await expect(postInvite(invitee.email)).rejects.toMatchObject({
        code: "email_in_use",
      });
    });

    test("changes the member's role", async () => {
      await adminHttp.put(`/members/${inviteId}/role`, { role: "admin" });

      expect(await pullInvitedMember()).toMatchObject({ role: "admin" });
    });

    test("changes the caller's name", async () => {
      await invitee.http.put("/members/me/name", { name: "Lee Park" });

      expect(await pullInvitedMember()).toMatchObject({ name: "Lee Park" });
    });

    test("names the former shop after a removal", async () => {
      await adminHttp.delete(`/members/${inviteId}`);

      expect(await fetchAccount(invitee.http)).toMatchObject({
        membership: null,
        formerShopName: SHOP_REQUEST.name,
      });
    });

    test("invites a removed member again", async () => {
      await adminHttp.delete(`/members/${inviteId}`);

      expect((await postInvite(invitee.email)).status).toBe(201);
    });
  });
});
