import { Banner } from "../../../components/Banner";
import { FooterButton } from "../../../components/FooterButton";
import { Skeleton } from "../../../components/Skeleton";
import { TextButton } from "../../../components/TextButton";
import { useAdapters } from "../../../context/AdaptersContext";
import { useFeedback } from "../../../context/FeedbackProvider";
import { usePaywall } from "../../../context/PaywallProvider";
import { useShop } from "../../../context/ShopProvider";
import { useSubscription } from "../../../hooks/useBilling";
import { getErrorMessage } from "../../../utils/errorMessages";
import { LegalLinks } from "../../paywall/LegalLinks";
import { ProFeatureList } from "../../paywall/ProFeatureList";
import { SettingsHeading } from "../SettingsHeading";
import { SettingsPage } from "../SettingsPage";
import { PlanCard } from "./PlanCard";
import { SubscriptionDetails } from "./SubscriptionDetails";

export function SubscriptionPage() {
  const { billing } = useAdapters();
  const { showError } = useFeedback();
  const { openPaywall } = usePaywall();
  const shop = useShop();
  const { data: subscription, error, isPending, refetch } = useSubscription();
  const isManageable =
    shop.plan === "pro" || subscription?.status === "on_hold";

  async function openManagementPage(): Promise<void> {
    await billing.openManagementPage(
      subscription?.store ?? billing.store,
      shop.id,
    );
    await refetch();
  }

  return (
    <SettingsPage
      title="Subscription"
      footer={
        isManageable ? (
          <FooterButton
            variant="secondary"
            icon="open-outline"
            label="Manage subscription"
            onPress={() => openManagementPage().catch(showError)}
          />
        ) : (
          <FooterButton label="Go Pro" onPress={() => openPaywall("upgrade")} />
        )
      }
    >
      <PlanCard />
      {isPending && <Skeleton cardCount={1} />}
      {error && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="Billing details didn’t load"
          message={getErrorMessage(error)}
        >
          <TextButton
            color="warning"
            label="Try again"
            onPress={() => refetch()}
          />
        </Banner>
      )}
      {subscription && <SubscriptionDetails subscription={subscription} />}
      <SettingsHeading>
        {shop.plan === "pro" ? "Included in Pro" : "What Pro adds"}
      </SettingsHeading>
      <ProFeatureList />
      <LegalLinks />
    </SettingsPage>
  );
}
