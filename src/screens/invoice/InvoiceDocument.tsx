import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { RegistrationPlate } from "../../components/RegistrationPlate";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { radii, spacing } from "../../theme/tokens";
import type { Invoice } from "../../types/api";
import {
  formatInvoice,
  type FormattedParty,
} from "../../utils/invoice/formatInvoice";
import { InvoiceTable, InvoiceTotals } from "./InvoiceAmounts";
import { InvoiceHeader } from "./InvoiceHeader";
import { InvoiceSection } from "./InvoiceSection";

/** The PDF's content, laid out for a phone. */
export function InvoiceDocument({ invoice }: { invoice: Invoice }) {
  const styles = useStyles();
  const content = formatInvoice(invoice);
  return (
    <Card>
      <View style={styles.brandBar} />
      <View style={styles.content}>
        <InvoiceHeader
          content={content}
          logoKey={invoice.snapshot.shop.logoKey}
        />
        <View style={styles.panels}>
          <PartyPanel title="Bill to" party={content.customer} />
          <PartyPanel title="Vehicle" party={content.vehicle}>
            <RegistrationPlate registration={content.registration} />
          </PartyPanel>
        </View>
        <InvoiceSection title="Job">
          <AppText>{content.jobDescription}</AppText>
        </InvoiceSection>
        {content.tables.map((table) => (
          <InvoiceTable key={table.title} table={table} />
        ))}
        <InvoiceTotals content={content} />
        {content.paymentInstructions && (
          <InvoiceSection title="Payment">
            <AppText variant="detail" color="muted" selectable>
              {content.paymentInstructions}
            </AppText>
          </InvoiceSection>
        )}
      </View>
    </Card>
  );
}

interface PartyPanelProps {
  title: string;
  party: FormattedParty;
  children?: ReactNode;
}

function PartyPanel({ title, party, children }: PartyPanelProps) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <InvoiceSection title={title} style={styles.party}>
        <AppText variant="bodyStrong">{party.name}</AppText>
        {party.details.map((detail, index) => (
          <AppText key={index} variant="detail" color="muted">
            {detail}
          </AppText>
        ))}
      </InvoiceSection>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    brandBar: { height: spacing.sm, backgroundColor: colors.brand },
    content: { padding: spacing.lg, gap: spacing.lg },
    panels: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    panel: {
      flexGrow: 1,
      flexBasis: 240,
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "flex-start",
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.field,
      backgroundColor: colors.inset,
    },
    party: { flexGrow: 1, flexBasis: 116 },
  }),
);
