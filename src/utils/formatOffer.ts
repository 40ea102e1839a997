import type { PlanOffer } from "../types/billing";
import { formatCount } from "./formatText";

const UNIT_NAMES: Record<string, string> = {
  D: "day",
  W: "week",
  M: "month",
  Y: "year",
};

/** For example "$49.00 a month" or "$129.00 every 3 months". */
export function formatOffer({
  displayPrice,
  billingPeriod,
}: PlanOffer): string {
  const [, unitCount, designator = ""] =
    /^P(\d+)([DWMY])$/.exec(billingPeriod) ?? [];
  const unitName = UNIT_NAMES[designator];
  if (!unitName) return `${displayPrice} each billing period`;
  return unitCount === "1"
    ? `${displayPrice} a ${unitName}`
    : `${displayPrice} every ${formatCount(Number(unitCount), unitName)}`;
}
