import { randomUUID } from "node:crypto";

import { buildPartLine } from "../../../../test/builders/jobLines";
import { buildJobCard } from "../../../../test/builders/jobs";
import { FakeSqlite } from "../../../../test/fakes/FakeSqlite";
import { openDatabase } from "../openDatabase";
import { saveRecords } from "../syncedRecords";
import { createPartUsage } from "./createPartUsage";
import { MIGRATIONS } from "./index";

const otherMigrations = MIGRATIONS.filter(
  (migration) => migration !== createPartUsage,
);

test("the migration counts existing part lines", async () => {
  const { job } = buildJobCard();
  const sqlite = await FakeSqlite.create();
  const connection = await sqlite.openDatabase("shop.db");
  const oldDatabase = await openDatabase(
    connection,
    randomUUID,
    otherMigrations,
  );
  await saveRecords(oldDatabase, "partLines", [
    buildPartLine(job),
    buildPartLine(job),
  ]);

  const database = await openDatabase(connection, randomUUID, [
    ...otherMigrations,
    createPartUsage,
  ]);

  const rows = await database.selectFrom("partUsage").selectAll().execute();
  expect(rows).toMatchObject([{ useCount: 2 }]);
});
