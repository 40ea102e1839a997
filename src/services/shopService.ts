import type { Member, Schemas, Shop } from "../types/api";
import { sql } from "./database/kysely";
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

export async function hasIssuedInvoice({
  database,
}: ShopServices): Promise<boolean> {
  const invoice = await database
    .selectFrom("invoices")
    .select("id")
    .limit(1)
    .executeTakeFirst();
  return invoice !== undefined;
}

/**
 * Lists the issued numbers that another prefix could repeat. The next number never
 * falls, so those are the ones whose trailing digits are at least `nextInvoiceNo`.
 */
export async function listRepeatableInvoiceNos(
  { database }: ShopServices,
  nextInvoiceNo: number,
): Promise<string[]> {
  const trailingNumber = sql<number>`cast(
    substr(invoiceNo, length(rtrim(invoiceNo, '0123456789')) + 1) as integer)`;
  const invoices = await database
    .selectFrom("invoices")
    .select("invoiceNo")
    .where(trailingNumber, ">=", nextInvoiceNo)
    .execute();
  return invoices.map(({ invoiceNo }) => invoiceNo);
}
