import type { Member, Schemas, Shop } from "../types/api";
import type { ShopServices } from "./shopServices";

export type ShopPatch = Schemas["ShopPatch"];

export interface ShopData {
  shop: Shop;
  currentMember: Member;
  /** Everyone who has ever belonged to the shop, oldest first. */
  members: Member[];
}

/** Resolves to null until the first sync is complete. */
export async function loadShopData({
  database,
  memberId,
}: ShopServices): Promise<ShopData | null> {
  const syncState = await database
    .selectFrom("syncState")
    .selectAll()
    .executeTakeFirstOrThrow();
  const shop = await database
    .selectFrom("shops")
    .selectAll()
    .executeTakeFirst();
  const members = await database
    .selectFrom("members")
    .selectAll()
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
  const currentMember = members.find((member) => member.id === memberId);
  if (!syncState.isInitialSyncComplete || !shop || !currentMember) return null;
  return { shop, currentMember, members };
}

export function updateShop(
  { replica, shopId }: ShopServices,
  fields: ShopPatch,
): Promise<void> {
  return replica.enqueueMutations({
    type: "shop.update",
    recordId: shopId,
    fields,
  });
}
