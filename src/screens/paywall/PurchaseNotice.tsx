import { type ComponentProps, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { Banner } from "../../components/Banner";
import type { PurchaseFlow } from "../../hooks/useBilling";
import { HttpRequestError } from "../../types/HttpRequestError";
import { getErrorMessage } from "../../utils/errorMessages";

type Notice = ComponentProps<typeof Banner>;

const NOTICES = {
  cancelled: {
    tone: "neutral",
    icon: "information-circle",
    title: "Purchase cancelled",
    message: "You haven’t been charged.",
  },
  noSubscription: {
    tone: "neutral",
    icon: "information-circle",
    title: "No active subscription found",
    message: "Check that this device uses the store account that bought Pro.",
  },
  offerFailed: {
    tone: "danger",
    icon: "alert-circle",
    title: "The store didn’t answer",
    message: "Check that you’re signed in to it, then try again.",
  },
  offline: {
    tone: "warning",
    icon: "cloud-offline",
    title: "You’re offline",
    message: "Connect to go Pro or restore a purchase.",
  },
  pending: {
    tone: "warning",
    icon: "time",
    title: "Waiting for the payment to be approved",
    message: "Pro starts once it goes through. You can keep working.",
  },
  purchaseFailed: {
    tone: "danger",
    icon: "alert-circle",
    title: "The purchase didn’t go through",
    message: "Check your payment method in the store, then try again.",
  },
  restoreFailed: {
    tone: "danger",
    icon: "alert-circle",
    title: "Nothing was restored",
    message: "Sign in to the store, then try again.",
  },
  unconfirmed: {
    tone: "warning",
    icon: "time",
    title: "Paid, but not confirmed yet",
    message: "Confirm it again in a moment. You won’t be charged twice.",
  },
} satisfies Record<string, Notice>;

interface Props {
  flow: PurchaseFlow;
  isOffline: boolean;
  hasOfferFailed: boolean;
}

function selectNotice({
  flow,
  isOffline,
  hasOfferFailed,
}: Props): Notice | null {
  const { error, operation, outcome } = flow;
  if (outcome === "unconfirmed") return NOTICES.unconfirmed;
  if (isOffline) return NOTICES.offline;
  if (error instanceof HttpRequestError) {
    return {
      tone: "danger",
      icon: "alert-circle",
      title: getErrorMessage(error),
    };
  }
  if (error)
    return operation === "restore"
      ? NOTICES.restoreFailed
      : NOTICES.purchaseFailed;
  if (outcome && outcome !== "activated") return NOTICES[outcome];
  return hasOfferFailed ? NOTICES.offerFailed : null;
}

export function PurchaseNotice(props: Props) {
  const notice = selectNotice(props);
  const title = notice?.title;

  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return notice && <Banner {...notice} />;
}
