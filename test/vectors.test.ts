/** One test per entry of each vector file. The server reads the same files. */
import { deriveOccurrenceId } from "../src/domain/bookingIds";
import { parseDecimalInput } from "../src/domain/decimalInput";
import { calculateLabourMinutes, sumMinutes } from "../src/domain/labour";
import { normalisePhoneNumber } from "../src/domain/phoneNumber";
import { findOperator } from "../src/domain/planLimits";
import { expandRecurrence, type Recurrence } from "../src/domain/recurrence";
import { normaliseRegistration } from "../src/domain/registration";
import { formatReminder } from "../src/domain/sms";
import { convertToLocalTime, convertToTimeMs } from "../src/domain/timeZone";
import { getPhotoKey, getThumbnailKey } from "../src/domain/storageKeys";
import { calculateTotals } from "../src/domain/totals";
import type { Member } from "../src/types/api";
import { buildMember } from "./builders/members";
import decimalInputVectors from "./vectors/decimal-input.json";
import labourMinuteVectors from "./vectors/labour-minutes.json";
import occurrenceIdVectors from "./vectors/occurrence-id.json";
import operatorVectors from "./vectors/operator.json";
import phoneNumberVectors from "./vectors/phone-number.json";
import recurrenceVectors from "./vectors/recurrence.json";
import registrationVectors from "./vectors/registration.json";
import reminderTextVectors from "./vectors/reminder-text.json";
import storageKeyVectors from "./vectors/storage-keys.json";
import totalVectors from "./vectors/totals.json";

function getCurrencyDigits(currency: string): number {
  const format = new Intl.NumberFormat("en", { style: "currency", currency });
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}

test.each(totalVectors)("totals: $name", ({ input, expected }) => {
  const rates = { ...input, currencyDigits: getCurrencyDigits(input.currency) };
  const entries = input.labourMinutes.map((minutes) => ({ minutes }));

  expect(calculateTotals(rates, input.parts, sumMinutes(entries))).toEqual(
    expected,
  );
});

test.each(registrationVectors)("registration: $name", ({ input, expected }) => {
  expect(normaliseRegistration(input)).toBe(expected);
});

test.each(reminderTextVectors)(
  "reminder-text: $name",
  ({ input, expected }) => {
    expect(formatReminder(input)).toBe(expected);
  },
);

test.each(storageKeyVectors)("storage-keys: $name", ({ input, expected }) => {
  const { shopId, photoId } = input;

  expect(getPhotoKey(shopId, photoId)).toBe(expected.photoKey);
  expect(getThumbnailKey(shopId, photoId)).toBe(expected.thumbnailKey);
});

test.each(decimalInputVectors)(
  "decimal-input: $name",
  ({ input, expected }) => {
    expect(parseDecimalInput(input.text, input.locale)).toBe(expected);
  },
);

test.each(labourMinuteVectors)(
  "labour-minutes: $name",
  ({ input, expected }) => {
    expect(calculateLabourMinutes(input.startedAt, input.endedAt)).toBe(
      expected,
    );
  },
);

test.each(phoneNumberVectors)("phone-number: $name", ({ input, expected }) => {
  expect(normalisePhoneNumber(input.text, input.country)).toBe(expected);
});

test.each(recurrenceVectors)("recurrence: $name", ({ input, expected }) => {
  const localStart = convertToLocalTime(
    Date.parse(`${input.localStart}Z`),
    "UTC",
  );

  const occurrences = expandRecurrence(
    input as Recurrence,
    convertToTimeMs(localStart, input.timeZone),
    input.timeZone,
    {
      startMs: Date.parse(input.windowStart),
      endMs: Date.parse(input.windowEnd),
    },
  );

  expect(occurrences.map(({ startMs }) => startMs)).toEqual(
    expected.map(Date.parse),
  );
});

test.each(occurrenceIdVectors)(
  "occurrence-id: $name",
  ({ input, expected }) => {
    expect(deriveOccurrenceId(input.seriesId, input.originalDate)).toBe(
      expected,
    );
  },
);

test.each(operatorVectors)("operator: $name", ({ input, expected }) => {
  const members = input.map((fields) => buildMember(fields as Partial<Member>));

  expect(findOperator(members)?.id ?? null).toBe(expected);
});
