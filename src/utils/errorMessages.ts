import { type FailureCode, HttpRequestError } from "../types/HttpRequestError";
import { InvalidImageError } from "../types/InvalidImageError";
import {
  SeriesSplitError,
  type SplitConflict,
} from "../types/SeriesSplitError";
import { UnconfirmedTimerError } from "../types/UnconfirmedTimerError";

const UNEXPECTED_ERROR_MESSAGE = "Something went wrong. Please try again.";

const MESSAGES_BY_CODE: Record<FailureCode, string> = {
  account_deleted: "Your account has been deleted.",
  already_a_member: "You already belong to a shop.",
  already_exists: "This was already saved.",
  already_invited:
    "That e-mail already has an invite. Tap it in the team list to resend it.",
  catalogue_key_forbidden:
    "That key isn’t allowed to view parts. Give its user the Part role in InvenTree.",
  catalogue_key_invalid:
    "The catalogue didn’t accept the API key. It may be mistyped, expired or revoked.",
  catalogue_not_connected: "No parts catalogue is connected.",
  catalogue_response_invalid:
    "That address didn’t answer like InvenTree. Use the address you open InvenTree at.",
  catalogue_unavailable:
    "The catalogue isn’t answering. Check its address and certificate, or try again shortly.",
  catalogue_url_forbidden:
    "That address is on a private network. Use one that’s reachable from the internet.",
  currency_locked: "The currency can’t change after your first invoice.",
  email_in_use: "Someone with that e-mail is already on your team.",
  forbidden: "You don’t have permission to do that. Ask your shop’s admin.",
  image_file_too_large: "That picture is over 15 MB. Choose a smaller one.",
  image_resolution_too_high:
    "That picture is over 50 megapixels. Choose a smaller one.",
  internal_error: UNEXPECTED_ERROR_MESSAGE,
  invalid_identity_token:
    "Apple couldn’t confirm your sign-in. Please try again.",
  invalid_image:
    "That file isn’t a picture Hoistbook can open. Choose a JPEG or PNG.",
  invalid_invite_code:
    "That code is wrong or no longer works. Check your latest invite e-mail.",
  invalid_purchase:
    "The store couldn’t confirm this purchase. Try Restore purchase.",
  invalid_request:
    "Some of these details weren’t accepted. Check them and try again.",
  invite_expired: "This invite has expired. Ask the shop’s admin to resend it.",
  invite_not_pending: "This invite was already accepted or revoked.",
  invoice_number_too_low: "The next invoice number can only be raised.",
  invoice_number_used:
    "That prefix and number would repeat an invoice you’ve issued. Use another prefix or a higher number.",
  invoice_superseded:
    "This invoice was superseded. Use the job’s latest invoice.",
  job_changed: "The job card has changed. Check the total, then invoice.",
  job_invoiced: "Job was invoiced; your change was not saved.",
  job_limit_reached:
    "All 5 free job slots are in use. Free one up, then try again.",
  last_admin:
    "A shop needs at least one admin. Make someone else an admin first.",
  member_limit_reached:
    "This shop is on the free plan, which is for one person. Ask its admin to upgrade.",
  member_read_only:
    "The shop is on the free plan, so you can’t make changes until it goes Pro.",
  not_a_member: "You’re no longer a member of this shop.",
  not_found: "This belongs to something that wasn’t saved.",
  parts_unpriced: "Price all parts first.",
  payload_too_large: "That is too large to send.",
  pro_plan_required: "This needs the Pro plan.",
  purchase_in_use:
    "This store account already pays for another shop. Use a different account.",
  purchase_inactive: "This subscription has ended.",
  rate_limited: "Too many attempts. Wait a few minutes, then try again.",
  record_deleted:
    "This was deleted on another device; your change was not saved.",
  service_unavailable: "Hoistbook is unavailable right now. Try again shortly.",
  shop_name_mismatch: "That isn’t the shop’s name. Check it and try again.",
  sync_reset_required: UNEXPECTED_ERROR_MESSAGE,
  timer_running: "A timer is still running. Stop it, then invoice.",
  unauthenticated:
    "Please sign in again. Your unsent changes are safe on this device.",
  unreachable: "Can’t reach Hoistbook. Check your connection and try again.",
};

const REBOOKING_HINT =
  "To use other days, delete all following and book them again.";

export const SPLIT_CONFLICT_MESSAGES: Record<SplitConflict, string> = {
  clampedMonthDay:
    "This month is too short for the usual day. Make the change from a visit on that day.",
  convertedOccurrence: `A later visit has a job, and could be booked twice. ${REBOOKING_HINT}`,
  deletedOccurrence: `A later visit was deleted, and could come back. ${REBOOKING_HINT}`,
  earlierOccurrence:
    "They would overlap earlier visits. Choose a date after the previous visit.",
};

/** A newer server may send a code that this version of the app does not know. */
export function getFailureMessage(code: FailureCode): string {
  return MESSAGES_BY_CODE[code] ?? UNEXPECTED_ERROR_MESSAGE;
}

/** States each cause once. After the first rejection, `not_found` is only a consequence. */
export function describeRejectionCauses(
  rejections: readonly { errorCode: FailureCode }[],
): string {
  const messages = rejections
    .filter(({ errorCode }, index) => index === 0 || errorCode !== "not_found")
    .map(({ errorCode }) => getFailureMessage(errorCode));
  return [...new Set(messages)].join("\n");
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof UnconfirmedTimerError)
    return "Your timer has run for more than 12 hours. Close this to check its time first.";
  if (error instanceof SeriesSplitError)
    return "Not saved, because the following bookings can’t change this way.";
  return error instanceof HttpRequestError || error instanceof InvalidImageError
    ? getFailureMessage(error.code)
    : UNEXPECTED_ERROR_MESSAGE;
}
