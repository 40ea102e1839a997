import { randomUUID } from "node:crypto";

import { SHOP_ID } from "../../test/builders/commonFields";
import { buildInvoicedJobCard } from "../../test/builders/invoices";
import { buildShop } from "../../test/builders/shops";
import { createTestDevice } from "../../test/createTestDevice";
import { createShopServer } from "../../test/server/createShopServer";
import {
  cacheInvoiceLogos,
  sendInvoice,
  shareInvoice,
} from "./invoicePdfService";
import { findJobDetails } from "./jobService";
import { deleteMemberMedia } from "./media/mediaPaths";

const logoKey = `${SHOP_ID}/logos/${randomUUID()}.png`;
const { customer, invoice, records } = buildInvoicedJobCard({
  shop: buildShop({ logoKey }),
});
const emailRequest = { emailId: randomUUID(), recipient: "priya@example.com" };

async function createFrontDeskDevice(customerEmail: string | null = null) {
  const customers = [{ ...customer, email: customerEmail }];
  const server = createShopServer({ records: { ...records, customers } });
  server.objects.set(logoKey, "logo");
  return createTestDevice(server, "front_desk");
}

test("the shared file is named after the invoice", async () => {
  const { adapters, services } = await createFrontDeskDevice();

  await shareInvoice(services, invoice);

  expect(adapters.pdf.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/\/INV-1\.pdf$/),
    "INV-1.pdf",
  );
});

test("no copy of a PDF survives the deletion of the member's media", async () => {
  const { adapters, services } = await createFrontDeskDevice();
  await shareInvoice(services, invoice);

  await deleteMemberMedia(adapters.fileStore, services.memberId);

  expect([...adapters.fileStore.files.keys()]).toEqual([]);
});

test("a cached logo prints offline", async () => {
  const { adapters, network, services } = await createFrontDeskDevice();
  await cacheInvoiceLogos(services);
  network.isOffline = true;

  await shareInvoice(services, invoice);

  expect(adapters.pdf.renderHtml.mock.lastCall?.[0]).toContain(
    `data:image/png;base64,${btoa("logo")}`,
  );
});

test("an invoice prints offline without a logo that was never downloaded", async () => {
  const { adapters, network, services } = await createFrontDeskDevice();
  network.isOffline = true;

  await shareInvoice(services, invoice);

  expect(adapters.pdf.shareFile).toHaveBeenCalled();
});

test.each([
  [null, emailRequest.recipient],
  ["fleet@example.com", "fleet@example.com"],
])(
  "a customer with email=%s has email=%s after sending",
  async (email, expectedEmail) => {
    const { services } = await createFrontDeskDevice(email);

    await sendInvoice(services, invoice, emailRequest);

    const details = await findJobDetails(services, invoice.jobId);
    expect(details?.customer.email).toBe(expectedEmail);
  },
);
