/** The lines of a job card. Their author is `MEMBERS.mechanic` by default. */
import type { Job, LabourEntry, Note, PartLine } from "../../src/types/api";
import { getTimestamp, HOUR_MS } from "../clock";
import { buildCommonFields } from "./commonFields";
import { MEMBERS } from "./members";

const AUTHOR_ID = MEMBERS.mechanic.id;

export function buildLineFields(job: Job) {
  return { ...buildCommonFields(), jobId: job.id, createdBy: AUTHOR_ID };
}

export function buildPartLine(
  job: Job,
  overrides: Partial<PartLine> = {},
): PartLine {
  return {
    ...buildLineFields(job),
    description: "Brake pads",
    partNo: null,
    qty: "1",
    unitPrice: null,
    addedBy: AUTHOR_ID,
    ...overrides,
  };
}

export function buildLabourEntry(
  job: Job,
  overrides: Partial<LabourEntry> = {},
): LabourEntry {
  return {
    ...buildLineFields(job),
    memberId: AUTHOR_ID,
    source: "manual",
    startedAt: getTimestamp(-HOUR_MS),
    endedAt: getTimestamp(),
    minutes: 60,
    note: null,
    ...overrides,
  };
}

export function buildRunningTimer(
  job: Job,
  overrides: Partial<LabourEntry> = {},
): LabourEntry {
  return buildLabourEntry(job, {
    source: "timer",
    endedAt: null,
    minutes: 0,
    ...overrides,
  });
}

export function buildNote(job: Job, overrides: Partial<Note> = {}): Note {
  return {
    ...buildLineFields(job),
    memberId: AUTHOR_ID,
    body: "Rotors are scored",
    ...overrides,
  };
}
