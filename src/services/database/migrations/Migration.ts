export interface Migration {
  statements: string[];
  /** True if it adds a synced table or column, whose data earlier pulls discarded. */
  requiresFullSync: boolean;
}

/** The columns that every synced table starts with. Released migrations depend on this text. */
export const SYNCED_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  shopId TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  createdBy TEXT,
  updatedAt TEXT NOT NULL,
  updatedBy TEXT,
  deletedAt TEXT`;
