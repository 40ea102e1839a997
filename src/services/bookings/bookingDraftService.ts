import { getBookingDraftKey } from "../../domain/occurrences";
import type { ShopServices } from "../shopServices";
import type { BookingSlot } from "./bookingService";

/** Moves the new booking's draft, if any, to a slot. A null `memberId` keeps its mechanic. */
export async function moveDraftToSlot(
  { drafts }: ShopServices,
  { start, memberId }: BookingSlot,
): Promise<void> {
  const draftKey = getBookingDraftKey(null);
  const draft = drafts.getDraft(draftKey);
  if (!draft) return;
  await drafts.saveDraft(draftKey, {
    ...draft,
    start,
    ...(memberId && { memberId }),
  });
}
