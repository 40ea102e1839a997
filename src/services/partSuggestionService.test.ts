import { buildPartLine } from "../../test/builders/jobLines";
import { buildJobCard } from "../../test/builders/jobs";
import { flushPromises, getTimestamp } from "../../test/clock";
import { createTestDevice } from "../../test/createTestDevice";
import { createShopServer } from "../../test/server/createShopServer";
import type { PartLine } from "../types/api";
import { deleteLine } from "./jobLineService";
import { updatePartLine } from "./partLineService";
import {
  findLastPrice,
  listPartSuggestions,
  type PartSuggestion,
} from "./partSuggestionService";
import type { ShopServices } from "./shopServices";

const current = buildJobCard();
// A second vehicle record with the same registration.
const earlier = buildJobCard();
const unrelated = buildJobCard({ vehicle: { registration: "ZZ99ZZ" } });

async function createServices(...partLines: PartLine[]): Promise<ShopServices> {
  const server = createShopServer({ records: { partLines } });
  for (const { records } of [current, earlier, unrelated])
    server.records.saveRecords(records);
  return (await createTestDevice(server, "front_desk")).services;
}

function buildShopLine(overrides: Partial<PartLine> = {}): PartLine {
  return buildPartLine(unrelated.job, overrides);
}

function listSuggestions(
  services: ShopServices,
  searchText = "",
): Promise<PartSuggestion[]> {
  return listPartSuggestions(services, {
    jobId: current.job.id,
    searchText,
    limit: 4,
  });
}

describe("listPartSuggestions", () => {
  test("lists the registration's parts, then the shop's by use", async () => {
    const services = await createServices(
      buildShopLine({ description: "Air filter" }),
      buildShopLine({ description: "Coolant" }),
      buildShopLine({ description: "coolant" }),
      buildPartLine(earlier.job, { description: "Wiper" }),
    );

    expect(await listSuggestions(services)).toMatchObject([
      { description: "Wiper", source: "vehicle" },
      { description: "Coolant", useCount: 2 },
      { description: "Air filter", useCount: 1 },
    ]);
  });

  test("omits the job's own parts before typing", async () => {
    const services = await createServices(buildPartLine(current.job));

    expect(await listSuggestions(services)).toEqual([]);
  });

  test.each([
    ["FILTER", 1],
    ["öl", 1],
    ["heavy filter", 1],
    ["of-11", 1],
    ["filter light", 0],
    ["%", 0],
    ["_", 0],
    ["'", 0],
  ])("searchText=%j has %d matches", async (searchText, expectedCount) => {
    const services = await createServices(
      buildShopLine({ description: "Ölfilter, heavy duty", partNo: "OF-1182" }),
    );

    expect(await listSuggestions(services, searchText)).toHaveLength(
      expectedCount,
    );
  });

  test("counts a renamed line once, under its new description", async () => {
    const line = buildShopLine();
    const services = await createServices(line);

    await updatePartLine(services, line.id, { description: "Rotor" });
    await flushPromises();

    expect(await listSuggestions(services)).toMatchObject([
      { description: "Rotor", useCount: 1 },
    ]);
  });

  test("omits a deleted line", async () => {
    const line = buildShopLine();
    const services = await createServices(line);

    await deleteLine(services, "partLine", line.id);

    expect(await listSuggestions(services)).toEqual([]);
  });

  test("counts a line once after a sync reset", async () => {
    const services = await createServices(buildShopLine());

    await services.replica.resetRecords();
    await services.syncEngine.syncNow();

    expect(await listSuggestions(services)).toMatchObject([{ useCount: 1 }]);
  });
});

describe("findLastPrice", () => {
  const part = { description: "brake pads", partNo: null };

  test("uses the newest priced line, in any arrival order", async () => {
    const services = await createServices(
      buildShopLine({ unitPrice: "95", createdAt: getTimestamp(-2000) }),
      buildShopLine({ unitPrice: "80", createdAt: getTimestamp(-3000) }),
      buildShopLine({ unitPrice: null, createdAt: getTimestamp(-1000) }),
    );

    expect(await findLastPrice(services, part)).toBe("95");
  });

  test("ignores a different part number", async () => {
    const services = await createServices(
      buildShopLine({ partNo: "BP-1", unitPrice: "95" }),
    );

    expect(
      await findLastPrice(services, { ...part, partNo: "BP-2" }),
    ).toBeNull();
  });

  describe("with two priced lines", () => {
    const newest = buildShopLine({
      unitPrice: "950",
      createdAt: getTimestamp(-1000),
    });
    const previous = buildShopLine({
      unitPrice: "95",
      createdAt: getTimestamp(-2000),
    });

    test("uses the previous price once the newest line is deleted", async () => {
      const services = await createServices(previous, newest);

      await deleteLine(services, "partLine", newest.id);

      expect(await findLastPrice(services, part)).toBe("95");
    });

    test("uses the previous price once the newest line is unpriced", async () => {
      const services = await createServices(previous, newest);

      await updatePartLine(services, newest.id, { unitPrice: null });

      expect(await findLastPrice(services, part)).toBe("95");
    });
  });

  test("ignores the price of a deleted line", async () => {
    const line = buildShopLine({ unitPrice: "950" });
    const services = await createServices(line);

    await deleteLine(services, "partLine", line.id);

    expect(await findLastPrice(services, part)).toBeNull();
  });
});
