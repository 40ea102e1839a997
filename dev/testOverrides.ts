import type { TestLogin } from "./DevApiClient";

/** Settings that an end-to-end test assigns at run time, so one bundle serves every run. */
export interface TestOverrides {
  apiBaseUrl?: string;
  isCameraDenied?: boolean;
  pdfServerUrl?: string;
  isPeriodicPullEnabled?: boolean;
  /** Replaces the seeded logins in the login picker. */
  logins?: TestLogin[];
}

declare global {
  var hoistbookTestOverrides: TestOverrides | undefined;
}

export function getTestOverrides(): TestOverrides {
  return globalThis.hoistbookTestOverrides ?? {};
}
