import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "../../components/Badge";
import { DisclosureIcon } from "../../components/DisclosureIcon";
import { type IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { type PaywallReason, usePaywall } from "../../context/PaywallProvider";
import { useShop } from "../../context/ShopProvider";
import type { SettingsPageName } from "../../types/settings";
import { useSettingsNavigation } from "./SettingsNavigationContext";

interface Props {
  page: SettingsPageName;
  icon: IconName | ReactElement;
  title: string;
  /** The setting's current value. */
  value?: string | null;
  /** Shown before the chevron. */
  trailing?: ReactNode;
  /** Marks a Pro page: on the free plan the row opens the paywall first. */
  paywallReason?: PaywallReason;
}

export function SettingsRow({
  page,
  icon,
  title,
  value,
  trailing,
  paywallReason,
}: Props) {
  const styles = useStyles();
  const { plan } = useShop();
  const { requirePro } = usePaywall();
  const { selectedPage, openPage } = useSettingsNavigation();
  const isPaywalled = paywallReason !== undefined && plan !== "pro";

  function handlePress(): void {
    if (paywallReason) requirePro(paywallReason, () => openPage(page));
    else openPage(page);
  }

  return (
    <View style={page === selectedPage && styles.selected}>
      <ListRow
        leading={typeof icon === "string" ? <IconTile icon={icon} /> : icon}
        title={title}
        subtitle={value}
        maxSubtitleLines={2}
        trailing={
          <>
            {isPaywalled ? (
              <Badge tone="brand" icon="lock-closed" label="Pro" />
            ) : (
              trailing
            )}
            <DisclosureIcon />
          </>
        }
        onPress={handlePress}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    selected: { backgroundColor: colors.tint },
  }),
);
