import { currencies } from "countries-list/currencies";

import { COUNTRIES, CURRENCY_CODES } from "../domain/countries";

export const COUNTRY_OPTIONS = COUNTRIES.map(({ iso2, name }) => ({
  value: iso2,
  label: name,
}));

export const CURRENCY_OPTIONS = CURRENCY_CODES.map((code) => ({
  value: code,
  label: `${code} · ${currencies[code].name}`,
}));
