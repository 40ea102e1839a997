import Big from "big.js";

import { sumMinutes } from "../domain/labour";
import type { Customer, Job } from "../types/api";
import { groupBy } from "../utils/groupBy";
import { selectJsonValues } from "./database/expressions";
import type { ShopServices } from "./shopServices";
import { findLatestVehicle, type VehicleWithOwner } from "./vehicleService";

export interface HistoryJob extends Job {
  /** The job's own customer, who may have sold the vehicle since. */
  customerName: string;
  partDescriptions: string[];
  labourMinutes: number;
  peakPowersKw: string[];
}

export interface VehicleHistory {
  vehicle: VehicleWithOwner;
  owner: Customer;
  /** Newest first. */
  jobs: HistoryJob[];
  bestPowerKw: string | null;
}

async function listHistoryJobs(
  { database }: ShopServices,
  registration: string,
): Promise<HistoryJob[]> {
  const vehicleIds = database
    .selectFrom("vehicles")
    .select("id")
    .where("registration", "=", registration);
  const jobs = await database
    .selectFrom("jobs")
    .innerJoin("customers", "customers.id", "jobs.customerId")
    .selectAll("jobs")
    .select("customers.name as customerName")
    .where("jobs.vehicleId", "in", vehicleIds)
    .where("jobs.deletedAt", "is", null)
    .orderBy("jobs.createdAt", "desc")
    .orderBy("jobs.id")
    .execute();

  const jobIds = selectJsonValues(jobs.map(({ id }) => id));
  const partLines = await database
    .selectFrom("partLines")
    .select(["jobId", "description"])
    .where("jobId", "in", jobIds)
    .where("deletedAt", "is", null)
    .orderBy("createdAt")
    .execute();
  const labourEntries = await database
    .selectFrom("labourEntries")
    .select(["jobId", "minutes"])
    .where("jobId", "in", jobIds)
    .where("deletedAt", "is", null)
    .execute();
  const dynoRuns = await database
    .selectFrom("dynoRuns")
    .select(["jobId", "peakPowerKw"])
    .where("jobId", "in", jobIds)
    .where("deletedAt", "is", null)
    .execute();

  const partLinesByJobId = groupBy(partLines, ({ jobId }) => jobId);
  const labourEntriesByJobId = groupBy(labourEntries, ({ jobId }) => jobId);
  const dynoRunsByJobId = groupBy(dynoRuns, ({ jobId }) => jobId);
  return jobs.map((job) => ({
    ...job,
    partDescriptions:
      partLinesByJobId.get(job.id)?.map((line) => line.description) ?? [],
    labourMinutes: sumMinutes(labourEntriesByJobId.get(job.id) ?? []),
    peakPowersKw:
      dynoRunsByJobId.get(job.id)?.map((run) => run.peakPowerKw) ?? [],
  }));
}

/** Loads the jobs of every vehicle that shares the registration of `vehicleId`. */
export async function findVehicleHistory(
  services: ShopServices,
  vehicleId: string,
): Promise<VehicleHistory | null> {
  const vehicle = await findLatestVehicle(services, vehicleId);
  if (!vehicle) return null;
  const owner = await services.database
    .selectFrom("customers")
    .selectAll()
    .where("id", "=", vehicle.customerId)
    .executeTakeFirstOrThrow();
  const jobs = await listHistoryJobs(services, vehicle.registration);
  const [bestPowerKw = null] = jobs
    .flatMap((job) => job.peakPowersKw)
    .sort((left, right) => Big(right).cmp(left));
  return { vehicle, owner, jobs, bestPowerKw };
}
