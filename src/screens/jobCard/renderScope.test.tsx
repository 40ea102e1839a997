import {
  buildNote,
  buildPartLine,
  buildRunningTimer,
} from "../../../test/builders/jobLines";
import { buildJobCard } from "../../../test/builders/jobs";
import { receiveLineChange } from "../../../test/receiveLineChange";
import {
  countScrollViewRenders,
  recordTextRenders,
} from "../../../test/recordRenders";
import { renderJobCard } from "../../../test/renderJobCard";
import type { FakeServer } from "../../../test/server/FakeServer";
import {
  advanceTimers,
  fillAndBlurField,
  flushUpdates,
  pressButton,
} from "../../../test/userActions";

const jobCard = buildJobCard();
const { job } = jobCard;
const pads = buildPartLine(job, { unitPrice: "50" });
const records = {
  partLines: [pads, buildPartLine(job, { description: "Rotor" })],
  labourEntries: [buildRunningTimer(job)],
  notes: [buildNote(job)],
};

const UNCHANGED_TEXTS = Object.values({
  bar: "Job card",
  header: "2019 Toyota Hilux",
  otherLine: "Rotor",
  otherSection: "Notes",
  labourTotal: "Labour · 0 min at $80.00",
  footer: "Photo",
  listFilter: "Mine",
  otherListRow: "ZZ99ZZ",
});

/** Opens the card over a list of two jobs. */
async function openJobCard(): Promise<FakeServer> {
  const { server } = await renderJobCard(jobCard, {
    role: "front_desk",
    shop: { labourRate: "80", taxRate: "0.1" },
    records,
  });
  server.records.saveRecords(
    buildJobCard({ vehicle: { registration: "ZZ99ZZ" } }).records,
  );
  await flushUpdates();
  return server;
}

test("opening the card renders each of UNCHANGED_TEXTS", async () => {
  const texts = await recordTextRenders(openJobCard);

  expect(texts).toEqual(expect.arrayContaining(UNCHANGED_TEXTS));
});

test("a timer tick renders only elapsed times", async () => {
  await renderJobCard(jobCard, { role: "mechanic" });
  await pressButton("Start timer");

  const texts = await recordTextRenders(() => advanceTimers(1000));

  // The timer card, the labour row, the job's list row and the timer bar.
  expect(texts).toEqual(Array(4).fill(expect.stringMatching(/00:0\d$/)));
});

describe.each([
  {
    author: "a colleague",
    changePrice: (server: FakeServer) =>
      receiveLineChange(server, job, { ...pads, unitPrice: "100" }),
  },
  {
    author: "the member",
    changePrice: () => fillAndBlurField("Unit price of Brake pads", "100"),
  },
])("a price changed by $author", ({ changePrice }) => {
  test("renders its row and the total", async () => {
    const server = await openJobCard();

    const texts = await recordTextRenders(() => changePrice(server));

    expect(texts).toEqual(expect.arrayContaining(["Brake pads", "$110.00"]));
  });

  test("renders no unchanged part of the card or list", async () => {
    const server = await openJobCard();

    const texts = await recordTextRenders(() => changePrice(server));

    expect(texts.filter((text) => UNCHANGED_TEXTS.includes(text))).toEqual([]);
  });

  test("renders neither the card's layout nor the list's container", async () => {
    const server = await openJobCard();

    expect(await countScrollViewRenders(() => changePrice(server))).toBe(0);
  });
});

test("invoicing after a line change sends the new version and total", async () => {
  const { server } = await renderJobCard(jobCard, {
    role: "front_desk",
    shop: { taxRate: "0.1" },
    records: { partLines: [pads] },
  });
  await receiveLineChange(server, job, { ...pads, unitPrice: "100" });
  const handleRequest = jest.spyOn(server, "handleRequest");

  await pressButton("Job options");
  await pressButton("Invoice job");
  await pressButton("Issue invoice");

  expect(handleRequest.mock.calls.map(([{ body }]) => body)).toContainEqual({
    invoiceId: expect.any(String),
    expectedJobVersion: job.version + 1,
    expectedTotal: "110.00",
  });
});
