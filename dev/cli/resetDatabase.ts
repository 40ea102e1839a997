import { runDatabaseSteps } from "../backend/database";
import { getDatabaseUrl } from "./environment";
import { runCommand } from "./runCommand";

runCommand(async () => {
  await runDatabaseSteps(getDatabaseUrl(), [
    "drop",
    "create",
    "migrate",
    "seed",
  ]);
  console.log("Recreated and seeded the development database.");
});
