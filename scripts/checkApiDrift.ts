/** Regenerates the OpenAPI document and the app's API types, and fails if either changes. */
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

import { runCommand } from "../dev/cli/runCommand";

const GENERATED_PATHS = ["server/openapi.json", "src/types/api.generated.ts"];

runCommand(async () => {
  const previousContents = GENERATED_PATHS.map((path) =>
    readFileSync(path, "utf8"),
  );
  execFileSync("npm", ["run", "--silent", "generate:api"], {
    stdio: "inherit",
  });
  const changedPaths = GENERATED_PATHS.filter(
    (path, index) => readFileSync(path, "utf8") !== previousContents[index],
  );
  if (changedPaths.length > 0) {
    throw new Error(
      `Out of date: ${changedPaths.join(", ")}. Commit the output of \`npm run generate:api\`.`,
    );
  }
});
