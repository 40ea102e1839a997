/** The team and account routes that app tests rely on, checked on both servers. */
import {
  acceptInvite,
  acceptInviteCode,
  deleteAccount,
  fetchAccount,
} from "../../src/services/api/accountApi";
import type { HttpClient } from "../../src/services/api/httpClient";
import { fetchChangePage } from "../../src/services/api/syncApi";
import type { Member } from "../../src/types/api";
import { SHOP_REQUEST } from "../builders/shopRequest";
import { describeBackends } from "./backends";
import { createProShop } from "./shops";
import { type SignedInUser, signInNewUser } from "./signInNewUser";

describeBackends((getBackend) => {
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

  beforeEach(async () => {
    const { admin, backend, config } = await createProShop(getBackend());
    adminHttp = admin.http;
    adminId = admin.memberId;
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
    const code = await getBackend().waitForInviteCode(invitee.email);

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
