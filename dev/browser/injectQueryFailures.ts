import type { Sqlite } from "../../src/types/adapters";
import { getTestOverrides } from "../testOverrides";

// Long enough to capture the loading state that precedes the error.
const FAILURE_DELAY_MS = 3000;

/** Fails each statement that contains the test override `failingSqlText`. */
export function injectQueryFailures(sqlite: Sqlite): Sqlite {
  return {
    ...sqlite,
    async openDatabase(name) {
      const connection = await sqlite.openDatabase(name);
      return {
        ...connection,
        async executeQuery(sql, parameters) {
          const text = getTestOverrides().failingSqlText;
          if (!text || !sql.includes(text))
            return connection.executeQuery(sql, parameters);
          await new Promise((resolve) => setTimeout(resolve, FAILURE_DELAY_MS));
          throw new Error(`The statement contains failingSqlText=${text}`);
        },
      };
    },
  };
}
