import type { Role, Vehicle } from "../types/api";

export const ROLE_LABELS: Record<Role, string> = {
  mechanic: "Mechanic",
  front_desk: "Front desk",
  admin: "Admin",
};

/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(" · ");
}

/** Joins names as in "Sam, Mia and Jo". */
export function joinNames(names: readonly string[]): string {
  if (names.length <= 1) return names.join("");
  return `${names.slice(0, -1).join(", ")} and ${names.at(-1)}`;
}

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats as "25 min", "2 h" or "1 h 5 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats as "0:42:17". */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, "0");
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return `${hours}:${minutes}:${seconds}`;
}

function splitName(name: string): { firstName: string; lastInitial: string } {
  const [firstName = "", ...otherNames] = name.split(/\s+/);
  const [lastInitial = ""] = otherNames.at(-1) ?? "";
  return { firstName, lastInitial };
}

export function getFirstName(name: string): string {
  return splitName(name).firstName;
}

/** Formats "Sam Kowalski" as "Sam K.". */
export function abbreviateName(name: string): string {
  const { firstName, lastInitial } = splitName(name);
  return lastInitial ? `${firstName} ${lastInitial}.` : firstName;
}

export function getInitials(name: string): string {
  const { firstName, lastInitial } = splitName(name);
  const [firstInitial = ""] = firstName;
  return `${firstInitial}${lastInitial}`.toUpperCase();
}

/** Formats as "2018 Toyota Hilux", from the fields that are present. */
export function formatVehicleName(
  vehicle: Partial<Pick<Vehicle, "year" | "make" | "model">>,
): string {
  return [vehicle.year, vehicle.make, vehicle.model].filter(Boolean).join(" ");
}

/** The first sentence or line of a description, for use as a title. */
export function getHeadline(description: string): string {
  const [headline = ""] = description.split(/\n|(?<=\p{L}{4})\.(?:\s|$)/u);
  return headline;
}
