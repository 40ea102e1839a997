/**
 * Yup schemas that read typed text into API values. Blank text becomes null, and
 * `.required()` refuses it. The limits are those of the server's schemas.
 */
import Big from "big.js";
import { number, type NumberSchema, string, type StringSchema } from "yup";

import { parseDecimalInput } from "./decimalInput";
import { normalisePhoneNumber } from "./phoneNumber";
import { MAX_REGISTRATION_LENGTH, normaliseRegistration } from "./registration";

const PLAIN_DECIMAL = /^\d+(\.\d+)?$/;
const FIRST_MODEL_YEAR = 1886;

type TextSchema = StringSchema<string | null>;

function createTextSchema(maxLength: number): TextSchema {
  return string()
    .transform(
      (text: string | null) => text?.replaceAll("\0", "").trim() || null,
    )
    .nullable()
    .defined()
    .max(maxLength, `Keep this to ${maxLength} characters or fewer.`);
}

export const shortTextSchema = createTextSchema(200);
export const longTextSchema = createTextSchema(5000);

export const emailSchema = createTextSchema(254).matches(
  /^[^@\s]+@[^@\s]+\.[^@\s]+$/,
  "Enter an e-mail address like name@example.com.",
);

export const registrationSchema = string()
  .transform(normaliseRegistration)
  .required("Enter the registration.")
  .max(
    MAX_REGISTRATION_LENGTH,
    `A registration has at most ${MAX_REGISTRATION_LENGTH} characters.`,
  );

export function createPhoneSchema(country: string): TextSchema {
  return shortTextSchema
    .transform(
      (text: string | null) =>
        text && (normalisePhoneNumber(text, country) ?? text),
    )
    .test(
      "phoneNumber",
      "Check this phone number, including its area code.",
      (text) => !text || normalisePhoneNumber(text, country) !== null,
    );
}

interface DecimalLimits {
  max: string;
  maxDecimalPlaces: number;
  isZeroAllowed: boolean;
}

function findDecimalError(text: string, limits: DecimalLimits): string | null {
  if (/^[-−]/.test(text)) return "This can’t be negative.";
  if (!PLAIN_DECIMAL.test(text)) return "Enter a number.";
  const value = Big(text);
  if (value.eq(0) && !limits.isZeroAllowed) return "Enter more than 0.";
  if (value.gt(limits.max)) return `Enter ${limits.max} or less.`;
  if (value.round(limits.maxDecimalPlaces).eq(value)) return null;
  return limits.maxDecimalPlaces === 0
    ? "Enter a whole number."
    : `Use at most ${limits.maxDecimalPlaces} decimal places.`;
}

export function createDecimalSchema(
  locale: string,
  limits: DecimalLimits,
): TextSchema {
  return shortTextSchema
    .transform(
      (text: string | null) =>
        text && (parseDecimalInput(text, locale) ?? text),
    )
    .test("decimal", (text, { createError }) => {
      const message = text && findDecimalError(text, limits);
      return message ? createError({ message }) : true;
    });
}

export function createMoneySchema(locale: string): TextSchema {
  return createDecimalSchema(locale, {
    max: "999999999",
    maxDecimalPlaces: 3,
    isZeroAllowed: true,
  });
}

export function createQuantitySchema(locale: string): TextSchema {
  return createDecimalSchema(locale, {
    max: "99999",
    maxDecimalPlaces: 3,
    isZeroAllowed: false,
  });
}

export function createPercentSchema(locale: string): TextSchema {
  return createDecimalSchema(locale, {
    max: "100",
    maxDecimalPlaces: 3,
    isZeroAllowed: true,
  }).transform((text: string | null) =>
    text?.endsWith("%")
      ? (parseDecimalInput(text.slice(0, -1), locale) ?? text)
      : text,
  );
}

/** In a whole number, a separator before three digits can only be grouping. */
export const wholeNumberSchema = number()
  .transform((_, text: string) => {
    const digits = text
      .normalize("NFKC")
      .trim()
      .replace(/[.,'’ ](?=(\d{2},)*\d{3}\b)/g, "");
    if (digits === "") return null;
    return /^\d+$/.test(digits) ? Number(digits) : NaN;
  })
  .nullable()
  .defined()
  .typeError("Enter a whole number.");

export const odometerSchema = wholeNumberSchema.max(
  5_000_000,
  "That reading is too high. Check the odometer.",
);

export function createModelYearSchema(
  currentYear: number,
): NumberSchema<number | null> {
  const maxYear = currentYear + 2;
  const message = `Enter a year from ${FIRST_MODEL_YEAR} to ${maxYear}.`;
  return wholeNumberSchema.min(FIRST_MODEL_YEAR, message).max(maxYear, message);
}
