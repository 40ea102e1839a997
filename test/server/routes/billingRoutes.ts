import { ApiError, type Route } from "../http";

/** Each token names the result of its verification. */
export type PurchaseToken = "valid" | "expired" | "otherShop" | "storeOutage";

export const billingRoutes: Route[] = [
  {
    method: "POST",
    path: "/billing/purchases",
    handleRequest(server, request) {
      const { shopId } = server.requireMember(request);
      const { token } = request.body as { token: PurchaseToken };
      if (token === "expired") throw new ApiError(409, "purchase_inactive");
      if (token === "otherShop") throw new ApiError(409, "purchase_in_use");
      if (token === "storeOutage")
        throw new ApiError(503, "service_unavailable");
      const shop = server.records.findRecord("shops", shopId);
      if (shop) server.records.saveRecord("shops", { ...shop, plan: "pro" });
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
