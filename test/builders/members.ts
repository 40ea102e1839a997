import { randomUUID } from "node:crypto";

import type { Member, Role } from "../../src/types/api";
import { buildCommonFields } from "./commonFields";

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    ...buildCommonFields(),
    userId: randomUUID(),
    name: "Sam Okafor",
    email: null,
    role: "mechanic",
    status: "active",
    inviteExpiresAt: null,
    mailStatus: null,
    ...overrides,
  };
}

function buildMemberWithUser(role: Role, name: string) {
  return { ...buildMember({ role, name }), userId: randomUUID() };
}

/** The members that tests sign in as. */
export const MEMBERS = {
  admin: buildMemberWithUser("admin", "Ada Nguyen"),
  front_desk: buildMemberWithUser("front_desk", "Fran Doyle"),
  mechanic: buildMemberWithUser("mechanic", "Mick Taylor"),
};

/** An admin who joined before `MEMBERS.admin`, and so is a free shop's operator. */
export function buildFounder(): Member {
  return buildMember({
    name: "Olive Grant",
    role: "admin",
    createdAt: "2020-01-01T00:00:00.000Z",
  });
}
