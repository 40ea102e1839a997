import { screen } from "@testing-library/react-native";

import { buildJobCard } from "../../../../test/builders/jobs";
import type { TestApp } from "../../../../test/renderApp";
import { renderJobCard } from "../../../../test/renderJobCard";
import {
  REVOKED_CATALOGUE_URL,
  UNAVAILABLE_CATALOGUE_URL,
} from "../../../../test/server/routes/catalogueRoutes";
import { fillField, pressButton } from "../../../../test/userActions";
import type { Shop } from "../../../types/api";

async function openAddPart(shop: Partial<Shop> = {}): Promise<TestApp> {
  const app = await renderJobCard(buildJobCard(), {
    shop: { catalogueUrl: "https://parts.invalid", ...shop },
  });
  await pressButton("Add part");
  return app;
}

test("matches show their stock", async () => {
  await openAddPart();

  await fillField("Description", "wiper");

  expect(screen.getByText("9 in stock")).toBeOnTheScreen();
  expect(screen.getByText("No stock")).toBeOnTheScreen();
});

test("a match supplies the description and part number, and no price", async () => {
  const { server } = await openAddPart();
  await fillField("Description", "wiper");

  await pressButton(/600 mm/);
  await pressButton("Add part");

  expect(server.records.listRecords("partLines")).toMatchObject([
    { description: "Wiper blade, 600 mm", partNo: "WI-0600", unitPrice: null },
  ]);
});

test("matches close once the part has a number", async () => {
  await openAddPart();
  await fillField("Description", "wiper");

  await fillField("Part number", "W-1");

  expect(screen.queryByText(/catalogue/)).toBeNull();
});

test("a search without matches says so", async () => {
  await openAddPart();

  await fillField("Description", "turbo");

  expect(screen.getByText("No match in the catalogue.")).toBeOnTheScreen();
});

test("a failing catalogue does not block adding a part", async () => {
  const { server } = await openAddPart({
    catalogueUrl: UNAVAILABLE_CATALOGUE_URL,
  });

  await fillField("Description", "wiper");
  await pressButton("Add part");

  expect(server.records.listRecords("partLines")).toHaveLength(1);
});

test("a revoked key says so", async () => {
  await openAddPart({ catalogueUrl: REVOKED_CATALOGUE_URL });

  await fillField("Description", "wiper");

  expect(screen.getByText(/didn’t accept the shop’s key/)).toBeOnTheScreen();
});

test.each<Partial<Shop>>([{ catalogueUrl: null }, { plan: "free" }])(
  "a shop with %j sees no catalogue",
  async (shop) => {
    await openAddPart(shop);

    await fillField("Description", "wiper");

    expect(screen.queryByText(/catalogue/)).toBeNull();
  },
);
