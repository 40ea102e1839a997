import { colord } from "colord";

/** Reads three or six hex digits, with or without "#", as "#RRGGBB". */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? colord(`#${digits}`).toHex().toUpperCase() : null;
}
