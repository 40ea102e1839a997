import { StyleSheet, View } from "react-native";

import { BrandGradient } from "../../../components/BrandGradient";
import { Card } from "../../../components/Card";
import { ShopHeaderTitle } from "../../../components/ShopHeaderTitle";
import {
  BrandThemeProvider,
  createStylesHook,
} from "../../../context/BrandThemeProvider";
import { spacing } from "../../../theme/tokens";
import { useDraftBranding } from "./brandingForm";
import { InvoiceThumbnail } from "./InvoiceThumbnail";

/** The app's header and an invoice, in the branding that is being edited. */
export function BrandingPreview() {
  const styles = useStyles();
  const branding = useDraftBranding();
  return (
    <Card
      accessible
      role="img"
      accessibilityLabel={`Preview of the header and an invoice in ${branding.brandColor}`}
      style={styles.card}
    >
      <BrandThemeProvider brandColor={branding.brandColor}>
        <BrandGradient aria-hidden style={styles.header}>
          <ShopHeaderTitle title="Jobs" logoKey={branding.logoKey} />
        </BrandGradient>
      </BrandThemeProvider>
      <View aria-hidden style={styles.invoice}>
        <InvoiceThumbnail {...branding} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: { borderWidth: 1, borderColor: colors.border },
    header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    invoice: { padding: spacing.md, backgroundColor: colors.inset },
  }),
);
