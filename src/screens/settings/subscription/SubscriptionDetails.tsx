import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { Banner } from "../../../components/Banner";
import { Card } from "../../../components/Card";
import { DividedList } from "../../../components/Divider";
import { ListRow } from "../../../components/ListRow";
import { useFormatters } from "../../../context/ShopProvider";
import type { Subscription } from "../../../types/billing";
import { describeStatus, STORE_NAMES } from "./subscriptionText";

export function SubscriptionDetails({
  subscription,
}: {
  subscription: Subscription;
}) {
  const { formatDate } = useFormatters();
  const { expiresAt, store } = subscription;
  const { label, tone, dateLabel, advice } = describeStatus(subscription);
  return (
    <>
      {advice && <Banner tone={tone} icon="alert-circle" title={advice} />}
      <Card>
        <DividedList>
          <ListRow
            title="Pro subscription"
            trailing={<Badge tone={tone} label={label} />}
          />
          {dateLabel && expiresAt && (
            <ListRow
              title={dateLabel}
              trailing={
                <AppText color="muted">{formatDate(expiresAt)}</AppText>
              }
            />
          )}
          <ListRow
            title="Billed through"
            trailing={<AppText color="muted">{STORE_NAMES[store]}</AppText>}
          />
        </DividedList>
      </Card>
    </>
  );
}
