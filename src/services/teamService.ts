/** Team changes grant or end access, so they need a connection and are never queued. */
import type { Schemas } from "../types/api";
import { logUnexpectedError } from "./logUnexpectedError";
import type { ShopServices } from "./shopServices";

/** The server has committed the change, so a failed pull only delays showing it. */
function pullTeamChange({ syncEngine }: ShopServices): Promise<void> {
  return syncEngine.syncNow().catch(logUnexpectedError);
}

export async function createInvite(
  services: ShopServices,
  request: Schemas["InviteRequest"],
): Promise<void> {
  await services.http.post("/invites", request);
  await pullTeamChange(services);
}

export async function resendInvite(
  services: ShopServices,
  inviteId: string,
): Promise<void> {
  await services.http.post(`/invites/${inviteId}/resend`);
  await pullTeamChange(services);
}

export async function revokeInvite(
  services: ShopServices,
  inviteId: string,
): Promise<void> {
  await services.http.delete(`/invites/${inviteId}`);
  await pullTeamChange(services);
}

export async function setMemberRole(
  services: ShopServices,
  memberId: string,
  request: Schemas["MemberRoleRequest"],
): Promise<void> {
  await services.http.put(`/members/${memberId}/role`, request);
  await pullTeamChange(services);
}

export async function removeMember(
  services: ShopServices,
  memberId: string,
): Promise<void> {
  await services.http.delete(`/members/${memberId}`);
  await pullTeamChange(services);
}

export async function setOwnName(
  services: ShopServices,
  request: Schemas["MemberNameRequest"],
): Promise<void> {
  await services.http.put("/members/me/name", request);
  await pullTeamChange(services);
}
