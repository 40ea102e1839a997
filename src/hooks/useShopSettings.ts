import type { UseQueryResult } from "@tanstack/react-query";

import { useShop } from "../context/ShopProvider";
import {
  hasIssuedInvoice,
  listRepeatableInvoiceNos,
  type ShopPatch,
  updateShop,
} from "../services/shopService";
import { useLocalQuery } from "./useLocalQuery";
import { useServiceFunction } from "./useServiceFunction";

export function useUpdateShop(): (fields: ShopPatch) => Promise<void> {
  return useServiceFunction(updateShop);
}

export function useHasIssuedInvoice(): UseQueryResult<boolean> {
  return useLocalQuery({
    queryKey: ["hasIssuedInvoice"],
    tableNames: ["invoices"],
    queryFn: hasIssuedInvoice,
  });
}

export function useRepeatableInvoiceNos(): UseQueryResult<string[]> {
  const { nextInvoiceNo } = useShop();
  return useLocalQuery({
    queryKey: ["repeatableInvoiceNos", nextInvoiceNo],
    tableNames: ["invoices"],
    queryFn: (services) => listRepeatableInvoiceNos(services, nextInvoiceNo),
  });
}
