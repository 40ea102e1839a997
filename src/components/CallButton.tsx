import { StyleSheet } from "react-native";

import { useAdapters } from "../context/AdaptersContext";
import { createStylesHook } from "../context/BrandThemeProvider";
import { useFeedback } from "../context/FeedbackProvider";
import { useShop } from "../context/ShopProvider";
import { formatPhoneNumber } from "../domain/phoneNumber";
import { radii } from "../theme/tokens";
import type { Customer } from "../types/api";
import { IconButton } from "./IconButton";

/** A header button that rings the customer. Renders nothing without a phone number. */
export function CallButton({
  customer: { name, phone },
  isOnBrand = true,
}: {
  customer: Pick<Customer, "name" | "phone">;
  isOnBrand?: boolean;
}) {
  const styles = useStyles();
  const { device } = useAdapters();
  const { country } = useShop();
  const { showToast } = useFeedback();
  if (!phone) return null;

  const failureToast = {
    message: `This device can’t make calls. Ring ${formatPhoneNumber(phone, country)}.`,
  };
  return (
    <IconButton
      icon="call"
      size={20}
      color={isOnBrand ? "onBrand" : "link"}
      accessibilityLabel={`Call ${name}`}
      onPress={() =>
        device.openUrl(`tel:${phone}`).catch(() => showToast(failureToast))
      }
      style={isOnBrand && styles.button}
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    button: { borderRadius: radii.pill, backgroundColor: colors.brandOverlay },
  }),
);
