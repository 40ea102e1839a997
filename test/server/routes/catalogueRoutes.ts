import type { Schemas } from "../../../src/types/api";
import type { FakeServer } from "../FakeServer";
import { ApiError, type Route } from "../http";

/** A shop with one of these as its `catalogueUrl` gets the failure that it names. */
export const REVOKED_CATALOGUE_URL = "https://revoked.invalid";
export const UNAVAILABLE_CATALOGUE_URL = "https://offline.invalid";

const PARTS: Schemas["CatalogueMatch"][] = [
  { id: "1", name: "Wiper blade, 450 mm", partNo: "WI-0450", stockQty: "0" },
  { id: "2", name: "Wiper blade, 600 mm", partNo: "WI-0600", stockQty: "9" },
];
const STATUS_RESPONSE = { status: 200, body: { partCount: PARTS.length } };

function setCatalogueUrl(
  { records }: FakeServer,
  catalogueUrl: string | null,
): void {
  records.saveRecords({
    shops: records
      .listRecords("shops")
      .map((shop) => ({ ...shop, catalogueUrl })),
  });
}

function requireWorkingCatalogue({ records }: FakeServer): void {
  const catalogueUrl = records.listRecords("shops")[0]?.catalogueUrl;
  if (!catalogueUrl) throw new ApiError(409, "catalogue_not_connected");
  if (catalogueUrl === REVOKED_CATALOGUE_URL)
    throw new ApiError(424, "catalogue_key_invalid");
  if (catalogueUrl === UNAVAILABLE_CATALOGUE_URL)
    throw new ApiError(424, "catalogue_unavailable");
}

export const catalogueRoutes: Route[] = [
  {
    method: "PUT",
    path: "/catalogue",
    handleRequest(server, request) {
      const { baseUrl, apiKey } =
        request.body as Schemas["ConnectCatalogueRequest"];
      if (baseUrl === UNAVAILABLE_CATALOGUE_URL)
        throw new ApiError(424, "catalogue_unavailable");
      if (apiKey.includes("wrong"))
        throw new ApiError(424, "catalogue_key_invalid");
      setCatalogueUrl(server, baseUrl);
      return STATUS_RESPONSE;
    },
  },
  {
    method: "DELETE",
    path: "/catalogue",
    handleRequest(server) {
      setCatalogueUrl(server, null);
      return { status: 204 };
    },
  },
  {
    method: "GET",
    path: "/catalogue/status",
    handleRequest(server) {
      requireWorkingCatalogue(server);
      return STATUS_RESPONSE;
    },
  },
  {
    method: "GET",
    path: "/catalogue/parts",
    handleRequest(server, request) {
      requireWorkingCatalogue(server);
      const query = String(request.query.query).toLowerCase();
      const parts = PARTS.filter(({ name }) =>
        name.toLowerCase().includes(query),
      );
      return { status: 200, body: { parts, totalCount: parts.length } };
    },
  },
];
