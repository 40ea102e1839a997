/** Rules for the fields that shop creation and Settings share. */
import Big from "big.js";
import { object, type ObjectSchema, string } from "yup";

import {
  createMoneySchema,
  createPercentSchema,
  shortTextSchema,
} from "./fieldSchemas";

type Rates = Record<"currency" | "labourRate" | "taxPercent", string>;

export const shopNameSchema = shortTextSchema.required(
  "Enter your shop’s name.",
);

export function createRatesSchema(locale: string): ObjectSchema<Rates> {
  return object({
    currency: string().required("Choose a currency."),
    labourRate: createMoneySchema(locale).required("Enter your hourly rate."),
    taxPercent: createPercentSchema(locale).required(
      "Enter the rate, or 0 for none.",
    ),
  });
}

export function convertPercentToFraction(percent: string): string {
  return Big(percent).div(100).toFixed();
}

export function convertFractionToPercent(fraction: string): string {
  return Big(fraction).times(100).toFixed();
}
