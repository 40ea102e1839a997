import { screen } from "@testing-library/react-native";

import {
  buildInvoice,
  buildInvoicedJobCard,
  buildPricedJobCard,
} from "../../../../test/builders/invoices";
import { buildInvoicedFields, buildJob } from "../../../../test/builders/jobs";
import { renderJobCard } from "../../../../test/renderJobCard";
import {
  fillField,
  flushUpdates,
  pressButton,
} from "../../../../test/userActions";
import { FREE_JOB_LIMIT } from "../../../domain/planLimits";

const jobCard = buildInvoicedJobCard();

async function lockJobWhileTypingNote(): Promise<void> {
  const unlockedJobCard = buildPricedJobCard();
  const { job } = unlockedJobCard;
  const { server } = await renderJobCard(unlockedJobCard);
  await pressButton("Add note");
  await fillField("Note", "Check the spare");
  server.records.saveRecords({
    jobs: [{ ...job, ...buildInvoicedFields() }],
    invoices: [buildInvoice({ jobId: job.id })],
  });
  await flushUpdates();
}

async function reopenJob(): Promise<void> {
  await pressButton("Reopen");
  await pressButton("Reopen job");
}

test("the banner names the invoice and its issuer", async () => {
  await renderJobCard(jobCard, { role: "mechanic" });

  expect(screen.getByText("Locked · INV-1")).toBeOnTheScreen();
  expect(screen.getByText(/Invoiced by Fran D\./)).toBeOnTheScreen();
});

test("the totals keep the invoice's rates", async () => {
  await renderJobCard(jobCard, { shop: { labourRate: "150", taxRate: "0.2" } });

  expect(screen.getByText("Labour · 1 h at $80.00")).toBeOnTheScreen();
  expect(screen.getByText("GST 10%")).toBeOnTheScreen();
});

test("an open form keeps its text when the lock arrives", async () => {
  await lockJobWhileTypingNote();

  expect(
    screen.getByText("This job has just been invoiced."),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Check the spare");
});

test("a rejected change cannot be retried while the job is locked", async () => {
  await lockJobWhileTypingNote();

  await pressButton("Add note");

  expect(screen.getByText("Note: Check the spare")).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: "Try again" }),
  ).not.toBeOnTheScreen();
});

test("a rejected change can be applied after reopening", async () => {
  await lockJobWhileTypingNote();
  await pressButton("Add note");
  await reopenJob();

  await pressButton("Try again");

  expect(screen.getByText("Check the spare")).toBeOnTheScreen();
});

test("reopening keeps the invoice in the history", async () => {
  await renderJobCard(jobCard);

  await reopenJob();

  expect(screen.getByRole("button", { name: /INV-1/ })).toHaveTextContent(
    /Superseded/,
  );
});

test("reopening needs a connection", async () => {
  const { network } = await renderJobCard(jobCard);
  network.isOffline = true;

  await reopenJob();

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
});

test("reopening over the free job limit shows the paywall", async () => {
  const openJobs = Array.from({ length: FREE_JOB_LIMIT }, () =>
    buildJob(jobCard.vehicle),
  );
  await renderJobCard(jobCard, {
    shop: { plan: "free" },
    records: { jobs: [jobCard.job, ...openJobs] },
  });

  await pressButton("Reopen");

  expect(screen.getByText(/free job slots are in use/)).toBeOnTheScreen();
});
