import Big from "big.js";

import type { PartLine, Shop, Totals } from "../types/api";

type Rates = Pick<Shop, "currencyDigits" | "labourRate" | "taxRate">;
type PartFigures = Pick<PartLine, "qty" | "unitPrice">;

function roundMoney(amount: Big, currencyDigits: number): Big {
  return amount.round(currencyDigits, Big.roundHalfUp);
}

/** Returns null for an unpriced line. */
export function calculateLineAmount(
  { qty, unitPrice }: PartFigures,
  currencyDigits: number,
): string | null {
  if (unitPrice === null) return null;
  return roundMoney(Big(qty).times(unitPrice), currencyDigits).toFixed(
    currencyDigits,
  );
}

/** Rounds each part line, the summed labour and the tax once, so that the figures add up. */
export function calculateTotals(
  { currencyDigits, labourRate, taxRate }: Rates,
  partLines: readonly PartFigures[],
  labourMinutes: number,
): Totals {
  const parts = partLines.reduce(
    (sum, line) => sum.plus(calculateLineAmount(line, currencyDigits) ?? 0),
    Big(0),
  );
  const labour = roundMoney(
    Big(labourRate).times(labourMinutes).div(60),
    currencyDigits,
  );
  const subtotal = parts.plus(labour);
  const tax = roundMoney(subtotal.times(taxRate), currencyDigits);
  return {
    parts: parts.toFixed(currencyDigits),
    labour: labour.toFixed(currencyDigits),
    subtotal: subtotal.toFixed(currencyDigits),
    tax: tax.toFixed(currencyDigits),
    total: subtotal.plus(tax).toFixed(currencyDigits),
  };
}

export function countUnpricedLines(partLines: readonly PartFigures[]): number {
  return partLines.filter((line) => line.unitPrice === null).length;
}
