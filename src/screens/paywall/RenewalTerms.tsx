import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { useAdapters } from "../../context/AdaptersContext";
import { useProOffer } from "../../hooks/useBilling";
import { spacing } from "../../theme/tokens";
import type { Store } from "../../types/billing";
import { formatOffer } from "../../utils/formatOffer";

const CANCELLATION_TERMS: Record<Store, string> = {
  app_store: "Cancel in the App Store at least 24 hours before it renews.",
  play_store: "Cancel any time in Google Play.",
};

export function RenewalTerms() {
  const { store } = useAdapters().billing;
  const { data: offer } = useProOffer();
  if (!offer) return null;
  return (
    <AppText variant="caption" color="muted" style={styles.terms}>
      {`Renews automatically at ${formatOffer(offer)} for the whole shop. ${CANCELLATION_TERMS[store]}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  terms: { paddingHorizontal: spacing.sm, textAlign: "center" },
});
