import type { LabourEntry, MutationInput } from "../types/api";
import type { ShopServices } from "./shopServices";
import { getDefaultEndTimeMs } from "./timerEndTime";

export interface RunningTimer extends LabourEntry {
  registration: string;
}

/** Finds the signed-in member's running timer. */
export async function findRunningTimer({
  database,
  memberId,
}: ShopServices): Promise<RunningTimer | null> {
  const timer = await database
    .selectFrom("labourEntries")
    .innerJoin("jobs", "jobs.id", "labourEntries.jobId")
    .innerJoin("vehicles", "vehicles.id", "jobs.vehicleId")
    .selectAll("labourEntries")
    .select("registration")
    .where("memberId", "=", memberId)
    .where("endedAt", "is", null)
    .where("jobs.deletedAt", "is", null)
    .orderBy("startedAt", "desc")
    .executeTakeFirst();
  return timer ?? null;
}

export function buildStopMutation(
  services: ShopServices,
  timer: LabourEntry,
  endTimeMs: number = getDefaultEndTimeMs(services, timer),
): MutationInput {
  const endedAt = new Date(endTimeMs).toISOString();
  return { type: "labourEntry.stop", recordId: timer.id, fields: { endedAt } };
}

/** Starts a timer on the job, stopping any other that the member has running. */
export function startTimer(
  services: ShopServices,
  jobId: string,
): Promise<void> {
  return services.timerMutex.runExclusive(() => switchTimer(services, jobId));
}

async function switchTimer(
  services: ShopServices,
  jobId: string,
): Promise<void> {
  const { adapters, clock, replica } = services;
  const runningTimer = await findRunningTimer(services);
  if (runningTimer?.jobId === jobId) return;
  const stopMutations = runningTimer
    ? [buildStopMutation(services, runningTimer)]
    : [];
  const recordId = adapters.device.generateUuid();
  const startedAt = clock.getTimestamp();
  await clock.pinTimerOffset(recordId);
  await replica.enqueueMutations(...stopMutations, {
    type: "labourEntry.start",
    recordId,
    fields: { jobId, startedAt },
  });
}

/** Stops `timer` at `endTimeMs`, or now. */
export async function stopTimer(
  services: ShopServices,
  timer: LabourEntry,
  endTimeMs?: number,
): Promise<void> {
  return services.replica.enqueueMutations(
    buildStopMutation(services, timer, endTimeMs),
  );
}
