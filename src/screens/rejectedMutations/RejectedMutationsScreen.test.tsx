import { screen } from "@testing-library/react-native";

import { buildJobCard } from "../../../test/builders/jobs";
import { getTimestamp } from "../../../test/clock";
import { renderJobCard } from "../../../test/renderJobCard";
import {
  fillField,
  flushUpdates,
  pressButton,
} from "../../../test/userActions";

const jobCard = buildJobCard();

async function openRejectedNote() {
  const app = await renderJobCard(jobCard, { role: "mechanic" });
  app.server.getRejectionCode = jest.fn().mockReturnValueOnce("job_invoiced");
  await pressButton("Add note");
  await fillField("Note", "Check the spare");
  await pressButton("Add note");
  await pressButton("Back");
  await pressButton(/1 change not saved/);
  return app;
}

test("a rejected change is listed with its cause and content", async () => {
  await openRejectedNote();

  expect(
    screen.getByText("Job was invoiced; your change was not saved."),
  ).toBeOnTheScreen();
  expect(screen.getByText("Note: Check the spare")).toBeOnTheScreen();
});

test("Try again sends the change", async () => {
  const { server } = await openRejectedNote();

  await pressButton("Try again");

  expect(server.records.listRecords("notes")).toMatchObject([
    { body: "Check the spare" },
  ]);
});

test("a change to a deleted job has no Try again", async () => {
  const { server } = await openRejectedNote();

  server.records.saveRecord("jobs", {
    ...jobCard.job,
    deletedAt: getTimestamp(),
  });
  await flushUpdates();

  expect(screen.queryByText("Try again")).not.toBeOnTheScreen();
});

test("Copy details copies the content", async () => {
  const { adapters } = await openRejectedNote();

  await pressButton("Copy details");

  expect(adapters.device.copyText).toHaveBeenCalledWith(
    "Note: Check the spare",
  );
});

test("Dismiss empties the list", async () => {
  await openRejectedNote();

  await pressButton("Dismiss");

  expect(screen.getByText("Nothing to review")).toBeOnTheScreen();
});
