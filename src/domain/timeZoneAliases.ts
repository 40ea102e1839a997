import { rawTimeZones } from "@vvo/tzdb";

function isTimeZoneSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns a name for `timeZone` that `Intl` accepts. Hermes throws on any name that the
 * system does not list, such as Europe/Kyiv on an Android that has only Europe/Kiev.
 */
export function resolveTimeZoneName(timeZone: string): string {
  if (isTimeZoneSupported(timeZone)) return timeZone;
  const zone = rawTimeZones.find(({ group }) => group.includes(timeZone));
  return zone?.group.find(isTimeZoneSupported) ?? timeZone;
}
