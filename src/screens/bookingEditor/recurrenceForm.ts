import { type InferType, mixed, object, string } from "yup";

import { wholeNumberSchema } from "../../domain/fieldSchemas";
import { addMonths, type LocalDate } from "../../domain/localDate";
import type { Recurrence } from "../../domain/recurrence";
import { getLocalDate } from "../../domain/timeZone";

const MAX_INTERVAL = 52;
const MAX_OCCURRENCE_COUNT = 999;
const DEFAULT_INTERVAL = 2;
const DEFAULT_OCCURRENCE_COUNT = 6;
const DEFAULT_SERIES_MONTH_COUNT = 3;

export interface RecurrenceValues {
  repeatKind: "none" | "weekly" | "everyNWeeks" | "monthly";
  interval: string;
  endKind: "never" | "date" | "count";
  endDate: LocalDate;
  occurrenceCount: string;
}

export const RECURRENCE_FIELD_NAMES: readonly string[] = [
  "repeatKind",
  "interval",
  "endKind",
  "endDate",
  "occurrenceCount",
] satisfies (keyof RecurrenceValues)[];

function getRepeatKind(
  recurrence: Recurrence | null,
): RecurrenceValues["repeatKind"] {
  if (!recurrence) return "none";
  if (recurrence.frequency === "monthly") return "monthly";
  return recurrence.interval === 1 ? "weekly" : "everyNWeeks";
}

function getEndKind(
  recurrence: Recurrence | null,
): RecurrenceValues["endKind"] {
  if (recurrence?.endDate) return "date";
  return recurrence?.occurrenceCount ? "count" : "never";
}

export function buildRecurrenceValues(
  recurrence: Recurrence | null,
  startDate: LocalDate,
): RecurrenceValues {
  return {
    repeatKind: getRepeatKind(recurrence),
    interval: String(Math.max(recurrence?.interval ?? 0, DEFAULT_INTERVAL)),
    endKind: getEndKind(recurrence),
    endDate:
      recurrence?.endDate ?? addMonths(startDate, DEFAULT_SERIES_MONTH_COUNT),
    occurrenceCount: String(
      recurrence?.occurrenceCount ?? DEFAULT_OCCURRENCE_COUNT,
    ),
  };
}

function createCountSchema(max: number) {
  const message = `Enter a number from 1 to ${max}.`;
  return wholeNumberSchema.required(message).min(1, message).max(max, message);
}

/** A hidden field keeps its text and is not validated. */
const createHiddenFieldSchema = () => mixed();

/** `originalRecurrence` exempts an unchanged end date, past which one occurrence may move. */
export function createRecurrenceSchema(
  timeZone: string,
  originalRecurrence: Recurrence | null,
) {
  function isEndDateValid(
    values: RecurrenceValues & { start: string },
  ): boolean {
    const { repeatKind, interval, endKind, endDate, start } = values;
    if (repeatKind === "none" || endKind !== "date") return true;
    const isUnchanged =
      endDate === originalRecurrence?.endDate &&
      repeatKind === getRepeatKind(originalRecurrence) &&
      (repeatKind !== "everyNWeeks" ||
        Number(interval) === originalRecurrence.interval);
    return isUnchanged || endDate >= getLocalDate(start, timeZone);
  }

  return object({
    start: string().required(),
    repeatKind: string<RecurrenceValues["repeatKind"]>().required(),
    interval: createCountSchema(MAX_INTERVAL).when("repeatKind", {
      is: "everyNWeeks",
      otherwise: createHiddenFieldSchema,
    }),
    endKind: string<RecurrenceValues["endKind"]>().required(),
    endDate: string()
      .required()
      .test(
        "endDate",
        "Choose a date on or after the start.",
        (_, { parent }) => isEndDateValid(parent),
      ),
    occurrenceCount: createCountSchema(MAX_OCCURRENCE_COUNT).when(
      ["repeatKind", "endKind"],
      {
        is: (repeatKind: string, endKind: string) =>
          repeatKind !== "none" && endKind === "count",
        otherwise: createHiddenFieldSchema,
      },
    ),
  });
}

export function buildRecurrence({
  repeatKind,
  interval,
  endKind,
  endDate,
  occurrenceCount,
}: InferType<ReturnType<typeof createRecurrenceSchema>>): Recurrence | null {
  if (repeatKind === "none") return null;
  return {
    frequency: repeatKind === "monthly" ? "monthly" : "weekly",
    interval: repeatKind === "everyNWeeks" ? interval : 1,
    occurrenceCount: endKind === "count" ? occurrenceCount : null,
    endDate: endKind === "date" ? endDate : null,
  };
}
