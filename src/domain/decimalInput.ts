// A currency symbol, with any country prefix such as the "NZ" of "NZ$".
const OUTER_CURRENCY_SYMBOL = /^[A-Z]{0,2}\p{Sc}|\p{Sc}$/u;
const GROUP_SEPARATORS = /[.,' ]/g;
// Groups of three, or of two before the last, as in India. One separator throughout.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(\d{2,3}\1)*\d{3}$/;
const LONE_SEPARATOR = /^\d+([.,])\d+$/;

function getDecimalSeparator(locale: string): "." | "," {
  return (0.5).toLocaleString(locale).includes(",") ? "," : ".";
}

/**
 * Reads a typed non-negative number as a plain decimal string, or returns null.
 * Either decimal separator is accepted; `locale` decides only the case "1,250".
 */
export function parseDecimalInput(text: string, locale: string): string | null {
  const numberText = text
    .normalize("NFKC")
    .replace(/’/g, "'")
    .trim()
    .replace(OUTER_CURRENCY_SYMBOL, "")
    .trim();
  const loneSeparator = LONE_SEPARATOR.exec(numberText)?.[1];
  const integer = parseInteger(numberText);
  if (integer !== null && loneSeparator !== getDecimalSeparator(locale)) {
    return integer;
  }

  const [, integerText = "", separator, fraction] =
    /^(.*)([.,])(\d*)$/.exec(numberText) ?? [];
  if (!separator || integerText.includes(separator)) return null;
  if (!fraction) return parseInteger(integerText);
  const integerPart = parseInteger(integerText || "0");
  return integerPart === null ? null : `${integerPart}.${fraction}`;
}

function parseInteger(text: string): string | null {
  if (!/^\d+$/.test(text) && !GROUPED_INTEGER.test(text)) return null;
  return text.replace(GROUP_SEPARATORS, "").replace(/^0+(?=\d)/, "");
}

/** The inverse of `parseDecimalInput`, for a field's initial text. */
export function formatDecimalInput(decimal: string, locale: string): string {
  return decimal.replace(".", getDecimalSeparator(locale));
}
