import { addCatalogueUrl } from "./addCatalogueUrl";
import { addInviteColumns } from "./addInviteColumns";
import { createBookingsTable } from "./createBookingsTable";
import { createDynoRunTable } from "./createDynoRunTable";
import { createInvoiceTables } from "./createInvoiceTables";
import { createJobActivityTable } from "./createJobActivityTable";
import { createJobCardTables } from "./createJobCardTables";
import { createPartUsage } from "./createPartUsage";
import { createPhotoTable } from "./createPhotoTable";
import { createSmsTables } from "./createSmsTables";
import type { Migration } from "./Migration";

/** Append only: a database's `user_version` is the number of these that it has applied. */
export const MIGRATIONS: readonly Migration[] = [
  createJobCardTables,
  createBookingsTable,
  createDynoRunTable,
  createInvoiceTables,
  createPhotoTable,
  createPartUsage,
  addCatalogueUrl,
  createJobActivityTable,
  addInviteColumns,
  createSmsTables,
];
