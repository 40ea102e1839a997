import { selectJsonValues } from "./database/expressions";
import { sql } from "./database/kysely";
import type { RejectedMutation } from "./database/schema";
import type { ShopServices } from "./shopServices";

export interface RejectedMutationDetails extends RejectedMutation {
  registration: string | null;
}

/** Lists rejected mutations in the order in which they were made. */
export function listRejectedMutations({
  database,
}: ShopServices): Promise<RejectedMutationDetails[]> {
  // A job that was itself rejected has no row, but its record names the vehicle.
  const vehicleId = sql<string>`coalesce(jobs.vehicleId, record ->> 'vehicleId')`;
  return database
    .selectFrom("rejectedMutations")
    .leftJoin("jobs", "jobs.id", "rejectedMutations.jobId")
    .leftJoin("vehicles", (join) => join.on("vehicles.id", "=", vehicleId))
    .selectAll("rejectedMutations")
    .select("registration")
    .orderBy(sql`rejectedMutations.rowid`)
    .execute();
}

export async function dismissRejectedMutations(
  { database, replica }: ShopServices,
  rejections: readonly RejectedMutation[],
): Promise<void> {
  const ids = rejections.map(({ id }) => id);
  await database
    .deleteFrom("rejectedMutations")
    .where("id", "in", selectJsonValues(ids))
    .execute();
  replica.tableChanges.emitEvent(["rejectedMutations"]);
}

/** Queues the same changes again, as new mutations. After a crash, start-up completes the dismissal. */
export async function retryRejectedMutations(
  services: ShopServices,
  rejections: readonly RejectedMutation[],
): Promise<void> {
  await services.replica.enqueueMutations(
    ...rejections.map(({ mutation }) => mutation),
  );
  await dismissRejectedMutations(services, rejections);
}
