import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useServices } from "../context/ServicesProvider";
import type { ShopServices } from "../services/shopServices";
import type { TableName } from "../services/sync/LocalReplica";

interface LocalQueryOptions<Data> {
  queryKey: QueryKey;
  /** The query runs again whenever one of these tables changes. */
  tableNames: readonly TableName[];
  queryFn(services: ShopServices): Promise<Data>;
  /** Shows the previous key's data until the new key's has loaded, as a search should. */
  keepsPreviousData?: boolean;
}

/** Reads from the local database, and stays current as it changes. */
export function useLocalQuery<Data>({
  queryKey,
  tableNames,
  queryFn,
  keepsPreviousData,
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const services = useServices();
  return useQuery<Data>({
    queryKey,
    queryFn: () => queryFn(services),
    meta: { tableNames },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
