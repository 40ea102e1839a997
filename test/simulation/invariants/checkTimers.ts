import type { LabourEntry, Schemas } from "../../../src/types/api";
import { getTimestamp, HOUR_MS } from "../../clock";

export function checkTimers(
  entries: readonly LabourEntry[],
  acceptedStops: readonly Schemas["StopTimer"][],
): void {
  const runningMemberIds = entries
    .filter(({ endedAt }) => !endedAt)
    .map(({ memberId }) => memberId);
  expect(runningMemberIds).toEqual([...new Set(runningMemberIds)]);

  for (const timer of entries.filter(({ source }) => source === "timer")) {
    const stopTimestamps = acceptedStops
      .filter(({ recordId }) => recordId === timer.id)
      .map(({ fields }) => fields.endedAt);
    if (!isEndValid(timer, stopTimestamps)) {
      throw new Error(
        `Invalid endedAt: ${JSON.stringify({ timer, stopTimestamps })}`,
      );
    }
  }
}

/** A timer ends no later than any of its stops, and only a stop can end it in the future. */
function isEndValid(
  { startedAt, endedAt }: LabourEntry,
  stopTimestamps: readonly string[],
): boolean {
  if (endedAt === null) return stopTimestamps.length === 0;
  if (endedAt === startedAt) return true;
  if (stopTimestamps.some((timestamp) => timestamp < endedAt)) return false;
  const futureTimestamp = getTimestamp(HOUR_MS);
  const extendsIntoFuture =
    startedAt < futureTimestamp && endedAt > futureTimestamp;
  return !extendsIntoFuture || stopTimestamps.includes(endedAt);
}
