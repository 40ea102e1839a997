import { useState } from "react";

/**
 * While `isFrozen`, every row keeps its index: edits show, added rows go last, and
 * deleted rows stay. `rows` must keep its identity until its content changes.
 */
export function useFrozenOrder<Row extends { id: string }>(
  rows: Row[],
  isFrozen: boolean,
): Row[] {
  const [frozenRows, setFrozenRows] = useState(rows);
  if (!isFrozen) {
    if (frozenRows !== rows) setFrozenRows(rows);
    return rows;
  }
  // A Map keeps each key's first position and last value.
  const rowsById = new Map(
    [...frozenRows, ...rows].map((row) => [row.id, row]),
  );
  return [...rowsById.values()];
}
