import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./dev/backend/chromium";

export default defineConfig({
  globalSetup: "./e2e/support/globalSetup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Number(process.env.E2E_WORKER_COUNT || 2),
  // The timeouts allow for a machine that is busy with other work.
  timeout: 240_000,
  expect: { timeout: 25_000 },
  reporter: "list",
  use: {
    actionTimeout: 40_000,
    navigationTimeout: 90_000,
    screenshot: "only-on-failure",
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      testMatch: "*.screenshots.ts",
      use: { deviceScaleFactor: 2 },
    },
  ],
});
