import { randomUUID } from "node:crypto";

import type { HttpClient } from "../../src/services/api/httpClient";
import { requestInvoice } from "../../src/services/api/invoiceApi";
import { fetchChangePage, pushMutations } from "../../src/services/api/syncApi";
import type { Invoice, Job, MutationInput, Schemas } from "../../src/types/api";
import { buildMutation } from "../builders/mutations";
import { buildJobCardMutations } from "./mutationBuilders";

/** The totals of `createPricedJob`: 4.5 at 12.25, and 10 minutes at 80, with 10% tax. */
export const JOB_TOTALS = {
  parts: "55.13",
  labour: "13.33",
  subtotal: "68.46",
  tax: "6.85",
  total: "75.31",
};

/** Resolves to the id of a complete job that can be invoiced. */
export async function createPricedJob(http: HttpClient): Promise<string> {
  const jobId = randomUUID();
  await pushMutations(http, buildJobCardMutations(jobId));
  return jobId;
}

/** Rejects if the server rejects the mutation. */
export async function pushMutation(
  http: HttpClient,
  input: MutationInput,
): Promise<void> {
  const [result] = await pushMutations(http, [buildMutation(input)]);
  if (result?.error)
    throw new Error(`type=${input.type} has code=${result.error.code}`);
}

/** Pulls the shop's only job. */
export async function pullJob(http: HttpClient): Promise<Job> {
  return (await fetchChangePage(http, null)).changes.jobs[0]!;
}

/** Invoices the shop's only job at its current version. */
export async function invoiceJob(
  http: HttpClient,
  overrides: Partial<Schemas["IssueInvoiceRequest"]> = {},
): Promise<Invoice> {
  const job = await pullJob(http);
  return requestInvoice(http, job.id, {
    invoiceId: randomUUID(),
    expectedJobVersion: job.version,
    expectedTotal: JOB_TOTALS.total,
    ...overrides,
  });
}
