import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Divider } from "../../components/Divider";
import { useFormatters, useShop } from "../../context/ShopProvider";
import { sumMinutes } from "../../domain/labour";
import { countUnpricedLines } from "../../domain/totals";
import { useJobTotals } from "../../hooks/useJobs";
import { useLabourEntries } from "../../hooks/useLabourEntries";
import { usePartLines } from "../../hooks/usePartLines";
import { spacing } from "../../theme/tokens";
import type { Job } from "../../types/api";
import { formatDuration } from "../../utils/formatText";

export function TotalsCard({ job }: { job: Job }) {
  const { labourRate, taxName, taxRate } = useShop();
  const { formatMoney, formatPercent } = useFormatters();
  const { data: partLines = [] } = usePartLines(job.id);
  const { data: labourEntries = [] } = useLabourEntries(job.id);
  const totals = useJobTotals(job);
  if (!totals) return null;

  const isFinal = job.status !== "open" && countUnpricedLines(partLines) === 0;
  const labourLabel = `Labour · ${formatDuration(sumMinutes(labourEntries))} at ${formatMoney(labourRate)}`;
  return (
    <Card isPadded style={styles.card}>
      <AmountRow label="Parts" amount={formatMoney(totals.parts)} />
      <AmountRow label={labourLabel} amount={formatMoney(totals.labour)} />
      <AmountRow
        label={`${taxName} ${formatPercent(taxRate)}`}
        amount={formatMoney(totals.tax)}
      />
      <Divider />
      <View accessible style={styles.row}>
        <AppText variant="subheading" style={styles.label}>
          {isFinal ? "Total" : "Total so far"}
        </AppText>
        <AppText variant="heading" isTabular>
          {formatMoney(totals.total)}
        </AppText>
      </View>
    </Card>
  );
}

function AmountRow({ label, amount }: { label: string; amount: string }) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="detail" color="muted" style={styles.label}>
        {label}
      </AppText>
      <AppText isTabular>{amount}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
});
