import type { PushPermission } from "../../src/types/push";
import { EventChannel } from "../../src/utils/EventChannel";
import type { SentNotification } from "./listSentNotifications";

export interface PermissionRequest {
  /** `answer` is null if the user cancelled. */
  submitAnswer(answer: PushPermission | null): void;
}

/** Connects `FakePush`, which is outside React, to `PushOverlay`. */
export class PushOverlayEvents {
  /** Null hides the banner. */
  readonly banners = new EventChannel<SentNotification | null>();
  readonly permissionRequests = new EventChannel<PermissionRequest>();
  readonly taps = new EventChannel<SentNotification>();
}
