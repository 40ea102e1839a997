import { StyleSheet, View } from "react-native";

import { AmountRow } from "../../components/AmountRow";
import { AppText } from "../../components/AppText";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { radii, spacing } from "../../theme/tokens";
import { joinDetails } from "../../utils/formatText";
import type {
  FormattedInvoice,
  FormattedTable,
} from "../../utils/invoice/formatInvoice";
import { InvoiceSection } from "./InvoiceSection";

export function InvoiceTable({ table }: { table: FormattedTable }) {
  const styles = useStyles();
  return (
    <InvoiceSection title={table.title}>
      <View style={styles.lines}>
        {table.lines.map((line, index) => (
          <View key={index} accessible style={[styles.row, styles.line]}>
            <View style={styles.label}>
              <AppText variant="bodyMedium">{line.description}</AppText>
              <AppText variant="caption" color="muted">
                {joinDetails(
                  `${line.quantity} at ${line.unitPrice}`,
                  line.partNo,
                )}
              </AppText>
            </View>
            <AppText isTabular>{line.amount}</AppText>
          </View>
        ))}
      </View>
    </InvoiceSection>
  );
}

export function InvoiceTotals({ content }: { content: FormattedInvoice }) {
  const styles = useStyles();
  return (
    <View style={styles.totals}>
      {content.subtotals.map((subtotal) => (
        <AmountRow key={subtotal.label} {...subtotal} />
      ))}
      <View accessible style={[styles.row, styles.total]}>
        <AppText variant="subheading" color="onBrand" style={styles.totalLabel}>
          {content.total.label}
        </AppText>
        <AppText variant="heading" color="onBrand" isTabular>
          {content.total.amount}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", columnGap: spacing.md },
    label: { flex: 1 },
    lines: {
      marginTop: spacing.xs,
      borderTopWidth: 2,
      borderColor: colors.link,
    },
    line: {
      paddingVertical: 10,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    totals: { gap: spacing.sm },
    // An amount that does not fit moves under the label, which stays on one line.
    total: {
      flexWrap: "wrap",
      justifyContent: "flex-end",
      marginTop: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.field,
      backgroundColor: colors.brand,
    },
    totalLabel: { flexGrow: 1, flexShrink: 1 },
  }),
);
