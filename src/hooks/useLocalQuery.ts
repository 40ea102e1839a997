import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useServices } from "../context/ServicesProvider";
import type { ShopServices } from "../services/shopServices";
import type { TableName } from "../services/sync/LocalReplica";

interface LocalQueryOptions<Data, Selection> {
  queryKey: QueryKey;
  /** The query runs again whenever one of these tables changes. */
  tableNames: readonly TableName[];
  queryFn(services: ShopServices): Promise<Data>;
  /** Narrows the data. The component renders only when the selection changes. */
  select?(data: Data): Selection;
  /** Shows the previous key's data until the new key's has loaded, as a search should. */
  keepsPreviousData?: boolean;
}

/** Reads from the local database, and stays current as it changes. */
export function useLocalQuery<Data, Selection = Data>({
  queryKey,
  tableNames,
  queryFn,
  select,
  keepsPreviousData,
}: LocalQueryOptions<Data, Selection>): UseQueryResult<Selection> {
  const services = useServices();
  return useQuery<Data, Error, Selection>({
    queryKey,
    queryFn: () => queryFn(services),
    select,
    meta: { tableNames },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
