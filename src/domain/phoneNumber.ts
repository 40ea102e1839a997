import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from "libphonenumber-js";

/** Returns `text` as E.164, or null if it cannot be a number dialled from `country`. */
export function normalisePhoneNumber(
  text: string,
  country: string,
): string | null {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Formats an E.164 number as it is written in `country`. */
export function formatPhoneNumber(e164: string, country: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164);
  if (!phoneNumber) return e164;
  const nationalText = phoneNumber.formatNational();
  const isDomestic = normalisePhoneNumber(nationalText, country) === e164;
  return isDomestic ? nationalText : phoneNumber.formatInternational();
}
