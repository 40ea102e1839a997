/** Exports the release app for iOS and Android, and fails if it contains dev or test code. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { EXPO_PATH, ROOT_DIRECTORY } from "../dev/backend/paths";
import { runCommand } from "../dev/cli/runCommand";

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist");
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|e2e|benchmark)\/|^src\/.*\.test\.tsx?$/;
// app.config.js requires these. The exported app is never run.
const PLACEHOLDER_URLS = {
  HOISTBOOK_API_URL: "https://api.hoistbook.invalid",
  HOISTBOOK_PRIVACY_URL: "https://hoistbook.invalid/privacy",
  HOISTBOOK_TERMS_URL: "https://hoistbook.invalid/terms",
};

/** Returns the bundle's source paths, relative to the repository root. */
function listBundleSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(".map"))
    .map((name) => readFileSync(path.join(directory, name), "utf8"))
    .flatMap((sourceMap): string[] => JSON.parse(sourceMap).sources)
    .map((source) =>
      source.replace(`${ROOT_DIRECTORY}/`, "").replace(/^\//, ""),
    );
}

function checkBundleSources(platform: string): void {
  const sources = listBundleSources(platform);
  // Without this, a change in the format of source paths would pass unnoticed.
  if (!sources.includes("App.tsx")) {
    throw new Error(`The ${platform} source map does not list App.tsx`);
  }
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERN.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${forbiddenSources.join(", ")}`,
    );
  }
  console.log(`${platform}: ${sources.length} sources, no dev or test code`);
}

runCommand(async () => {
  execFileSync(
    EXPO_PATH,
    [
      "export",
      ...PLATFORMS.map((platform) => `--platform=${platform}`),
      `--output-dir=${OUTPUT_DIRECTORY}`,
      // The Hermes compiler has no build for Linux on Arm.
      ...(process.platform === "linux" && process.arch === "arm64"
        ? ["--no-bytecode"]
        : []),
      "--source-maps",
    ],
    {
      cwd: ROOT_DIRECTORY,
      stdio: "inherit",
      env: {
        ...process.env,
        ...PLACEHOLDER_URLS,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
    },
  );
  PLATFORMS.forEach(checkBundleSources);
});
