import type { Expression, ExpressionBuilder, SqlBool } from "kysely";

import { normaliseRegistration } from "../domain/registration";
import { normaliseSearchText } from "../domain/searchText";
import {
  matchPrefix,
  matchSubstring,
  selectJsonValues,
} from "./database/expressions";
import type { DatabaseSchema } from "./database/schema";
import type { ShopServices } from "./shopServices";
import { selectLatestVehicles, type VehicleWithOwner } from "./vehicleService";

const PHONE_PUNCTUATION = /[\s+().-]/g;
// Stored numbers are E.164, which has no leading zeros for a trunk or exit code.
const PHONE_DIGITS = /^0*(\d{3,})$/;

export interface VehicleSummary extends VehicleWithOwner {
  jobCount: number;
  lastJobAt: string | null;
}

function matchSearchText(
  builder: ExpressionBuilder<DatabaseSchema, "vehicles" | "customers">,
  text: string,
): Expression<SqlBool> {
  const searchText = normaliseSearchText(text);
  const registration = normaliseRegistration(text);
  const phoneDigits = PHONE_DIGITS.exec(
    searchText.replace(PHONE_PUNCTUATION, ""),
  )?.[1];
  const matches = [matchSubstring("customers.searchText", searchText)];
  if (registration)
    matches.push(matchPrefix("vehicles.registration", registration));
  if (phoneDigits) matches.push(matchSubstring("customers.phone", phoneDigits));
  return builder.or(matches);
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
  const vehicles = await selectLatestVehicles(services)
    .$if(text.trim() !== "", (query) =>
      query
        .where((builder) => matchSearchText(builder, text))
        .orderBy(
          matchPrefix("vehicles.registration", normaliseRegistration(text)),
          "desc",
        ),
    )
    .orderBy("vehicles.registration")
    .limit(limit)
    .execute();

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
