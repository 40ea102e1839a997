import { type ShopPatch, updateShop } from "../services/shopService";
import { useServiceFunction } from "./useServiceFunction";

export function useUpdateShop(): (fields: ShopPatch) => Promise<void> {
  return useServiceFunction(updateShop);
}
