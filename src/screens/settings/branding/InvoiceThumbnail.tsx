import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { ShopLogo } from "../../../components/ShopLogo";
import { useFormatters, useShop } from "../../../context/ShopProvider";
import { calculateTotals } from "../../../domain/totals";
import { type Colors, createTheme } from "../../../theme/createTheme";
import { shadows, spacing } from "../../../theme/tokens";
import type { Branding } from "./brandingForm";

const SAMPLE_LABOUR_MINUTES = 60;

/** A sample invoice for one hour of labour. Paper is white in dark mode too. */
export function InvoiceThumbnail({ brandColor, logoKey }: Branding) {
  const shop = useShop();
  const { formatMoney } = useFormatters();
  const styles = createStyles(createTheme(brandColor, "light").colors);
  const { labour, total } = calculateTotals(shop, [], SAMPLE_LABOUR_MINUTES);
  return (
    <View style={styles.paper}>
      <View style={styles.band} />
      <View style={styles.content}>
        <View style={styles.row}>
          <ShopLogo logoKey={logoKey} height={36} />
          <AppText
            variant="detailStrong"
            numberOfLines={2}
            style={[styles.fill, styles.text]}
          >
            {shop.name}
          </AppText>
          <View style={styles.titles}>
            <AppText variant="detailStrong" style={styles.title}>
              Tax invoice
            </AppText>
            <AppText variant="caption" style={styles.muted}>
              {`${shop.invoicePrefix}${shop.nextInvoiceNo}`}
            </AppText>
          </View>
        </View>
        <View style={[styles.row, styles.line]}>
          <AppText variant="caption" style={[styles.fill, styles.muted]}>
            Labour, 1 h
          </AppText>
          <AppText variant="caption" style={styles.text}>
            {formatMoney(labour)}
          </AppText>
        </View>
        <View style={styles.total}>
          <AppText variant="captionStrong" style={styles.totalText}>
            Total with {shop.taxName}
          </AppText>
          <AppText variant="captionStrong" style={styles.totalText}>
            {formatMoney(total)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    paper: {
      borderRadius: 6,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
      overflow: "hidden",
    },
    band: { height: 5, backgroundColor: colors.brand },
    content: { padding: spacing.md, gap: spacing.sm },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    fill: { flex: 1 },
    titles: { alignItems: "flex-end" },
    title: { color: colors.link },
    text: { color: colors.text },
    muted: { color: colors.muted },
    line: {
      paddingTop: spacing.sm,
      borderTopWidth: 1.5,
      borderColor: colors.brandBorder,
    },
    total: {
      maxWidth: "100%",
      flexDirection: "row",
      flexWrap: "wrap",
      alignSelf: "flex-end",
      columnGap: spacing.xl,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderWidth: 1,
      borderRadius: 8,
      borderColor: colors.brandBorder,
      backgroundColor: colors.brand,
    },
    totalText: { color: colors.onBrand },
  });
}
