import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import {
  DEV_DIRECTORY,
  EXPO_PATH,
  ROOT_DIRECTORY,
} from "../../dev/backend/paths";

export const BUNDLE_DIRECTORY = path.join(DEV_DIRECTORY, "dist");

const INPUT_HASH_PATH = path.join(BUNDLE_DIRECTORY, "input-hash.txt");
const INPUT_PATHS = [
  "App.tsx",
  "app.config.js",
  "assets",
  "dev",
  "modules",
  "package-lock.json",
  "src",
];
const IGNORED_NAME_PATTERN = /^\.|^(dist|node_modules)$|\.test\.tsx?$/;

function listFiles(inputPath: string): string[] {
  if (!existsSync(inputPath)) return [];
  if (statSync(inputPath).isFile()) return [inputPath];
  return readdirSync(inputPath)
    .filter((name) => !IGNORED_NAME_PATTERN.test(name))
    .sort()
    .flatMap((name) => listFiles(path.join(inputPath, name)));
}

function calculateInputHash(): string {
  const hash = createHash("sha256");
  for (const inputPath of INPUT_PATHS) {
    for (const filePath of listFiles(path.join(ROOT_DIRECTORY, inputPath))) {
      hash.update(filePath).update(readFileSync(filePath));
    }
  }
  return hash.digest("hex");
}

/** Exports the dev entry point for the browser, unless its inputs are unchanged. */
export async function exportWebBundle(): Promise<void> {
  const inputHash = calculateInputHash();
  if (
    existsSync(INPUT_HASH_PATH) &&
    readFileSync(INPUT_HASH_PATH, "utf8") === inputHash
  ) {
    return;
  }
  console.log("Exporting the web bundle…");
  await promisify(execFile)(
    EXPO_PATH,
    [
      "export",
      "--platform=web",
      "--no-minify",
      `--output-dir=${BUNDLE_DIRECTORY}`,
    ],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  writeFileSync(INPUT_HASH_PATH, inputHash);
}
