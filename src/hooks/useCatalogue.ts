import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useServices } from "../context/ServicesProvider";
import { useShop } from "../context/ShopProvider";
import {
  type CatalogueSearchResponse,
  type CatalogueStatus,
  connectCatalogue,
  disconnectCatalogue,
  fetchCatalogueStatus,
  searchCatalogue,
} from "../services/catalogueService";
import { useDebouncedValue } from "./useDebouncedValue";
import { type Bound, useServiceFunction } from "./useServiceFunction";

const SEARCH_DELAY_MS = 300;
const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;

function isValidQuery({ length }: string): boolean {
  return length >= MIN_QUERY_LENGTH && length <= MAX_QUERY_LENGTH;
}

/** Searches once typing pauses. Returns null without a catalogue, or without enough text. */
export function useCatalogueSearch(
  text: string,
): UseQueryResult<CatalogueSearchResponse> | null {
  const services = useServices();
  const { catalogueUrl, plan } = useShop();
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const isEnabled =
    catalogueUrl !== null &&
    plan === "pro" &&
    isValidQuery(text.trim()) &&
    isValidQuery(query);
  const search = useQuery({
    queryKey: ["catalogueSearch", catalogueUrl, query],
    queryFn: () => searchCatalogue(services, query),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    // Stock changes, so results are never reused.
    gcTime: 0,
  });
  return isEnabled ? search : null;
}

/** Tests the saved connection on mount, and on `refetch`. */
export function useCatalogueStatus(): UseQueryResult<CatalogueStatus> {
  const services = useServices();
  const { catalogueUrl, plan } = useShop();
  return useQuery({
    queryKey: ["catalogueStatus", catalogueUrl],
    queryFn: () => fetchCatalogueStatus(services),
    enabled: plan === "pro",
    staleTime: 0,
  });
}

interface CatalogueActions {
  connectCatalogue: Bound<typeof connectCatalogue>;
  disconnectCatalogue: Bound<typeof disconnectCatalogue>;
}

export function useCatalogueActions(): CatalogueActions {
  return {
    connectCatalogue: useServiceFunction(connectCatalogue),
    disconnectCatalogue: useServiceFunction(disconnectCatalogue),
  };
}
