import type { Migration } from "./Migration";

export const addCatalogueUrl: Migration = {
  requiresFullSync: true,
  statements: [`ALTER TABLE shops ADD COLUMN catalogueUrl TEXT`],
};
