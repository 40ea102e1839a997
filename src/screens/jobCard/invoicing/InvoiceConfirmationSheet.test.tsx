import { screen } from "@testing-library/react-native";

import { buildPricedJobCard } from "../../../../test/builders/invoices";
import {
  buildPartLine,
  buildRunningTimer,
} from "../../../../test/builders/jobLines";
import { MEMBERS } from "../../../../test/builders/members";
import { advanceClock, getTimestamp, HOUR_MS } from "../../../../test/clock";
import { renderJobCard } from "../../../../test/renderJobCard";
import type { RecordsByTable } from "../../../../test/server/RecordStore";
import {
  fillField,
  flushUpdates,
  pressButton,
} from "../../../../test/userActions";

const jobCard = buildPricedJobCard();
const { job } = jobCard;

async function openConfirmation(records: RecordsByTable = {}) {
  const app = await renderJobCard(jobCard, { role: "front_desk", records });
  await pressButton("Invoice");
  return app;
}

test("confirming opens the new invoice", async () => {
  await openConfirmation();

  await pressButton("Issue invoice");

  expect(
    screen.getByRole("heading", { name: "Tax invoice" }),
  ).toBeOnTheScreen();
});

test("an open job is invoiced from its menu", async () => {
  await renderJobCard(buildPricedJobCard({ status: "open" }));
  await pressButton("Job options");

  await pressButton("Invoice job");

  expect(
    screen.getByRole("button", { name: "Issue invoice" }),
  ).toBeOnTheScreen();
});

test("a mechanic cannot invoice", async () => {
  await renderJobCard(jobCard, { role: "mechanic" });

  expect(
    screen.queryByRole("button", { name: "Invoice" }),
  ).not.toBeOnTheScreen();
});

test("an unpriced part blocks invoicing", async () => {
  await openConfirmation({ partLines: [buildPartLine(job)] });

  expect(screen.getByText("Price all parts first.")).toBeOnTheScreen();
});

test("an unpriced part leads to its line", async () => {
  await openConfirmation({
    partLines: [buildPartLine(job, { description: "Rotor" })],
  });

  await pressButton("Price next part");

  expect(screen.getByLabelText("Description")).toHaveDisplayValue("Rotor");
});

test("invoicing needs a connection", async () => {
  const { network } = await renderJobCard(jobCard);
  network.isOffline = true;

  await pressButton("Invoice");

  expect(screen.getByText("Connect to invoice.")).toBeOnTheScreen();
});

test("stopping a running timer adds its time to the total", async () => {
  await openConfirmation({ labourEntries: [buildRunningTimer(job)] });

  await pressButton("Stop timer");

  expect(screen.getByText("The total is now $199.46.")).toBeOnTheScreen();
});

test("a colleague's timer of over 12 hours can be corrected before invoicing", async () => {
  const startedAt = getTimestamp(-62 * HOUR_MS);
  await openConfirmation({
    labourEntries: [buildRunningTimer(job, { startedAt })],
  });
  await pressButton("Stop timer");

  await pressButton("Correct the time");

  expect(screen.getByLabelText("Hours")).toHaveDisplayValue("62");
});

test("a timer that cannot be stopped shows the reason", async () => {
  const { server } = await openConfirmation();
  const timer = buildRunningTimer(job, { memberId: MEMBERS.front_desk.id });
  server.records.saveRecord("labourEntries", timer);
  await flushUpdates();
  advanceClock(13 * HOUR_MS);

  await pressButton("Stop timer");

  expect(screen.getByText(/Close this to check its time/)).toBeOnTheScreen();
});

test("a colleague's new line shows the new total", async () => {
  const { server } = await openConfirmation();

  server.records.saveRecord(
    "partLines",
    buildPartLine(job, { unitPrice: "10" }),
  );
  await flushUpdates();

  expect(screen.getByText("The total is now $209.00.")).toBeOnTheScreen();
});

test("a refusal is shown after an earlier change of total", async () => {
  const { server } = await openConfirmation({
    labourEntries: [buildRunningTimer(job)],
  });
  await pressButton("Stop timer");
  // Drops the live event, so that the device still has the earlier version.
  jest.spyOn(server.records.commits, "emitEvent").mockReturnValueOnce();
  server.records.saveRecord("jobs", { ...job, version: job.version + 1 });

  await pressButton("Issue invoice");

  expect(screen.getByText(/The job card has changed/)).toBeOnTheScreen();
});

test("a mechanic who has not synced is named", async () => {
  await openConfirmation({
    jobs: [{ ...job, assignedMemberId: MEMBERS.mechanic.id }],
  });

  expect(
    screen.getByText("Mick’s phone hasn’t synced recently."),
  ).toBeOnTheScreen();
});

test("a failed request can be retried", async () => {
  const { network, server } = await openConfirmation();
  network.failingPath = `/jobs/${job.id}/invoice`;
  await pressButton("Issue invoice");
  network.failingPath = null;

  await pressButton("Issue invoice");

  expect(server.records.listRecords("invoices")).toHaveLength(1);
});

test("the front desk is told that the shop has no address", async () => {
  await openConfirmation();

  expect(
    screen.getByText("An admin can add it in Settings."),
  ).toBeOnTheScreen();
});

test("an admin adds a missing address and returns to the job", async () => {
  await renderJobCard(jobCard, { role: "admin" });
  await pressButton("Invoice");

  await pressButton("Add address");
  await fillField("Address", "12 Kerr Street");
  await pressButton("Save");
  await pressButton("Invoice");

  expect(screen.queryByText(/your shop’s address/)).not.toBeOnTheScreen();
});
