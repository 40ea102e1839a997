import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { Sqlite } from "../types/adapters";

export const sqlite: Sqlite = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    return {
      executeQuery: (sql, parameters) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },

  async deleteDatabase(name) {
    // deleteDatabaseAsync rejects if the file is absent, so create it first.
    const database = await openDatabaseAsync(name);
    await database.closeAsync();
    await deleteDatabaseAsync(name);
  },
};
