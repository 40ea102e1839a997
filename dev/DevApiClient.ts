import axios, { type AxiosInstance } from "axios";

import type { Role } from "../src/types/api";
import type { Subscription } from "../src/types/billing";

const REQUEST_TIMEOUT_MS = 60_000;

export interface TestLogin {
  subject: string;
  name: string;
  email: string;
  role: Role | null;
  shopName: string | null;
}

export interface MemberLogin extends TestLogin {
  memberId: string;
}

export interface FreeShop {
  shopId: string;
  admin: MemberLogin;
}

export interface ProShop extends FreeShop {
  frontDesk: MemberLogin;
  mechanic: MemberLogin;
  secondMechanic: MemberLogin;
  thirdMechanic: MemberLogin;
}

/** The keys of the jobs in `server/dev/seed/jobs.py`. */
type DemoJobKey =
  | "alternator"
  | "brakes"
  | "clutch"
  | "coolant"
  | "regas"
  | "roadworthy"
  | "service"
  | "suspension"
  | "tune";

export interface DemoShop extends ProShop {
  jobIds: Record<DemoJobKey, string>;
}

export interface SubscriptionUpdate {
  status: Subscription["status"];
  isAutoRenewing?: boolean;
}

/** Calls the routes that only the server's dev entry point has. */
export class DevApiClient {
  private readonly http: AxiosInstance;

  constructor(apiBaseUrl: string) {
    this.http = axios.create({
      baseURL: `${apiBaseUrl}/dev`,
      timeout: REQUEST_TIMEOUT_MS,
    });
  }

  async listLogins(): Promise<TestLogin[]> {
    const { data } = await this.http.get<TestLogin[]>("/logins");
    return data;
  }

  async createIdentityToken(
    { subject, email }: TestLogin,
    nonce: string,
  ): Promise<string> {
    const { data } = await this.http.post<{ identityToken: string }>(
      "/identity-tokens",
      { subject, email, nonce },
    );
    return data.identityToken;
  }

  /** Creates a copy of the demo shop, with users of its own. */
  createDemoShop(): Promise<DemoShop> {
    return this.createShop("demo");
  }

  /** Creates a Pro shop with the demo team and no other records. */
  createProShop(): Promise<ProShop> {
    return this.createShop("emptyPro");
  }

  /** Creates a free shop with one admin and no other records. */
  createFreeShop(): Promise<FreeShop> {
    return this.createShop("emptyFree");
  }

  /** Changes the shop's subscription as its store would. */
  async updateSubscription(
    shopId: string,
    update: SubscriptionUpdate,
  ): Promise<void> {
    await this.http.put(`/shops/${shopId}/subscription`, update);
  }

  private async createShop<Shop>(kind: string): Promise<Shop> {
    const { data } = await this.http.post("/shops", { kind });
    return { shopId: data.shopId, jobIds: data.jobIds, ...data.logins };
  }
}
