import { screen } from "@testing-library/react-native";

import { buildCommonFields } from "../../../test/builders/commonFields";
import { buildInvoicedJobCard } from "../../../test/builders/invoices";
import { buildShop } from "../../../test/builders/shops";
import { getTimestamp } from "../../../test/clock";
import type { RenderAppOptions } from "../../../test/renderApp";
import { renderJobCard } from "../../../test/renderJobCard";
import { flushUpdates, pressButton } from "../../../test/userActions";
import type { InvoiceEmail } from "../../types/api";

const proJobCard = buildInvoicedJobCard();
const { invoice } = proJobCard;

function buildEmail(mailStatus: InvoiceEmail["mailStatus"]): InvoiceEmail {
  return {
    ...buildCommonFields(),
    invoiceId: invoice.id,
    recipient: "priya@example.com",
    mailStatus,
  };
}

async function openInvoice(
  options: RenderAppOptions = {},
  jobCard = proJobCard,
) {
  const app = await renderJobCard(jobCard, options);
  await pressButton("View invoice");
  return app;
}

function openFreePlanInvoice() {
  const shop = buildShop({ plan: "free" });
  return openInvoice({ shop }, buildInvoicedJobCard({ shop }));
}

async function openSupersededInvoice(): Promise<void> {
  const { server } = await openInvoice();
  server.records.saveRecord("invoices", {
    ...invoice,
    supersededAt: getTimestamp(),
  });
  await flushUpdates();
}

test("the preview ignores later changes to the shop", async () => {
  await openInvoice({ shop: { name: "Renamed Motors", labourRate: "150" } });

  expect(screen.getByText("Harbour Motors")).toBeOnTheScreen();
  expect(screen.getByText("1 h at $80.00")).toBeOnTheScreen();
});

test("an invoice issued on Pro is shared after a downgrade", async () => {
  const { adapters } = await openInvoice({ shop: { plan: "free" } });

  await pressButton("Share PDF");

  expect(adapters.pdf.shareFile).toHaveBeenCalled();
});

test("a free-plan invoice says that its PDF needs Pro", async () => {
  await openFreePlanInvoice();

  expect(screen.getByText("PDF invoices are part of Pro")).toBeOnTheScreen();
});

test("a free-plan invoice renders no PDF", async () => {
  const { adapters } = await openFreePlanInvoice();

  await pressButton("Share PDF");

  expect(adapters.pdf.renderHtml).not.toHaveBeenCalled();
});

test("a superseded invoice is marked", async () => {
  await openSupersededInvoice();

  expect(screen.getByText("Superseded")).toBeOnTheScreen();
});

test("a superseded invoice cannot be sent", async () => {
  await openSupersededInvoice();

  expect(screen.queryByRole("button", { name: "Send" })).not.toBeOnTheScreen();
});

test("a missing e-mail address is asked for", async () => {
  await openInvoice();
  await pressButton("Send");

  await pressButton("Send invoice");

  expect(
    screen.getByText("Enter the customer’s e-mail address."),
  ).toBeOnTheScreen();
});

test.each([
  ["queued", "Queued"],
  ["sent", "Sent"],
  ["failed", "Failed"],
] as const)("a %s e-mail shows its status", async (mailStatus, label) => {
  await openInvoice({ records: { invoiceEmails: [buildEmail(mailStatus)] } });

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test("an e-mailed invoice offers Send again", async () => {
  await openInvoice({ records: { invoiceEmails: [buildEmail("sent")] } });

  expect(screen.getByRole("button", { name: "Send again" })).toBeOnTheScreen();
});
