import type * as KyselyModule from "kysely";

// Hermes cannot compile the dynamic import in Kysely's ES module build.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const kysely: typeof KyselyModule = require("kysely");

export const {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  sql,
} = kysely;
