import Big from "big.js";
import { object, string } from "yup";

import {
  createDecimalSchema,
  shortTextSchema,
  wholeNumberSchema,
} from "../../../domain/fieldSchemas";
import type { LabourEntry } from "../../../types/api";

// Together these stay within the server's limit of 60,000 minutes.
const MAX_HOURS = 900;
const MAX_MINUTES = 999;

export type LabourEntryValues = Record<
  "hours" | "minutes" | "note" | "memberId",
  string
>;

/** Hours may be decimal, as in 1.5. A running timer needs no duration. */
export function createLabourEntrySchema(
  locale: string,
  isDurationRequired: boolean,
) {
  return object({
    hours: createDecimalSchema(locale, {
      max: String(MAX_HOURS),
      maxDecimalPlaces: 2,
      isZeroAllowed: true,
    }),
    minutes: wholeNumberSchema
      .max(MAX_MINUTES, `Enter ${MAX_MINUTES} or less.`)
      .test(
        "duration",
        "Enter how long it took.",
        (minutes, { parent }) =>
          !isDurationRequired || Boolean(minutes) || Number(parent.hours) !== 0,
      ),
    note: shortTextSchema,
    memberId: string().required(),
  });
}

export function getDurationValues(
  totalMinutes: number,
): Pick<LabourEntryValues, "hours" | "minutes"> {
  return {
    hours: String(Math.floor(totalMinutes / 60) || ""),
    minutes: String(totalMinutes % 60 || ""),
  };
}

export function getInitialValues(
  entry: LabourEntry | undefined,
  defaultMemberId: string,
): LabourEntryValues {
  return {
    ...getDurationValues(entry?.minutes ?? 0),
    note: entry?.note ?? "",
    memberId: entry?.memberId ?? defaultMemberId,
  };
}

export function calculateTotalMinutes(
  hours: string | null,
  minutes: number | null,
): number {
  return Big(hours ?? 0)
    .times(60)
    .plus(minutes ?? 0)
    .round(0, Big.roundUp)
    .toNumber();
}
