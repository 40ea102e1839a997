import { execFile } from "node:child_process";
import { existsSync } from "node:fs";

import { PYTHON_PATH, SERVER_DIRECTORY } from "./paths";

type DatabaseStep = "drop" | "create" | "migrate" | "seed";

const INSTALL_REMEDY = "Run `npm run install:server`.";

/** Runs `steps` of `server/dev/database.py`, in order. */
export async function runDatabaseSteps(
  databaseUrl: string,
  steps: DatabaseStep[],
): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(`server/.venv does not exist. ${INSTALL_REMEDY}`);
  }
  const args = ["-m", "dev.database", ...steps];
  const options = {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  };
  return new Promise((resolve, reject) => {
    execFile(PYTHON_PATH, args, options, (error, _stdout, stderr) => {
      if (error) reject(new Error(describeFailure(stderr || error.message)));
      else resolve();
    });
  });
}

function describeFailure(output: string): string {
  const importError = output.match(/No module named '\w+'/);
  return importError ? `${importError[0]}. ${INSTALL_REMEDY}` : output.trim();
}
