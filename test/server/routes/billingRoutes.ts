import type { Schemas } from "../../../src/types/api";
import { getTimestamp, HOUR_MS } from "../../clock";
import { ApiError, type Route } from "../http";

const BILLING_PERIOD_MS = 30 * 24 * HOUR_MS;

/** Each token names the result of its verification. */
export type PurchaseToken = "valid" | "expired" | "otherShop" | "storeOutage";

export const billingRoutes: Route[] = [
  {
    method: "POST",
    path: "/billing/purchases",
    handleRequest(server, request) {
      const { shopId } = server.requireMember(request);
      const { store, token } = request.body as Schemas["PurchaseRequest"];
      if (token === "expired") throw new ApiError(409, "purchase_inactive");
      if (token === "otherShop") throw new ApiError(409, "purchase_in_use");
      if (token === "storeOutage")
        throw new ApiError(503, "service_unavailable");
      server.subscription = {
        store,
        status: "active",
        expiresAt: getTimestamp(BILLING_PERIOD_MS),
        isAutoRenewing: true,
      };
      const shop = server.records.requireRecord("shops", shopId);
      server.records.saveRecord("shops", { ...shop, plan: "pro" });
      return { status: 204 };
    },
  },
  {
    method: "GET",
    path: "/billing/subscription",
    handleRequest(server, request) {
      server.requireMember(request);
      return { status: 200, body: { subscription: server.subscription } };
    },
  },
];
