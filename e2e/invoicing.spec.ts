import { randomUUID } from "node:crypto";

import { listSentMail } from "../dev/backend/listSentMail";
import { expect, test as base, type TestDevice } from "./support";
import {
  confirmInvoice,
  createPricedJob,
  extractPageTexts,
  hasEmbeddedImage,
  issueInvoice,
  openJobInTab,
  REGISTRATION,
  sharePdf,
} from "./support/invoices";
import {
  getButton,
  getField,
  getRow,
  getVisibleText,
  submitSheet,
} from "./support/controls";
import { addPart, openJob } from "./support/jobCard";

const test = base.extend<{
  pricedJob: { jobId: string; customerId: string };
  frontDesk: TestDevice;
}>({
  pricedJob: [
    async ({ demoShop, openApi }, provide) =>
      provide(await createPricedJob(await openApi(demoShop.admin), demoShop)),
    { auto: true },
  ],
  frontDesk: async ({ demoShop, openDevice }, provide) =>
    provide(await openDevice(demoShop.frontDesk)),
});

test(
  "an unpriced part blocks invoicing",
  { tag: "@acceptance-5" },
  async ({ frontDesk: { page } }) => {
    await openJob(page, "KTR482");
    await getButton(page, "Job options").click();

    await getButton(page, "Invoice job").click();

    await expect(getVisibleText(page, "Price all parts first.")).toBeVisible();
    await expect(getButton(page, "Issue invoice")).toBeHidden();
  },
);

test(
  "the PDF totals 198.00 and shows the logo",
  { tag: "@acceptance-6" },
  async ({ frontDesk: { page } }) => {
    await issueInvoice(page);

    const { fileName, content } = await sharePdf(page);

    expect(fileName).toBe("INV-1042.pdf");
    expect(await extractPageTexts(content)).toEqual([
      expect.stringContaining("Total AUD $198.00"),
    ]);
    expect(hasEmbeddedImage(content)).toBe(true);
  },
);

test(
  "an invoiced job locks on other devices and the server",
  { tag: "@acceptance-7" },
  async ({ demoShop, frontDesk, openApi, openDevice, pricedJob }) => {
    const { page } = await openDevice(demoShop.mechanic, {
      isPeriodicPullEnabled: false,
    });
    await openJobInTab(page, "Complete");
    const mechanicApi = await openApi(demoShop.mechanic);

    await issueInvoice(frontDesk.page);

    await expect(getVisibleText(page, "Locked · INV-1042")).toBeVisible();
    await expect(getButton(page, "Add note")).toBeHidden();
    const response = await mechanicApi.tryPushMutations([
      {
        type: "note.create",
        recordId: randomUUID(),
        fields: { jobId: pricedJob.jobId, body: "Check the spare" },
      },
    ]);
    expect(response).toMatchObject({
      status: 409,
      results: [{ error: { code: "job_invoiced" } }],
    });
  },
);

test(
  "a part added offline to an invoiced job is rejected",
  { tag: "@acceptance-8" },
  async ({ demoShop, frontDesk, openDevice }) => {
    const { page, goOffline, goOnline } = await openDevice(demoShop.mechanic);
    await openJobInTab(page, "Complete");
    await goOffline();
    await addPart(page, "Wheel nut");
    await issueInvoice(frontDesk.page);

    await goOnline();

    await expect(page.getByRole("alert")).toContainText(
      "Job was invoiced; your change was not saved.",
    );
    await expect(getRow(page, "Wheel nut")).toBeHidden();
  },
);

test("a reopened job gets a new number and is found by its old one", async ({
  frontDesk: { page },
}) => {
  await issueInvoice(page);
  await getButton(page, "Back").click();
  await getButton(page, "Reopen").click();
  await submitSheet(page, "Reopen job");
  await getButton(page, "Complete").click();
  await getButton(page, "Invoice").click();
  await confirmInvoice(page);
  await expect(getVisibleText(page, "INV-1043")).toBeVisible();
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();

  await page.getByRole("tab", { name: "Invoiced" }).click();
  await page.getByRole("searchbox").fill("inv-1042");

  await expect(getRow(page, "ZRW915")).toBeHidden();
  await expect(getRow(page, REGISTRATION)).toBeVisible();
});

test("an invoice prints unchanged and offline after the shop changes", async ({
  demoShop,
  frontDesk: { page, goOffline, restartApp },
  openApi,
  pricedJob,
}) => {
  await issueInvoice(page);
  const originalPdf = await sharePdf(page);
  await getButton(page, "Back").click();
  const adminApi = await openApi(demoShop.admin);
  await adminApi.pushMutations([
    {
      type: "shop.update",
      recordId: demoShop.shopId,
      fields: {
        taxRate: "0.2",
        labourRate: "150",
        logoKey: null,
        address: "1 New Street",
      },
    },
    {
      type: "customer.update",
      recordId: pricedJob.customerId,
      fields: { name: "Noor Smith" },
    },
  ]);
  await expect(getVisibleText(page, "Noor Smith").first()).toBeVisible();
  await goOffline();
  await restartApp();
  await openJobInTab(page, "Invoiced");
  await getButton(page, "View invoice").click();

  const { content } = await sharePdf(page);

  expect(await extractPageTexts(content)).toEqual(
    await extractPageTexts(originalPdf.content),
  );
  expect(hasEmbeddedImage(content)).toBe(true);
});

test("Send e-mails the PDF through the worker", async ({
  frontDesk: { page },
  serviceUrls,
}) => {
  const recipient = `${randomUUID()}@example.com`;
  await issueInvoice(page);
  await getButton(page, "Send").click();
  await getField(page, "Customer’s e-mail").fill(recipient);

  await submitSheet(page, "Send invoice");

  await expect(getVisibleText(page, /^Sent$/)).toBeVisible();
  const [mail] = await listSentMail(serviceUrls.apiBaseUrl, recipient);
  const pdf = Buffer.from(mail?.attachments[0]?.contentBase64 ?? "", "base64");
  expect(await extractPageTexts(pdf)).toEqual([
    expect.stringContaining("Total AUD $198.00"),
  ]);
});
