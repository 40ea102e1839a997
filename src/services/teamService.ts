/** Team changes grant or end access, so they need a connection and are never queued. */
import type { Schemas } from "../types/api";
import { pullAfterRequest } from "./pullAfterRequest";
import type { ShopServices } from "./shopServices";

export async function createInvite(
  services: ShopServices,
  request: Schemas["InviteRequest"],
): Promise<void> {
  await pullAfterRequest(services, services.http.post("/invites", request));
}

export async function resendInvite(
  services: ShopServices,
  inviteId: string,
): Promise<void> {
  await pullAfterRequest(
    services,
    services.http.post(`/invites/${inviteId}/resend`),
  );
}

export async function revokeInvite(
  services: ShopServices,
  inviteId: string,
): Promise<void> {
  await pullAfterRequest(
    services,
    services.http.delete(`/invites/${inviteId}`),
  );
}

export async function setMemberRole(
  services: ShopServices,
  memberId: string,
  request: Schemas["MemberRoleRequest"],
): Promise<void> {
  await pullAfterRequest(
    services,
    services.http.put(`/members/${memberId}/role`, request),
  );
}

export async function removeMember(
  services: ShopServices,
  memberId: string,
): Promise<void> {
  await pullAfterRequest(
    services,
    services.http.delete(`/members/${memberId}`),
  );
}

export async function setOwnName(
  services: ShopServices,
  request: Schemas["MemberNameRequest"],
): Promise<void> {
  await pullAfterRequest(
    services,
    services.http.put("/members/me/name", request),
  );
}
