import type { Unsubscribe } from "./adapters";
import type { Schemas } from "./api";

export type PushToken = Schemas["PushTokenRequest"];

/** "denied" means that only the system's settings can grant it. */
export type PushPermission = "undetermined" | "granted" | "denied";

/** Receives a notification's unvalidated data payload. */
export type NotificationListener = (data: unknown) => void;

export interface Push {
  getPermission(): Promise<PushPermission>;
  /** Resolves when the system's prompt closes. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Resolves to this device's APNs or FCM token. It never prompts. */
  register(): Promise<PushToken>;
  /** Stops delivery to this device, and removes the notifications already delivered. */
  unregister(): Promise<void>;
  /** Reports a notification that arrives while the app is in the foreground. */
  onReceive(listener: NotificationListener): Unsubscribe;
  /** Reports each tap once, including the tap that launched the app. */
  onOpen(listener: NotificationListener): Unsubscribe;
}
