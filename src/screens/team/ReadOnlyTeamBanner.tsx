import { Banner } from "../../components/Banner";
import { TextButton } from "../../components/TextButton";
import { usePaywall } from "../../context/PaywallProvider";

/** Tells the operator of a downgraded shop that the other members are read-only. */
export function ReadOnlyTeamBanner() {
  const { openPaywall } = usePaywall();
  return (
    <Banner
      tone="warning"
      icon="eye"
      title="Your team can only view"
      message="On the free plan, only you can make changes."
    >
      <TextButton
        color="warning"
        label="Upgrade to Pro"
        onPress={() => openPaywall("readOnly")}
      />
    </Banner>
  );
}
