import dayjs from "dayjs";

import type { Member } from "../../src/types/api";
import { buildMember } from "./members";

export function buildInvite(overrides: Partial<Member> = {}): Member {
  return buildMember({
    userId: null,
    name: "casey@example.com",
    email: "casey@example.com",
    status: "invited",
    inviteExpiresAt: dayjs().add(7, "day").toISOString(),
    mailStatus: "sent",
    ...overrides,
  });
}
