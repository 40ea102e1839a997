import { buildJobCard } from "../../test/builders/jobs";
import { getTimestamp } from "../../test/clock";
import { createTestDevice } from "../../test/createTestDevice";
import { createShopServer } from "../../test/server/createShopServer";
import type { ShopServices } from "./shopServices";
import { listVehicleSummaries } from "./vehicleListService";

const jobCards = [
  buildJobCard({ customer: { name: "Inés O’Kane", phone: "+61491570157" } }),
  buildJobCard({ vehicle: { registration: "KAN482" } }),
  buildJobCard({
    vehicle: {
      registration: "KAN482",
      model: "Prado",
      updatedAt: getTimestamp(),
    },
  }),
];

let services: ShopServices;

beforeEach(async () => {
  const server = createShopServer();
  for (const { records } of jobCards) server.records.saveRecords(records);
  ({ services } = await createTestDevice(server));
});

async function searchRegistrations(text: string): Promise<string[]> {
  const vehicles = await listVehicleSummaries(services, text, 10);
  return vehicles.map(({ registration }) => registration);
}

test.each(["ab-12", "ines", "o'kane", "0491 570", "+61 491", "0157"])(
  "%s finds the vehicle",
  async (text) => {
    expect(await searchRegistrations(text)).toEqual(["AB12CD"]);
  },
);

test("a registration matches only by prefix", async () => {
  expect(await searchRegistrations("12CD")).toEqual([]);
});

test.each(["%", "A_", '"', "-"])("%s is matched literally", async (text) => {
  expect(await searchRegistrations(text)).toEqual([]);
});

test("registration matches precede name matches", async () => {
  expect(await searchRegistrations("kan")).toEqual(["KAN482", "AB12CD"]);
});

test("vehicles with one registration are listed once, with all their jobs", async () => {
  expect(await listVehicleSummaries(services, "KAN482", 10)).toMatchObject([
    { model: "Prado", jobCount: 2 },
  ]);
});

test("a vehicle that matches by registration and by owner is listed once", async () => {
  expect(await searchRegistrations("a")).toEqual(["AB12CD", "KAN482"]);
});
