import { getCountryDataList } from "countries-list";

import type { Shop } from "../types/api";

interface CountryDefaults extends Pick<
  Shop,
  "currency" | "taxName" | "distanceUnit" | "powerUnit"
> {
  /** Null where the rate varies by region, or is not listed here. */
  taxPercent: string | null;
}

const TAXES: Record<string, { name: string; percent: string | null }> = {
  AE: { name: "VAT", percent: "5" },
  AT: { name: "USt.", percent: "20" },
  AU: { name: "GST", percent: "10" },
  BE: { name: "VAT", percent: "21" },
  CA: { name: "GST/HST", percent: null },
  CH: { name: "MWST", percent: "8.1" },
  DE: { name: "MwSt.", percent: "19" },
  DK: { name: "Moms", percent: "25" },
  ES: { name: "IVA", percent: "21" },
  FR: { name: "TVA", percent: "20" },
  GB: { name: "VAT", percent: "20" },
  IE: { name: "VAT", percent: "13.5" },
  IN: { name: "GST", percent: "18" },
  IT: { name: "IVA", percent: "22" },
  JP: { name: "Consumption tax", percent: "10" },
  MX: { name: "IVA", percent: "16" },
  NL: { name: "BTW", percent: "21" },
  NO: { name: "MVA", percent: "25" },
  NZ: { name: "GST", percent: "15" },
  PL: { name: "VAT", percent: "23" },
  PT: { name: "IVA", percent: "23" },
  SE: { name: "Moms", percent: "25" },
  SG: { name: "GST", percent: "9" },
  US: { name: "Sales tax", percent: null },
  ZA: { name: "VAT", percent: "15" },
};

const IMPERIAL_UNIT_COUNTRIES = ["GB", "US"];

// `localeCompare` would create a collator for each comparison.
const NAME_COLLATOR = new Intl.Collator("en");

export const COUNTRIES = getCountryDataList()
  .filter((country) => country.currency.length > 0)
  .sort((left, right) => NAME_COLLATOR.compare(left.name, right.name));

export const CURRENCY_CODES = [
  ...new Set(COUNTRIES.flatMap((country) => country.currency)),
].sort();

/** Suggests a new shop's settings from its ISO 3166-1 alpha-2 `countryCode`. */
export function getCountryDefaults(countryCode: string): CountryDefaults {
  const country = COUNTRIES.find(({ iso2 }) => iso2 === countryCode);
  const isImperial = IMPERIAL_UNIT_COUNTRIES.includes(countryCode);
  return {
    currency: country?.currency[0] ?? "",
    taxName: TAXES[countryCode]?.name ?? "Tax",
    taxPercent: TAXES[countryCode]?.percent ?? null,
    distanceUnit: isImperial ? "mi" : "km",
    powerUnit: isImperial ? "hp" : "kw",
  };
}
