import type { AliasedRawBuilder, RawBuilder } from "kysely";

import { sql } from "./kysely";

const MAX_CODE_POINT = "\u{10FFFF}";

/** A row and whether it has changes that have not reached the server. */
export type WithPendingState<Row> = Row & { isPending: boolean };

/** Selects `isPending` for the record whose id is in `idColumn`. */
export function selectIsPending(
  idColumn: string,
): AliasedRawBuilder<boolean, "isPending"> {
  return sql<boolean>`EXISTS (
    SELECT 1 FROM serverCopies WHERE recordId = ${sql.ref(idColumn)})`.as(
    "isPending",
  );
}

/** The operand of an `IN` with any number of values, as a single parameter. */
export function selectJsonValues(
  values: readonly string[],
): RawBuilder<string> {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Unlike `LIKE`, this uses an index and gives no character a special meaning. */
export function matchPrefix(
  column: string,
  prefix: string,
): RawBuilder<boolean> {
  return sql`(${sql.ref(column)} BETWEEN ${prefix} AND ${prefix + MAX_CODE_POINT})`;
}

export function matchSubstring(
  column: string,
  text: string,
): RawBuilder<boolean> {
  return sql`instr(${sql.ref(column)}, ${text}) > 0`;
}
