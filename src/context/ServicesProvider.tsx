import {
  type Query,
  QueryClient,
  QueryClientProvider,
} from "@tanstack/react-query";
import { createContext, type ReactNode, useEffect, useState } from "react";

import type { ShopServices } from "../services/shopServices";
import type { TableName } from "../services/sync/LocalReplica";
import { useRequiredContext } from "./useRequiredContext";

declare module "@tanstack/react-query" {
  interface Register {
    /** `tableNames` lists the local tables whose changes make the query run again. */
    queryMeta: { tableNames: readonly TableName[] };
  }
}

const ServicesContext = createContext<ShopServices | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

async function invalidateTables(
  queryClient: QueryClient,
  tableNames: readonly TableName[],
): Promise<void> {
  const predicate = ({ meta }: Query) =>
    meta?.tableNames.some((name) => tableNames.includes(name)) ?? false;
  // Invalidation alone would keep the result of a first fetch that began before the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

export function ServicesProvider({
  services,
  children,
}: {
  services: ShopServices;
  children: ReactNode;
}) {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      services.replica.tableChanges.addListener(
        (tableNames) => void invalidateTables(queryClient, tableNames),
      ),
    [services, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): ShopServices {
  return useRequiredContext(ServicesContext, "ServicesProvider");
}
