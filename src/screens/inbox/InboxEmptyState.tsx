import { EmptyState } from "../../components/EmptyState";
import { useShop } from "../../context/ShopProvider";
import { isSmsEnabled } from "../../domain/sms";
import { useSmsDisabledNotice } from "./useSmsDisabledNotice";

export function InboxEmptyState({ isSearching }: { isSearching: boolean }) {
  const shop = useShop();
  const disabledNotice = useSmsDisabledNotice();
  if (isSearching) {
    return (
      <EmptyState
        icon="search"
        title="No conversations found"
        message="Check the spelling, or try part of the phone number."
      />
    );
  }
  if (!isSmsEnabled(shop))
    return <EmptyState icon="chatbubbles-outline" {...disabledNotice} />;
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title="No texts yet"
      message="Book in a customer with a mobile number. Their reminder and replies appear here."
    />
  );
}
