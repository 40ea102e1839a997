import { buildDynoRun } from "../../test/builders/dynoRuns";
import { buildJob, buildJobCard } from "../../test/builders/jobs";
import { buildVehicle } from "../../test/builders/vehicles";
import { getTimestamp } from "../../test/clock";
import { createTestDevice } from "../../test/createTestDevice";
import { createShopServer } from "../../test/server/createShopServer";
import type { ShopServices } from "./shopServices";
import { findVehicleHistory } from "./vehicleHistoryService";
import { updateVehicle } from "./vehicleService";

const { customer, vehicle, job } = buildJobCard();
const duplicateVehicle = buildVehicle(customer);
const laterJob = buildJob(duplicateVehicle, { createdAt: getTimestamp() });
const records = {
  customers: [customer],
  vehicles: [vehicle, duplicateVehicle],
  jobs: [job, laterJob, buildJob(vehicle, { deletedAt: getTimestamp() })],
  dynoRuns: [
    buildDynoRun(job, { peakPowerKw: "204" }),
    buildDynoRun(laterJob, { peakPowerKw: "99" }),
  ],
};

let services: ShopServices;

beforeEach(async () => {
  const server = createShopServer({ records });
  ({ services } = await createTestDevice(server, "front_desk"));
});

test("the history lists the registration's undeleted jobs, newest first", async () => {
  const history = await findVehicleHistory(services, vehicle.id);

  expect(history?.jobs.map(({ id }) => id)).toEqual([laterJob.id, job.id]);
});

test("the best run is the highest peak power of any job", async () => {
  const history = await findVehicleHistory(services, vehicle.id);

  expect(history?.bestPowerKw).toBe("204");
});

test("a new registration keeps the jobs of duplicate vehicles", async () => {
  await updateVehicle(services, vehicle, { registration: "WRX1" });

  expect(await findVehicleHistory(services, vehicle.id)).toMatchObject({
    vehicle: { registration: "WRX1" },
    jobs: [{ id: laterJob.id }, { id: job.id }],
  });
});
