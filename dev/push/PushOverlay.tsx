import { NotificationBanner } from "./NotificationBanner";
import { PermissionSheet } from "./PermissionSheet";
import type { PushOverlayEvents } from "./PushOverlayEvents";

/** Stands in for the operating system's notification UI. */
export function PushOverlay({ events }: { events: PushOverlayEvents }) {
  return (
    <>
      <NotificationBanner events={events} />
      <PermissionSheet events={events} />
    </>
  );
}
