import { screen } from "@testing-library/react-native";

import { buildPartLine } from "../../../test/builders/jobLines";
import {
  buildInvoicedFields,
  buildJob,
  buildJobCard,
} from "../../../test/builders/jobs";
import { MEMBERS } from "../../../test/builders/members";
import { renderApp } from "../../../test/renderApp";
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
} from "../../../test/userActions";

const { job, vehicle, records } = buildJobCard();

test("an empty shop invites its admin to create the first job", async () => {
  await renderApp({ role: "admin" });

  expect(
    screen.getByText("No jobs yet – create your first job."),
  ).toBeOnTheScreen();
});

test("a mechanic has no New job button", async () => {
  await renderApp({ role: "mechanic", records });

  expect(screen.getByRole("button", { name: /AB12CD/ })).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: "New job" }),
  ).not.toBeOnTheScreen();
});

test("a part added on another device marks the row as needing a price", async () => {
  const { server } = await renderApp({ records });

  server.records.saveRecord("partLines", buildPartLine(job));
  await flushUpdates();

  expect(screen.getByText("1 to price")).toBeOnTheScreen();
});

test("the Invoiced tab shows a job's locked total", async () => {
  const jobs = [buildJob(vehicle, buildInvoicedFields())];
  await renderApp({ records: { ...records, jobs } });

  await pressControl("tab", "Invoiced");

  expect(screen.getByText("$198.00")).toBeOnTheScreen();
});

test.each(["ab-12", "shah"])("searching for %j finds the job", async (text) => {
  await renderApp({ records });

  await fillField("Search jobs", text);

  expect(screen.getByRole("button", { name: /AB12CD/ })).toBeOnTheScreen();
});

test("a search without matches says so", async () => {
  await renderApp({ records });

  await fillField("Search jobs", "%");

  expect(screen.getByText("No open jobs match")).toBeOnTheScreen();
});

test("Mine hides jobs that are not assigned to the member", async () => {
  const ownJob = buildJob(vehicle, {
    assignedMemberId: MEMBERS.mechanic.id,
    description: "Clutch slips",
  });
  await renderApp({
    role: "mechanic",
    records: { ...records, jobs: [job, ownJob] },
  });

  await pressControl("switch", "Mine");

  expect(screen.getByText(/Clutch slips/)).toBeOnTheScreen();
  expect(screen.queryByText(/Front brakes squeal/)).not.toBeOnTheScreen();
});

test("New job explains the limit when a free shop has five jobs", async () => {
  const jobs = Array.from({ length: 5 }, () => buildJob(vehicle));
  await renderApp({ shop: { plan: "free" }, records: { ...records, jobs } });

  await pressButton("New job");

  expect(screen.getByText("All 5 free job slots are in use")).toBeOnTheScreen();
});

test("jobs are listed after an offline restart", async () => {
  const { network, restartApp } = await renderApp({ records });

  network.isOffline = true;
  await restartApp();

  expect(screen.getByRole("button", { name: /AB12CD/ })).toBeOnTheScreen();
});
