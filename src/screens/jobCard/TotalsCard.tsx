import { StyleSheet, View } from "react-native";

import { AmountRow } from "../../components/AmountRow";
import { Card } from "../../components/Card";
import { Divider } from "../../components/Divider";
import { useFormatters, useShop } from "../../context/ShopProvider";
import { sumMinutes } from "../../domain/labour";
import { isJobLocked } from "../../domain/permissions";
import { countUnpricedLines } from "../../domain/totals";
import { useCurrentInvoice } from "../../hooks/useInvoices";
import { useJobTotals } from "../../hooks/useJobs";
import { useLabourEntries } from "../../hooks/useLabourEntries";
import { usePartLines } from "../../hooks/usePartLines";
import { spacing } from "../../theme/tokens";
import type { Job } from "../../types/api";
import { formatDuration } from "../../utils/formatText";

export function TotalsCard({ job }: { job: Job }) {
  const { data: partLines } = usePartLines(job.id);
  if (!partLines) return null;
  const isFinal = job.status !== "open" && countUnpricedLines(partLines) === 0;
  return (
    <Card isPadded>
      <TotalsBreakdown job={job} isFinal={isFinal} />
    </Card>
  );
}

/** An invoiced job shows its invoice's rates, never the shop's current ones. */
export function TotalsBreakdown({
  job,
  isFinal,
}: {
  job: Job;
  isFinal: boolean;
}) {
  const shop = useShop();
  const invoice = useCurrentInvoice(job);
  const { formatMoney, formatPercent } = useFormatters();
  const { data: labourEntries = [] } = useLabourEntries(job.id);
  const totals = useJobTotals(job);
  if (!totals) return null;

  const rates = isJobLocked(job) ? invoice?.snapshot.shop : shop;
  const minutes = invoice?.snapshot.labour.minutes ?? sumMinutes(labourEntries);
  const labourLabel = rates
    ? `Labour · ${formatDuration(minutes)} at ${formatMoney(rates.labourRate)}`
    : "Labour";
  const taxLabel = rates
    ? `${rates.taxName} ${formatPercent(rates.taxRate)}`
    : "Tax";
  return (
    <View style={styles.rows}>
      <AmountRow label="Parts" amount={formatMoney(totals.parts)} />
      <AmountRow label={labourLabel} amount={formatMoney(totals.labour)} />
      <AmountRow label={taxLabel} amount={formatMoney(totals.tax)} />
      <Divider />
      <AmountRow
        label={isFinal ? "Total" : "Total so far"}
        amount={formatMoney(totals.total)}
        isTotal
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
