import type { Member, Shop } from "../types/api";

export const FREE_JOB_LIMIT = 5;

/** `activeJobCount` counts open and complete jobs. */
export function hasJobCapacity(shop: Shop, activeJobCount: number): boolean {
  return shop.plan === "pro" || activeJobCount < FREE_JOB_LIMIT;
}

/** Returns the longest-standing active admin: the one member who can write on the free plan. */
export function findOperator(members: readonly Member[]): Member | undefined {
  const [operator] = members
    .filter(({ role, status }) => role === "admin" && status === "active")
    .sort(
      (first, second) =>
        Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
        (first.id < second.id ? -1 : 1),
    );
  return operator;
}

export function isMemberReadOnly(
  shop: Pick<Shop, "plan">,
  members: readonly Member[],
  memberId: string,
): boolean {
  return shop.plan === "free" && findOperator(members)?.id !== memberId;
}
