import { type StyleProp, View, type ViewStyle } from "react-native";

import { usePaywall } from "../context/PaywallProvider";
import { useCurrentMember, useMembers } from "../context/ShopProvider";
import { hasRole } from "../domain/permissions";
import { findOperator } from "../domain/planLimits";
import { useIsReadOnly } from "../hooks/useIsReadOnly";
import { Banner } from "./Banner";
import { TextButton } from "./TextButton";

/** Explains a read-only member's missing controls. Renders nothing for other members. */
export function ReadOnlyBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { openPaywall } = usePaywall();
  const isAdmin = hasRole(useCurrentMember(), "admin");
  const operatorName = findOperator(useMembers())?.name ?? "one admin";
  if (!useIsReadOnly()) return null;
  return (
    <View style={style}>
      <Banner
        tone="warning"
        icon="eye"
        title="View only on the free plan"
        message={`Only ${operatorName} can make changes until the shop goes Pro again.`}
      >
        {isAdmin && (
          <TextButton
            color="warning"
            label="Upgrade to Pro"
            onPress={() => openPaywall("readOnly")}
          />
        )}
      </Banner>
    </View>
  );
}
