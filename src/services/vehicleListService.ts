import { normaliseSearchText } from "../domain/searchText";
import { matchSubstring, selectJsonValues } from "./database/expressions";
import type { ShopServices } from "./shopServices";
import {
  matchLatestVehicle,
  OWNER_COLUMNS,
  searchVehiclesByRegistration,
  selectLatestVehicles,
  type VehicleWithOwner,
} from "./vehicleService";

const PHONE_PUNCTUATION = /[\s+().-]/g;
// Stored numbers are E.164, which has no leading zeros for a trunk or exit code.
const PHONE_DIGITS = /^0*(\d{3,})$/;

export interface VehicleSummary extends VehicleWithOwner {
  jobCount: number;
  lastJobAt: string | null;
}

function searchVehiclesByOwner(
  { database }: ShopServices,
  text: string,
  limit: number,
): Promise<VehicleWithOwner[]> {
  const searchText = normaliseSearchText(text);
  const phoneDigits = PHONE_DIGITS.exec(
    searchText.replace(PHONE_PUNCTUATION, ""),
  )?.[1];
  const matches = [matchSubstring("customers.searchText", searchText)];
  if (phoneDigits) matches.push(matchSubstring("customers.phone", phoneDigits));
  return (
    database
      .selectFrom("customers")
      // SQLite keeps the table order of a CROSS JOIN, so it filters customers first.
      .crossJoin("vehicles")
      .whereRef("vehicles.customerId", "=", "customers.id")
      .selectAll("vehicles")
      .select(OWNER_COLUMNS)
      .where((builder) => builder.or(matches))
      .where(matchLatestVehicle)
      .orderBy("customers.searchText")
      .orderBy("vehicles.registration")
      .limit(limit)
      .execute()
  );
}

async function searchVehicles(
  services: ShopServices,
  text: string,
  limit: number,
): Promise<VehicleWithOwner[]> {
  if (text.trim() === "") {
    return selectLatestVehicles(services)
      .orderBy("vehicles.registration")
      .limit(limit)
      .execute();
  }
  const matches = [
    ...(await searchVehiclesByRegistration(services, text, limit)),
    ...(await searchVehiclesByOwner(services, text, limit)),
  ];
  const matchesById = new Map(matches.map((vehicle) => [vehicle.id, vehicle]));
  return [...matchesById.values()].slice(0, limit);
}

/**
 * Lists the vehicles whose registration starts with `text`, then those whose owner's
 * name or phone number contains it. Blank `text` matches every vehicle.
 */
export async function listVehicleSummaries(
  services: ShopServices,
  text: string,
  limit: number,
): Promise<VehicleSummary[]> {
  const vehicles = await searchVehicles(services, text, limit);
  const registrations = vehicles.map(({ registration }) => registration);
  const jobStatistics = await services.database
    .selectFrom("vehicles")
    .innerJoin("jobs", "jobs.vehicleId", "vehicles.id")
    .select(({ fn }) => [
      "registration",
      fn.countAll<number>().as("jobCount"),
      fn.max("jobs.createdAt").as("lastJobAt"),
    ])
    .where("registration", "in", selectJsonValues(registrations))
    .where("jobs.deletedAt", "is", null)
    .groupBy("registration")
    .execute();

  const statisticsByRegistration = new Map(
    jobStatistics.map((row) => [row.registration, row]),
  );
  return vehicles.map((vehicle) => ({
    ...vehicle,
    jobCount: 0,
    lastJobAt: null,
    ...statisticsByRegistration.get(vehicle.registration),
  }));
}
