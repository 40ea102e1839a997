import type { Tone } from "../../../components/Badge";
import type { Shop } from "../../../types/api";
import type { Store, Subscription } from "../../../types/billing";

export const PLAN_NAMES: Record<Shop["plan"], string> = {
  free: "Free plan",
  pro: "Hoistbook Pro",
};

export const STORE_NAMES: Record<Store, string> = {
  app_store: "App Store",
  play_store: "Google Play",
};

interface StatusText {
  label: string;
  tone: Tone;
  /** Labels `expiresAt`, where that date is meaningful. */
  dateLabel?: string;
  advice?: string;
}

export function describeStatus({
  status,
  isAutoRenewing,
}: Subscription): StatusText {
  switch (status) {
    case "active":
      return isAutoRenewing
        ? { label: "Active", tone: "success", dateLabel: "Renews" }
        : {
            label: "Not renewing",
            tone: "warning",
            dateLabel: "Pro until",
            advice:
              "When Pro ends your records stay readable, and only one admin can make changes.",
          };
    case "grace_period":
      return {
        label: "Payment failed",
        tone: "warning",
        dateLabel: "Pro until",
        advice: "Update your payment method in the store to keep Pro.",
      };
    case "on_hold":
      return {
        label: "On hold",
        tone: "warning",
        advice:
          "Update your payment method or resume the subscription in the store to get Pro back.",
      };
    case "expired":
      return { label: "Expired", tone: "neutral", dateLabel: "Pro ended" };
    case "revoked":
      return { label: "Refunded", tone: "neutral" };
  }
}
