import { useDelayedFlag } from "../hooks/useDelayedFlag";
import { Badge } from "./Badge";

/** Marks a row whose change has not reached the server. */
export function PendingBadge({ isPending }: { isPending: boolean }) {
  return useDelayedFlag(isPending) ? (
    <Badge tone="neutral" icon="cloud-upload" label="Waiting" />
  ) : null;
}
