import { useState } from "react";

import { useAdapters } from "../../../context/AdaptersContext";
import { isJobLocked } from "../../../domain/permissions";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import {
  useInvoiceActions,
  useInvoicePreparation,
} from "../../../hooks/useInvoices";
import { useJobDetails, useJobTotals } from "../../../hooks/useJobs";
import { useLabourEntries } from "../../../hooks/useLabourEntries";
import { usePartLines } from "../../../hooks/usePartLines";
import { useSyncStatus } from "../../../hooks/useSync";
import type { Job, LabourEntry, PartLine, Schemas } from "../../../types/api";

/** The first obstacle to invoicing, or `ready`. */
export type ConfirmationStep =
  | { kind: "invoiced" }
  | { kind: "unpriced"; lines: PartLine[] }
  | { kind: "offline" }
  | { kind: "timersRunning"; timers: LabourEntry[] }
  | { kind: "ready" };

export interface InvoiceConfirmation {
  step: ConfirmationStep;
  /** Present if the total has changed since the user last acted on the sheet. */
  totalChange: { previousTotal: string; total: string } | null;
  staleSyncStatus: Schemas["MemberSyncStatus"] | null;
  error: Error | null;
  isBusy: boolean;
  retryConnection(): void;
  stopTimers(): void;
  confirmInvoice(): void;
}

export function useInvoiceConfirmation(
  job: Job,
  onIssued: (invoiceId: string) => void,
): InvoiceConfirmation {
  const { device, haptics } = useAdapters();
  const { issueInvoice, stopTimersAndSync } = useInvoiceActions();
  const jobQuery = useJobDetails(job.id);
  const preparation = useInvoicePreparation(job);
  const isOffline = useSyncStatus("connection") === "offline";
  const { data: partLines = [] } = usePartLines(job.id);
  const { data: labourEntries = [] } = useLabourEntries(job.id);
  const unpricedLines = partLines.filter(({ unitPrice }) => unitPrice === null);
  const timers = labourEntries.filter(({ endedAt }) => endedAt === null);

  const total = useJobTotals(job)?.total;
  const [previousTotal, setPreviousTotal] = useState(total);
  if (total && !previousTotal) setPreviousTotal(total);

  // Every attempt sends the same id, so that a retry cannot issue a second invoice.
  const [invoiceId] = useState(() => device.generateUuid());
  const action = useAsyncAction();

  function getStep(): ConfirmationStep {
    if (isJobLocked(job) && !action.isPending) return { kind: "invoiced" };
    if (unpricedLines.length > 0)
      return { kind: "unpriced", lines: unpricedLines };
    if (isOffline) return { kind: "offline" };
    if (timers.length > 0) return { kind: "timersRunning", timers };
    return { kind: "ready" };
  }

  function handleIssued(): void {
    haptics.playFeedback("success");
    onIssued(invoiceId);
  }

  function stopTimers(): void {
    setPreviousTotal(total);
    action.mutate(() => stopTimersAndSync(timers));
  }

  async function submitInvoice(expectedTotal: string): Promise<void> {
    // `job` can be a render behind the sync that this sheet has just completed.
    const { data } = await jobQuery.refetch();
    const expectedJobVersion = (data?.job ?? job).version;
    await issueInvoice(job.id, {
      invoiceId,
      expectedJobVersion,
      expectedTotal,
    });
  }

  function confirmInvoice(): void {
    if (!total) return;
    setPreviousTotal(total);
    action.mutate(() => submitInvoice(total), { onSuccess: handleIssued });
  }

  return {
    step: getStep(),
    totalChange:
      total && previousTotal && total !== previousTotal
        ? { previousTotal, total }
        : null,
    staleSyncStatus: preparation.data ?? null,
    error: action.error,
    isBusy: preparation.isPending || action.isPending,
    retryConnection: () => action.mutate(() => preparation.refetch()),
    stopTimers,
    confirmInvoice,
  };
}
