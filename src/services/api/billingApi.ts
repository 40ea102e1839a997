import type { Schemas } from "../../types/api";
import type { Subscription } from "../../types/billing";
import type { HttpClient } from "./httpClient";

export async function submitPurchase(
  http: HttpClient,
  request: Schemas["PurchaseRequest"],
): Promise<void> {
  await http.post("/billing/purchases", request);
}

export async function fetchSubscription(
  http: HttpClient,
): Promise<Subscription | null> {
  const { data } = await http.get<Schemas["SubscriptionResponse"]>(
    "/billing/subscription",
  );
  return data.subscription;
}
