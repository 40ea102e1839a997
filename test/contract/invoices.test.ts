/** The invoice routes that app tests rely on, checked on both servers. */
import { randomUUID } from "node:crypto";

import type { HttpClient } from "../../src/services/api/httpClient";
import {
  fetchMemberSyncStatus,
  requestInvoiceEmail,
  requestReopen,
} from "../../src/services/api/invoiceApi";
import { fetchChangePage } from "../../src/services/api/syncApi";
import type { Invoice } from "../../src/types/api";
import { SHOP_REQUEST } from "../builders/shopRequest";
import { getTimestamp } from "../clock";
import { describeBackends } from "./backends";
import {
  createPricedJob,
  invoiceJob,
  JOB_TOTALS,
  pullJob,
  pushMutation,
} from "./jobs";
import {
  addMechanic,
  createFreeShop,
  createProShop,
  type TestShop,
} from "./shops";

const RECIPIENT = "priya@example.com";

function sendInvoice(
  { admin, backend }: TestShop,
  invoice: Invoice,
  emailId: string = randomUUID(),
): Promise<void> {
  return requestInvoiceEmail(admin.http, invoice.id, {
    emailId,
    recipient: RECIPIENT,
    fileName: "INV-1.pdf",
    file: backend.createFormPart(Buffer.from("%PDF-1.7")),
  });
}

describeBackends((getBackend) => {
  let shop: TestShop;
  let http: HttpClient;
  let jobId: string;

  beforeEach(async () => {
    shop = await createProShop(getBackend());
    http = shop.admin.http;
    jobId = await createPricedJob(http);
  });

  test("copies the job card into the invoice", async () => {
    const { snapshot } = await invoiceJob(http);

    expect(snapshot).toMatchObject({
      shop: { name: SHOP_REQUEST.name, plan: "pro" },
      customer: { name: "Priya Shah" },
      vehicle: { registration: "AB12CD" },
      job: { description: "Service" },
      partLines: [{ description: "Oil", amount: JOB_TOTALS.parts }],
      labour: { minutes: 10 },
      totals: JOB_TOTALS,
    });
  });

  test("refuses a mechanic", async () => {
    const mechanic = await addMechanic(shop);

    await expect(invoiceJob(mechanic.http)).rejects.toMatchObject({
      code: "forbidden",
    });
  });

  test.each([{ expectedJobVersion: 999 }, { expectedTotal: "1.00" }])(
    "refuses the stale request %j",
    async (overrides) => {
      await expect(invoiceJob(http, overrides)).rejects.toMatchObject({
        code: "job_changed",
      });
    },
  );

  test("refuses a job with an unpriced part", async () => {
    await pushMutation(http, {
      type: "partLine.create",
      recordId: randomUUID(),
      fields: {
        jobId,
        description: "Rotor",
        partNo: null,
        qty: "1",
        unitPrice: null,
      },
    });

    await expect(invoiceJob(http)).rejects.toMatchObject({
      code: "parts_unpriced",
    });
  });

  test("refuses a job with a running timer", async () => {
    await pushMutation(http, { type: "job.reopen", recordId: jobId });
    await pushMutation(http, {
      type: "labourEntry.start",
      recordId: randomUUID(),
      fields: { jobId, startedAt: getTimestamp() },
    });

    await expect(invoiceJob(http)).rejects.toMatchObject({
      code: "timer_running",
    });
  });

  test("refuses to send an invoice of the free plan", async () => {
    const freeShop = await createFreeShop(getBackend());
    await createPricedJob(freeShop.admin.http);
    const invoice = await invoiceJob(freeShop.admin.http);

    await expect(sendInvoice(freeShop, invoice)).rejects.toMatchObject({
      code: "pro_plan_required",
    });
  });

  test("has no sync time for a member who has never pulled", async () => {
    const { memberId } = await addMechanic(shop);

    expect(await fetchMemberSyncStatus(http, memberId)).toEqual({
      lastSyncedAt: null,
    });
  });

  test("records the time of a member's pull", async () => {
    const mechanic = await addMechanic(shop);

    await fetchChangePage(mechanic.http, null);

    expect(await fetchMemberSyncStatus(http, mechanic.memberId)).toEqual({
      lastSyncedAt: expect.any(String),
    });
  });

  describe("with an invoiced job", () => {
    let invoice: Invoice;

    beforeEach(async () => {
      invoice = await invoiceJob(http);
    });

    test("syncs the job's number and locked totals", async () => {
      expect(await pullJob(http)).toMatchObject({
        status: "invoiced",
        invoiceNo: "INV-1",
        lockedTotals: JOB_TOTALS,
      });
    });

    test("rejects a new line", async () => {
      const request = pushMutation(http, {
        type: "note.create",
        recordId: randomUUID(),
        fields: { jobId, body: "Check the spare" },
      });

      await expect(request).rejects.toThrow("code=job_invoiced");
    });

    test("returns the same invoice for a resent request", async () => {
      expect(await invoiceJob(http, { invoiceId: invoice.id })).toEqual(
        invoice,
      );
    });

    test("refuses a second invoice", async () => {
      await expect(invoiceJob(http)).rejects.toMatchObject({
        code: "job_invoiced",
      });
    });

    test("records one e-mail for a resent request", async () => {
      const emailId = randomUUID();
      await sendInvoice(shop, invoice, emailId);

      await sendInvoice(shop, invoice, emailId);

      const { changes } = await fetchChangePage(http, null);
      expect(changes.invoiceEmails).toMatchObject([
        { id: emailId, invoiceId: invoice.id, recipient: RECIPIENT },
      ]);
    });
  });

  describe("with a reopened job", () => {
    let invoice: Invoice;

    beforeEach(async () => {
      invoice = await requestReopen(http, await invoiceJob(http));
    });

    test("clears the job's lock", async () => {
      expect(await pullJob(http)).toMatchObject({
        status: "open",
        completedAt: null,
        invoiceNo: null,
        invoicedAt: null,
        lockedTotals: null,
      });
    });

    test("marks the invoice as superseded", () => {
      expect(invoice.supersededAt).toEqual(expect.any(String));
    });

    test("issues a replacement with the next number", async () => {
      expect(await invoiceJob(http)).toMatchObject({
        invoiceNo: "INV-2",
        replacedInvoiceNo: "INV-1",
      });
    });

    test("changes nothing for a resent reopen", async () => {
      expect(await requestReopen(http, invoice)).toEqual(invoice);
    });

    test("refuses a resent reopen once there is a replacement", async () => {
      await invoiceJob(http);

      await expect(requestReopen(http, invoice)).rejects.toMatchObject({
        code: "invoice_superseded",
      });
    });

    test("refuses to send the superseded invoice", async () => {
      await expect(sendInvoice(shop, invoice)).rejects.toMatchObject({
        code: "invoice_superseded",
      });
    });
  });
});
