import { timeZonesNames } from "@vvo/tzdb";

import type { Option } from "../../../components/sheet/OptionSheet";
import { joinDetails } from "../../../utils/formatText";

export function getTimeZoneCity(timeZone: string): string {
  return timeZone.replace(/^.*\//, "").replaceAll("_", " ");
}

/** Includes `currentTimeZone`, which can be an alias that the first device reported. */
export function listTimeZoneOptions(currentTimeZone: string): Option[] {
  return [...new Set([currentTimeZone, ...timeZonesNames])].map((timeZone) => ({
    value: timeZone,
    label: joinDetails(...timeZone.replaceAll("_", " ").split("/").reverse()),
  }));
}
