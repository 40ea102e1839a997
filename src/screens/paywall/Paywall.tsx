import { useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";

import { useAdapters } from "../../context/AdaptersContext";
import { useFeedback } from "../../context/FeedbackProvider";
import {
  type PaywallRequest,
  usePaywall,
  usePaywallRequest,
} from "../../context/PaywallProvider";
import { useCurrentMember, useShop } from "../../context/ShopProvider";
import { hasRole } from "../../domain/permissions";
import { usePurchaseFlow } from "../../hooks/useBilling";
import { AskAdminActions } from "./AskAdminActions";
import { PaywallLayout } from "./PaywallLayout";
import { PAYWALL_HEADINGS } from "./paywallText";
import { ProFeatureList } from "./ProFeatureList";
import { PurchaseActions } from "./PurchaseActions";
import { RenewalTerms } from "./RenewalTerms";

// iOS cannot present or dismiss another modal until the paywall's is dismissed.
export const RESUME_DELAY_MS = 150;

export function Paywall() {
  const request = usePaywallRequest();
  return request && <PaywallModal {...request} />;
}

function PaywallModal({ reason, onUpgrade }: PaywallRequest) {
  const { haptics } = useAdapters();
  const { showToast } = useFeedback();
  const { closePaywall } = usePaywall();
  const { plan } = useShop();
  const isAdmin = hasRole(useCurrentMember(), "admin");
  const flow = usePurchaseFlow();

  const handleUpgrade = useEffectEvent(() => {
    closePaywall();
    haptics.playFeedback("success");
    showToast({
      message:
        flow.operation === "restore"
          ? "Purchase restored. Your shop is on Pro."
          : "Your shop is now on Pro.",
    });
    if (onUpgrade) setTimeout(onUpgrade, RESUME_DELAY_MS);
  });

  // The plan also changes after a late approval, or a purchase on another device.
  useEffect(() => {
    if (plan === "pro") handleUpgrade();
  }, [plan]);

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <PaywallLayout
      {...PAYWALL_HEADINGS[reason]}
      onClose={closePaywall}
      footer={isAdmin ? <PurchaseActions flow={flow} /> : <AskAdminActions />}
    >
      <ProFeatureList />
      {isAdmin && <RenewalTerms />}
    </PaywallLayout>
  );
}
