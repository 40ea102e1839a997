import { View } from "react-native";

import { Button, type ButtonProps } from "../../components/Button";
import { TextButton } from "../../components/TextButton";
import { type PurchaseFlow, useProOffer } from "../../hooks/useBilling";
import { useSyncStatus } from "../../hooks/useSync";
import { formatOffer } from "../../utils/formatOffer";
import { LegalLinks } from "./LegalLinks";
import { PurchaseNotice } from "./PurchaseNotice";

export function PurchaseActions({ flow }: { flow: PurchaseFlow }) {
  const { data: offer, isError, isFetching, refetch } = useProOffer();
  const isOffline = useSyncStatus("connection") === "offline";
  const hasOfferFailed = isError && !isFetching;
  const isRestoring = flow.isRunning && flow.operation === "restore";

  function getButtonProps(): ButtonProps {
    const onPress = () => flow.startOperation("purchase");
    if (flow.isRunning)
      return {
        label: isRestoring ? "Restoring…" : "Waiting for the store…",
        isLoading: true,
      };
    if (flow.outcome === "unconfirmed")
      return { label: "Confirm purchase", onPress };
    if (isOffline) return { label: "Go Pro", disabled: true };
    if (flow.outcome === "pending")
      return { label: "Waiting for approval", disabled: true };
    if (hasOfferFailed)
      return { label: "Try again", icon: "refresh", onPress: () => refetch() };
    if (!offer) return { label: "Getting the price…", isLoading: true };
    return { label: `Go Pro · ${formatOffer(offer)}`, onPress };
  }

  return (
    <>
      <PurchaseNotice
        flow={flow}
        isOffline={isOffline}
        hasOfferFailed={hasOfferFailed}
      />
      <View>
        <Button {...getButtonProps()} />
        <LegalLinks>
          <TextButton
            label="Restore purchase"
            disabled={isOffline || flow.isRunning}
            onPress={() => flow.startOperation("restore")}
          />
        </LegalLinks>
      </View>
    </>
  );
}
