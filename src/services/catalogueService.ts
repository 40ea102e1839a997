/** The server calls the catalogue for the app, so each of these needs a connection. */
import type { Schemas } from "../types/api";
import { pullAfterRequest } from "./pullAfterRequest";
import type { ShopServices } from "./shopServices";

export type CatalogueMatch = Schemas["CatalogueMatch"];
export type CatalogueSearchResponse = Schemas["CatalogueSearchResponse"];
export type CatalogueStatus = Schemas["CatalogueStatus"];

/** The server saves the address and key only if the catalogue accepts them. */
export async function connectCatalogue(
  services: ShopServices,
  request: Schemas["ConnectCatalogueRequest"],
): Promise<void> {
  await pullAfterRequest(services, services.http.put("/catalogue", request));
}

export async function disconnectCatalogue(
  services: ShopServices,
): Promise<void> {
  await pullAfterRequest(services, services.http.delete("/catalogue"));
}

export async function fetchCatalogueStatus({
  http,
}: ShopServices): Promise<CatalogueStatus> {
  const { data } = await http.get<CatalogueStatus>("/catalogue/status");
  return data;
}

export async function searchCatalogue(
  { http }: ShopServices,
  query: string,
): Promise<CatalogueSearchResponse> {
  const { data } = await http.get<CatalogueSearchResponse>("/catalogue/parts", {
    params: { query },
  });
  return data;
}
