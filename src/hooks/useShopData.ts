import type { UseQueryResult } from "@tanstack/react-query";

import { loadShopData, type ShopData } from "../services/shopService";
import { useLocalQuery } from "./useLocalQuery";

export function useShopData(): UseQueryResult<ShopData | null> {
  return useLocalQuery({
    queryKey: ["shopData"],
    tableNames: ["shops", "members", "syncState"],
    queryFn: loadShopData,
  });
}
