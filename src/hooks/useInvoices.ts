import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "../context/ServicesProvider";
import { useCurrentMember } from "../context/ShopProvider";
import { canInvoice } from "../domain/invoices";
import {
  cacheInvoiceLogos,
  sendInvoice,
  shareInvoice,
} from "../services/invoicePdfService";
import {
  findInvoice,
  issueInvoice,
  listInvoiceEmails,
  listJobInvoices,
  prepareInvoicing,
  reopenInvoicedJob,
  stopTimersAndSync,
} from "../services/invoiceService";
import type { Invoice, InvoiceEmail, Job, Schemas } from "../types/api";
import { useLocalQuery } from "./useLocalQuery";
import { type Bound, useServiceFunction } from "./useServiceFunction";

const PREPARATION_INTERVAL_MS = 5000;
const LOGO_RETRY_INTERVAL_MS = 30_000;

export function useInvoice(invoiceId: string): UseQueryResult<Invoice | null> {
  return useLocalQuery({
    queryKey: ["invoice", invoiceId],
    tableNames: ["invoices"],
    queryFn: (services) => findInvoice(services, invoiceId),
  });
}

export function useJobInvoices(jobId: string): UseQueryResult<Invoice[]> {
  return useLocalQuery({
    queryKey: ["jobInvoices", jobId],
    tableNames: ["invoices"],
    queryFn: (services) => listJobInvoices(services, jobId),
  });
}

/** Returns the invoice that locks `job`, once it has loaded. */
export function useCurrentInvoice(job: Job): Invoice | undefined {
  return useJobInvoices(job.id).data?.find(
    ({ invoiceNo }) => invoiceNo === job.invoiceNo,
  );
}

export function useInvoiceEmails(
  invoiceId: string,
): UseQueryResult<InvoiceEmail[]> {
  return useLocalQuery({
    queryKey: ["invoiceEmails", invoiceId],
    tableNames: ["invoiceEmails"],
    queryFn: (services) => listInvoiceEmails(services, invoiceId),
  });
}

/** Runs `prepareInvoicing` on mount, and repeats it while mounted. */
export function useInvoicePreparation({
  assignedMemberId,
}: Job): UseQueryResult<Schemas["MemberSyncStatus"] | null> {
  const services = useServices();
  return useQuery({
    queryKey: ["invoicePreparation", assignedMemberId],
    queryFn: () => prepareInvoicing(services, assignedMemberId),
    refetchInterval: PREPARATION_INTERVAL_MS,
    gcTime: 0,
  });
}

export function useInvoiceLogoCache(): void {
  const services = useServices();
  useQuery({
    queryKey: ["invoiceLogos"],
    queryFn: () => cacheInvoiceLogos(services),
    meta: { tableNames: ["invoices"] },
    enabled: canInvoice(useCurrentMember()),
    refetchInterval: ({ state }) =>
      state.status === "error" && LOGO_RETRY_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

interface InvoiceActions {
  issueInvoice: Bound<typeof issueInvoice>;
  reopenInvoicedJob: Bound<typeof reopenInvoicedJob>;
  sendInvoice: Bound<typeof sendInvoice>;
  shareInvoice: Bound<typeof shareInvoice>;
  stopTimersAndSync: Bound<typeof stopTimersAndSync>;
}

export function useInvoiceActions(): InvoiceActions {
  return {
    issueInvoice: useServiceFunction(issueInvoice),
    reopenInvoicedJob: useServiceFunction(reopenInvoicedJob),
    sendInvoice: useServiceFunction(sendInvoice),
    shareInvoice: useServiceFunction(shareInvoice),
    stopTimersAndSync: useServiceFunction(stopTimersAndSync),
  };
}
