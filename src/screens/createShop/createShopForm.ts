import { type InferType, string } from "yup";

import { COUNTRIES, getCountryDefaults } from "../../domain/countries";
import { formatDecimalInput } from "../../domain/decimalInput";
import {
  convertPercentToFraction,
  createRatesSchema,
  shopNameSchema,
} from "../../domain/shopFields";
import { ownNameSchema } from "../../domain/teamSchemas";
import type { Device } from "../../types/adapters";
import type { Account, Schemas } from "../../types/api";

type CountryValues = Record<"country" | "currency" | "taxPercent", string>;
type ShopFormValues = CountryValues &
  Record<"name" | "adminName" | "labourRate", string>;

export function createShopSchema(locale: string) {
  return createRatesSchema(locale).shape({
    name: shopNameSchema,
    adminName: ownNameSchema,
    country: string().required("Choose a country."),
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
  const taxRate = convertPercentToFraction(taxPercent);
  return { ...fields, taxRate, taxName, distanceUnit, powerUnit, timeZone };
}
