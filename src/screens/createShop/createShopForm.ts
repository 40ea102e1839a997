import Big from "big.js";
import { type InferType, object, string } from "yup";

import { COUNTRIES, getCountryDefaults } from "../../domain/countries";
import { formatDecimalInput } from "../../domain/decimalInput";
import {
  createMoneySchema,
  createPercentSchema,
  shortTextSchema,
} from "../../domain/fieldSchemas";
import { ownNameSchema } from "../../domain/teamSchemas";
import type { Device } from "../../types/adapters";
import type { Account, Schemas } from "../../types/api";

type CountryValues = Record<"country" | "currency" | "taxPercent", string>;
export type ShopFormValues = CountryValues &
  Record<"name" | "adminName" | "labourRate", string>;

export function createShopSchema(locale: string) {
  return object({
    name: shortTextSchema.required("Enter your shop’s name."),
    adminName: ownNameSchema,
    country: string().required("Choose a country."),
    currency: string().required("Choose a currency."),
    taxPercent: createPercentSchema(locale).required(
      "Enter the rate, or 0 for none.",
    ),
    labourRate: createMoneySchema(locale).required("Enter your hourly rate."),
  });
}

export function getCountryValues(
  country: string,
  locale: string,
): CountryValues {
  const { currency, taxPercent } = getCountryDefaults(country);
  return {
    country,
    currency,
    taxPercent: formatDecimalInput(taxPercent ?? "", locale),
  };
}

export function getInitialValues(
  account: Account,
  device: Device,
): ShopFormValues {
  const country =
    COUNTRIES.find(({ iso2 }) => iso2 === device.regionCode)?.iso2 ?? "";
  return {
    name: "",
    adminName: account.name ?? "",
    labourRate: "",
    ...getCountryValues(country, device.locale),
  };
}

export function buildCreateShopRequest(
  { taxPercent, ...fields }: InferType<ReturnType<typeof createShopSchema>>,
  timeZone: string,
): Schemas["CreateShopRequest"] {
  const { taxName, distanceUnit, powerUnit } = getCountryDefaults(
    fields.country,
  );
  const taxRate = Big(taxPercent).div(100).toFixed();
  return { ...fields, taxRate, taxName, distanceUnit, powerUnit, timeZone };
}
