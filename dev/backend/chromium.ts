import { existsSync } from "node:fs";
import path from "node:path";

import type { LaunchOptions } from "@playwright/test";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromiumPath(): string {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const chromiumPath =
    process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!chromiumPath) {
    throw new Error(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.",
    );
  }
  return chromiumPath;
}

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromiumPath(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
    ],
  };
}
