import type { Migration } from "./Migration";

export const addInviteColumns: Migration = {
  requiresFullSync: true,
  statements: [
    `ALTER TABLE members ADD COLUMN inviteExpiresAt TEXT`,
    `ALTER TABLE members ADD COLUMN mailStatus TEXT`,
  ],
};
