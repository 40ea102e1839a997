import type { PushPermission } from "../src/types/push";
import type { TestLogin } from "./DevApiClient";
import type { SentNotification } from "./push/listSentNotifications";

/** Settings that an end-to-end test assigns at run time, so one bundle serves every run. */
export interface TestOverrides {
  apiBaseUrl?: string;
  /** SQL statements that contain this text fail. */
  failingSqlText?: string;
  isCameraDenied?: boolean;
  isCameraFailing?: boolean;
  isImagePickerFailing?: boolean;
  /** Makes the store's price request stay pending, or fail. */
  offerStatus?: "pending" | "failed";
  pdfServerUrl?: string;
  isPeriodicPullEnabled?: boolean;
  /** The notification whose tap launched the app. */
  launchNotification?: SentNotification;
  /** Replaces the seeded logins in the login picker. */
  logins?: TestLogin[];
  pushPermission?: PushPermission;
}

declare global {
  var hoistbookTestOverrides: TestOverrides | undefined;
}

export function getTestOverrides(): TestOverrides {
  return globalThis.hoistbookTestOverrides ?? {};
}
