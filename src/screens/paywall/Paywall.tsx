import { AppText } from "../../components/AppText";
import { FooterButton } from "../../components/FooterButton";
import { Sheet } from "../../components/sheet/Sheet";
import { usePaywall, usePaywallRequest } from "../../context/PaywallProvider";
import { FREE_JOB_LIMIT } from "../../domain/planLimits";

export function Paywall() {
  const request = usePaywallRequest();
  const { closePaywall } = usePaywall();
  if (!request) return null;
  const title =
    request.reason === "jobLimit"
      ? `All ${FREE_JOB_LIMIT} free job slots are in use`
      : "This needs the Pro plan";
  return (
    <Sheet
      title={title}
      onClose={closePaywall}
      footer={<FooterButton label="OK" onPress={closePaywall} />}
    >
      <AppText color="muted">
        The free plan is for one person and {FREE_JOB_LIMIT} open or complete
        jobs at a time.
      </AppText>
    </Sheet>
  );
}
