import type { Shop } from "../types/api";

export const FREE_JOB_LIMIT = 5;

/** `activeJobCount` counts open and complete jobs. */
export function hasJobCapacity(shop: Shop, activeJobCount: number): boolean {
  return shop.plan === "pro" || activeJobCount < FREE_JOB_LIMIT;
}
