import { useEffect } from "react";

import { useCurrentMember } from "../../context/ShopProvider";
import { canUseInbox } from "../../domain/sms";
import type { ScreenProps } from "../../types/navigation";
import { SmsThreadPane } from "./SmsThreadPane";

export function SmsThreadScreen({
  navigation,
  route,
}: ScreenProps<"SmsThread">) {
  const { customerPhone } = route.params;
  const isAllowed = canUseInbox(useCurrentMember());

  useEffect(() => {
    if (!isAllowed) navigation.popTo("Tabs");
  }, [isAllowed, navigation]);

  return (
    <SmsThreadPane
      key={customerPhone}
      customerPhone={customerPhone}
      onBack={navigation.goBack}
    />
  );
}
