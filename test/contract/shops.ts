import { randomUUID } from "node:crypto";

import { acceptInvite, createShop } from "../../src/services/api/accountApi";
import { submitPurchase } from "../../src/services/api/billingApi";
import type { HttpClient } from "../../src/services/api/httpClient";
import type { ApiConfig } from "../../src/types/adapters";
import type { Member } from "../../src/types/api";
import { SHOP_REQUEST } from "../builders/shopRequest";
import type { Backend } from "./backends";
import { signInNewUser } from "./signInNewUser";

export interface SignedInMember {
  http: HttpClient;
  memberId: string;
}

export interface TestShop {
  backend: Backend;
  config: ApiConfig;
  shopId: string;
  admin: SignedInMember;
}

export async function createFreeShop(backend: Backend): Promise<TestShop> {
  const config = backend.createApiConfig();
  const { http } = await signInNewUser(backend, config);
  const { membership } = await createShop(http, SHOP_REQUEST);
  const { shopId, memberId } = membership!;
  return { backend, config, shopId, admin: { http, memberId } };
}

export async function createProShop(backend: Backend): Promise<TestShop> {
  const shop = await createFreeShop(backend);
  await submitPurchase(shop.admin.http, {
    store: "app_store",
    token: `fake-purchase-${randomUUID()}`,
  });
  return shop;
}

export async function addMechanic({
  backend,
  config,
  admin,
}: TestShop): Promise<SignedInMember> {
  const { http, email } = await signInNewUser(backend, config);
  const { data: invite } = await admin.http.post<Member>("/invites", {
    email,
    role: "mechanic",
  });
  await acceptInvite(http, invite.id, { name: "Mick Doyle" });
  return { http, memberId: invite.id };
}
