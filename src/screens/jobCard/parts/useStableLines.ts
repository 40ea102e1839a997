import type { PartLine } from "../../../types/api";
import { useFrozenValue } from "../useFrozenValue";

/**
 * Keeps the price input of `focusedLineId` in position. Added lines go last, deleted
 * lines stay, and the lines above it keep the fields that decide how their text wraps.
 */
export function useStableLines<Line extends PartLine>(
  lines: Line[],
  focusedLineId: string | null,
): Line[] {
  const frozenLines = useFrozenValue(lines, focusedLineId !== null);
  if (focusedLineId === null || frozenLines === lines) return lines;

  // A Map keeps each key's first position and last value.
  const linesById = new Map(
    [...frozenLines, ...lines].map((line) => [line.id, line]),
  );
  const focusedIndex = [...linesById.keys()].indexOf(focusedLineId);
  return [...linesById.values()].map((line, index) => {
    const { description, qty } = frozenLines[index] ?? line;
    return index < focusedIndex ? { ...line, description, qty } : line;
  });
}
