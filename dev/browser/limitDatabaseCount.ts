import type { Sqlite } from "../../src/types/adapters";

// expo-sqlite allows five database files per origin; this leaves a margin for journals.
const MAX_DATABASE_COUNT = 4;
const STORAGE_KEY = "dev/databaseNames";

/** Returns the names in order of last use, the most recent first. */
function loadDatabaseNames(): string[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "[]");
}

function saveDatabaseNames(names: string[]): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(names));
}

/**
 * Deletes the least recently used database when one origin has had too many logins.
 * That login keeps its queue, and pulls everything at its next sign-in.
 */
export function limitDatabaseCount(sqlite: Sqlite): Sqlite {
  return {
    async openDatabase(name) {
      const names = [...new Set([name, ...loadDatabaseNames()])];
      for (const evictedName of names.slice(MAX_DATABASE_COUNT)) {
        await sqlite.deleteDatabase(evictedName);
      }
      saveDatabaseNames(names.slice(0, MAX_DATABASE_COUNT));
      return sqlite.openDatabase(name);
    },

    async deleteDatabase(name) {
      await sqlite.deleteDatabase(name);
      saveDatabaseNames(
        loadDatabaseNames().filter((savedName) => savedName !== name),
      );
    },
  };
}
