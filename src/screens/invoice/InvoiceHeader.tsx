import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { useMediaUri } from "../../hooks/useMedia";
import { radii, spacing } from "../../theme/tokens";
import type { FormattedInvoice } from "../../utils/invoice/formatInvoice";

interface Props {
  content: FormattedInvoice;
  logoKey: string | null;
}

export function InvoiceHeader({ content, logoKey }: Props) {
  const styles = useStyles();
  const { data: logoUri } = useMediaUri(logoKey);
  return (
    <>
      <View style={styles.row}>
        <View style={styles.reference}>
          <AppText variant="title" color="link" role="heading">
            Tax invoice
          </AppText>
          <AppText variant="bodyStrong" selectable>
            {content.invoiceNo}
          </AppText>
          <AppText variant="detail" color="muted">
            {content.issueDate}
          </AppText>
          {content.replacedInvoiceNo && (
            <AppText variant="detail" color="muted">
              Replaces {content.replacedInvoiceNo}
            </AppText>
          )}
        </View>
        {logoUri && (
          <Image
            accessible
            accessibilityLabel="Invoice logo"
            source={{ uri: logoUri }}
            contentFit="contain"
            style={styles.logo}
          />
        )}
      </View>
      <View>
        <AppText variant="subheading">{content.shop.name}</AppText>
        {content.shop.details.map((detail) => (
          <AppText key={detail} variant="detail" color="muted">
            {detail}
          </AppText>
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.md },
    reference: { flex: 1 },
    // Logos are drawn for white paper.
    logo: {
      width: 72,
      height: 72,
      borderRadius: radii.card,
      backgroundColor: colors.white,
    },
  }),
);
