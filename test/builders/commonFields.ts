import { randomUUID } from "node:crypto";

import { getTimestamp, HOUR_MS } from "../clock";

export const SHOP_ID = randomUUID();

/** The fields of every synced record, for one created an hour ago. */
export function buildCommonFields() {
  const createdAt = getTimestamp(-HOUR_MS);
  return {
    id: randomUUID(),
    shopId: SHOP_ID,
    createdAt,
    createdBy: null,
    updatedAt: createdAt,
    updatedBy: null,
    deletedAt: null,
  };
}
