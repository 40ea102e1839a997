import { useSyncExternalStore } from "react";

import { useServices } from "../context/ServicesProvider";
import { useFormatters } from "../context/ShopProvider";
import type { RecentChange } from "../services/RecentChangeStore";
import { getFirstName } from "../utils/formatText";
import { useIsJustNow } from "./useIsJustNow";
import { useMember } from "./useMembers";

/** Returns a colleague's change to the record, for a few seconds after it arrives. */
export function useRecentChange(recordId: string): RecentChange | undefined {
  const { recentChanges } = useServices();
  return useSyncExternalStore(recentChanges.updates.addListener, () =>
    recentChanges.getChange(recordId),
  );
}

/** Formats that change as "Sam, just now", or with its time if it arrived late. */
export function useRecentChangeLabel(recordId: string): string | undefined {
  const { formatDayAndTime } = useFormatters();
  const change = useRecentChange(recordId);
  const author = useMember(change?.authorId ?? null);
  const isJustNow = useIsJustNow(change?.changedAt);
  if (!change || !author) return undefined;
  const time = isJustNow ? "just now" : formatDayAndTime(change.changedAt);
  return `${getFirstName(author.name)}, ${time}`;
}
