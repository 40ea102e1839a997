import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type {
  Billing,
  PlanOffer,
  PurchaseResult,
  Store,
  StorePlan,
  StorePurchase,
} from "../src/types/billing";
import { EventChannel } from "../src/utils/EventChannel";
import type { DevApiClient, SubscriptionUpdate } from "./DevApiClient";
import type { PromptController } from "./PromptController";
import { getTestOverrides } from "./testOverrides";

export const PRO_OFFER: PlanOffer = {
  displayPrice: "$49.00",
  billingPeriod: "P1M",
};

const TOKEN_STORAGE_KEY = "fakeBilling/token";
const APPROVAL_DELAY_MS = 8000;

const PURCHASE_OUTCOMES = {
  Subscribe: "purchased",
  "Approve after a short wait": "pending",
  "Decline the payment": "failed",
} as const;

const SUBSCRIPTION_UPDATES: Record<string, SubscriptionUpdate> = {
  "Renew now": { status: "active", isAutoRenewing: true },
  "Turn off renewal": { status: "active" },
  "Fail the next payment": { status: "grace_period", isAutoRenewing: true },
  "Expire now": { status: "expired" },
  Refund: { status: "revoked" },
};

/** Replaces the store with a sheet in which the user picks the outcome. */
export class FakeBilling implements Billing {
  readonly store = "app_store";
  private readonly changes = new EventChannel();
  readonly onChange = this.changes.addListener;

  constructor(
    private readonly devApi: DevApiClient,
    private readonly promptController: PromptController<string>,
  ) {}

  async getOffer(): Promise<PlanOffer> {
    const { offerStatus } = getTestOverrides();
    if (offerStatus === "pending") return new Promise(() => {});
    if (offerStatus === "failed")
      throw new Error("The fake store has offerStatus=failed");
    return PRO_OFFER;
  }

  async getPlan(): Promise<StorePlan> {
    const token = await AsyncStorage.getItem(TOKEN_STORAGE_KEY);
    return token
      ? { plan: "pro", purchase: { token, transactionId: token } }
      : { plan: "free" };
  }

  async purchase(): Promise<PurchaseResult> {
    const outcome = await this.requestSelection(
      "Test store",
      PURCHASE_OUTCOMES,
    );
    switch (outcome) {
      case "purchased":
        return { status: "purchased", purchase: await this.issuePurchase() };
      case "pending":
        setTimeout(() => void this.approvePurchase(), APPROVAL_DELAY_MS);
        return { status: "pending" };
      case "failed":
        throw new Error("The fake store declined the payment");
      case undefined:
        return { status: "cancelled" };
    }
  }

  restore(): Promise<StorePlan> {
    return this.getPlan();
  }

  async finishPurchase(): Promise<void> {}

  async openManagementPage(_store: Store, shopId: string): Promise<void> {
    const update = await this.requestSelection(
      "Test subscription",
      SUBSCRIPTION_UPDATES,
    );
    if (update) await this.devApi.updateSubscription(shopId, update);
  }

  /** Resolves to undefined if the user cancels. */
  private async requestSelection<Value>(
    title: string,
    valuesByLabel: Record<string, Value>,
  ): Promise<Value | undefined> {
    const labels = Object.keys(valuesByLabel);
    const label = await this.promptController.requestSelection(title, labels);
    return label === null ? undefined : valuesByLabel[label];
  }

  private async approvePurchase(): Promise<void> {
    await this.issuePurchase();
    this.changes.emitEvent();
  }

  /** The dev server's fake verifier accepts any token with this prefix. */
  private async issuePurchase(): Promise<StorePurchase> {
    const token = `fake-purchase-${randomUUID()}`;
    await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
    return { token, transactionId: token };
  }
}
