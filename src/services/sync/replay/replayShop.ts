import type { MutationOf, Shop } from "../../../types/api";

export function replayShop(
  shop: Shop | null,
  mutation: MutationOf<"shop">,
): Shop | null {
  return shop && { ...shop, ...mutation.fields };
}
