import { fireEvent, screen } from "@testing-library/react-native";

import { buildDynoRun } from "../../../test/builders/dynoRuns";
import {
  buildNote,
  buildPartLine,
  buildRunningTimer,
} from "../../../test/builders/jobLines";
import { buildJobCard } from "../../../test/builders/jobs";
import { MEMBERS } from "../../../test/builders/members";
import { buildPhoto } from "../../../test/builders/photos";
import { getTimestamp } from "../../../test/clock";
import { recordTextRenders } from "../../../test/recordTextRenders";
import { renderJobCard } from "../../../test/renderJobCard";
import type { FakeServer } from "../../../test/server/FakeServer";
import {
  advanceTimers,
  fillField,
  flushUpdates,
  pressButton,
} from "../../../test/userActions";
import type { PartLine } from "../../types/api";

const jobCard = buildJobCard();
const { job } = jobCard;
const pads = buildPartLine(job);
const rotor = buildPartLine(job, {
  description: "Rotor",
  createdAt: getTimestamp(),
});
const records = {
  partLines: [pads, rotor],
  labourEntries: [buildRunningTimer(job)],
  notes: [buildNote(job)],
};

function buildAdminEdit(): Pick<PartLine, "updatedAt" | "updatedBy"> {
  return { updatedAt: getTimestamp(), updatedBy: MEMBERS.admin.id };
}

/** Changes `line` as the admin. A line change also increments its job's version. */
async function receiveLineChange(
  server: FakeServer,
  line: PartLine,
): Promise<void> {
  const editFields = buildAdminEdit();
  server.records.saveRecords({
    partLines: [{ ...line, ...editFields }],
    jobs: [{ ...job, ...editFields, version: job.version + 1 }],
  });
  await flushUpdates();
}

test("a changed line names its author", async () => {
  const { server } = await renderJobCard(jobCard, {
    role: "front_desk",
    records,
  });

  await receiveLineChange(server, { ...pads, qty: "2" });

  expect(screen.getByRole("button", { name: /Brake pads/ })).toHaveTextContent(
    /Ada, just now/,
  );
});

test("a colleague's price does not replace one being typed", async () => {
  const { server } = await renderJobCard(jobCard, {
    role: "front_desk",
    records,
  });
  await fillField("Unit price of Rotor", "11");

  await receiveLineChange(server, { ...rotor, unitPrice: "99" });

  expect(screen.getByLabelText("Unit price of Rotor")).toHaveDisplayValue("11");
});

test("a line deleted above a focused price stays until the blur", async () => {
  const { server } = await renderJobCard(jobCard, {
    role: "front_desk",
    records,
  });
  fireEvent(screen.getByLabelText("Unit price of Rotor"), "focus");
  await receiveLineChange(server, { ...pads, deletedAt: getTimestamp() });
  expect(screen.getByText("Brake pads")).toBeOnTheScreen();

  fireEvent(screen.getByLabelText("Unit price of Rotor"), "blur");

  expect(screen.queryByText("Brake pads")).not.toBeOnTheScreen();
});

test("a description edited above a focused price appears after the blur", async () => {
  const { server } = await renderJobCard(jobCard, {
    role: "front_desk",
    records,
  });
  fireEvent(screen.getByLabelText("Unit price of Rotor"), "focus");
  await receiveLineChange(server, { ...pads, description: "Ceramic pads" });
  expect(screen.getByText("Brake pads")).toBeOnTheScreen();

  fireEvent(screen.getByLabelText("Unit price of Rotor"), "blur");

  expect(screen.getByText("Ceramic pads")).toBeOnTheScreen();
});

test("a colleague's dyno run names its author", async () => {
  const { server } = await renderJobCard(jobCard, { role: "front_desk" });

  server.records.saveRecord("dynoRuns", buildDynoRun(job, buildAdminEdit()));
  await flushUpdates();

  expect(screen.getByRole("button", { name: /Run 1/ })).toHaveTextContent(
    /Ada, just now/,
  );
});

test("a colleague's photo names its author", async () => {
  const { server } = await renderJobCard(jobCard, { role: "front_desk" });

  server.records.saveRecord("photos", buildPhoto(job, buildAdminEdit()));
  await flushUpdates();

  expect(screen.getByRole("button", { name: /Photo 1/ })).toHaveTextContent(
    /Ada, just now/,
  );
});

test("a job deleted elsewhere names who deleted it", async () => {
  const { server } = await renderJobCard(jobCard, { role: "mechanic" });

  server.records.saveRecord("jobs", {
    ...job,
    deletedAt: getTimestamp(),
    updatedBy: MEMBERS.admin.id,
  });
  await flushUpdates();

  expect(screen.getByText(/Ada Nguyen deleted it/)).toBeOnTheScreen();
});

describe("render counts", () => {
  test("a timer tick renders only elapsed times", async () => {
    await renderJobCard(jobCard, { role: "mechanic" });
    await pressButton("Start timer");

    const texts = await recordTextRenders(() => advanceTimers(1000));

    // The timer card, the labour row, the job's list row and the timer bar.
    expect(texts).toEqual(Array(4).fill(expect.stringMatching(/00:0\d$/)));
  });

  test("a changed line renders no other line, section or list row", async () => {
    const { server } = await renderJobCard(jobCard, {
      role: "front_desk",
      records,
    });
    server.records.saveRecords(
      buildJobCard({ vehicle: { registration: "ZZ99ZZ" } }).records,
    );
    await flushUpdates();
    const unchangedTexts = [
      "Rotor",
      "Labour",
      "Notes",
      "2019 Toyota Hilux",
      "ZZ99ZZ",
      "Mine",
    ];

    const texts = await recordTextRenders(() =>
      receiveLineChange(server, { ...pads, qty: "2" }),
    );

    expect(texts).toContain("Brake pads");
    expect(texts.filter((text) => unchangedTexts.includes(text))).toEqual([]);
  });
});
