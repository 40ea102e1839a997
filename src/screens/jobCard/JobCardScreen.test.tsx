import { screen } from "@testing-library/react-native";

import {
  buildLabourEntry,
  buildPartLine,
  buildRunningTimer,
} from "../../../test/builders/jobLines";
import { buildInvoicedFields, buildJobCard } from "../../../test/builders/jobs";
import { MEMBERS } from "../../../test/builders/members";
import { renderJobCard } from "../../../test/renderJobCard";
import {
  fillField,
  pressButton,
  pressControl,
} from "../../../test/userActions";

const jobCard = buildJobCard();
const { job } = jobCard;

test("the running total adds parts, labour and tax", async () => {
  const partLines = [buildPartLine(job, { unitPrice: "100" })];
  const labourEntries = [buildLabourEntry(job, { minutes: 60 })];

  await renderJobCard(jobCard, {
    shop: { labourRate: "80", taxRate: "0.1" },
    records: { partLines, labourEntries },
  });

  expect(screen.getByText("$198.00")).toBeOnTheScreen();
});

test("editing the job saves its description and mechanic", async () => {
  const { server } = await renderJobCard(jobCard);

  await pressButton("Job options");
  await pressButton(/Edit job/);
  await fillField("What needs doing", "Replace rotors");
  await pressControl("radio", /Mick T\./);
  await pressButton("Save");

  expect(server.records.findRecord("jobs", job.id)).toMatchObject({
    description: "Replace rotors",
    assignedMemberId: MEMBERS.mechanic.id,
  });
});

test("a mechanic completes a job", async () => {
  const { server } = await renderJobCard(jobCard, { role: "mechanic" });

  await pressButton("Complete");

  expect(server.records.findRecord("jobs", job.id)?.status).toBe("complete");
});

test("Complete first names a colleague whose timer is running", async () => {
  await renderJobCard(jobCard, {
    records: { labourEntries: [buildRunningTimer(job)] },
  });

  await pressButton("Complete");

  expect(
    screen.getByText(/A timer is still running for Mick/),
  ).toBeOnTheScreen();
});

test("the front desk reopens a completed job", async () => {
  const { server } = await renderJobCard(
    buildJobCard({ job: { status: "complete" } }),
    { role: "front_desk" },
  );

  await pressButton("Reopen");

  expect(server.records.listRecords("jobs")).toMatchObject([
    { status: "open" },
  ]);
});

test("deleting a job returns the admin to Jobs", async () => {
  await renderJobCard(jobCard, { role: "admin" });

  await pressButton("Job options");
  await pressButton("Delete job");
  await pressButton("Delete job");

  expect(screen.getByText(/No jobs yet/)).toBeOnTheScreen();
});

test("an invoiced job has no editing controls", async () => {
  await renderJobCard(buildJobCard({ job: buildInvoicedFields() }), {
    role: "mechanic",
  });

  expect(screen.getByRole("heading", { name: "Parts" })).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: /Add|Start|Complete/ }),
  ).not.toBeOnTheScreen();
});

test("a mechanic cannot reopen a job", async () => {
  await renderJobCard(buildJobCard({ job: { status: "complete" } }), {
    role: "mechanic",
  });

  expect(
    screen.queryByRole("button", { name: "Reopen" }),
  ).not.toBeOnTheScreen();
});

test("the front desk cannot delete a job", async () => {
  await renderJobCard(jobCard, { role: "front_desk" });

  await pressButton("Job options");

  expect(
    screen.queryByRole("button", { name: "Delete job" }),
  ).not.toBeOnTheScreen();
});

test("the call button dials the customer", async () => {
  const { adapters } = await renderJobCard(
    buildJobCard({ customer: { phone: "+61491570156" } }),
  );

  await pressButton("Call Priya Shah");

  expect(adapters.device.openUrl).toHaveBeenCalledWith("tel:+61491570156");
});

test("a complete job tells a mechanic who can reopen it", async () => {
  await renderJobCard(jobCard, { role: "mechanic" });

  await pressButton("Complete");

  expect(screen.getByText(/ask them to reopen it/)).toBeOnTheScreen();
});
