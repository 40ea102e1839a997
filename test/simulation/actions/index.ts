import type { Role } from "../../../src/types/api";
import type { Action } from "./Action";
import { BOOKING_ACTIONS } from "./bookings";
import { CUSTOMER_ACTIONS } from "./customers";
import { DYNO_RUN_ACTIONS } from "./dynoRuns";
import { INVOICE_ACTIONS } from "./invoices";
import { JOB_ACTIONS } from "./jobs";
import { LABOUR_ACTIONS } from "./labour";
import { NOTE_ACTIONS } from "./notes";
import { PART_ACTIONS } from "./parts";
import { PHOTO_ACTIONS } from "./photos";
import { REJECTED_MUTATION_ACTIONS } from "./rejectedMutations";
import { SHOP_ACTIONS } from "./shop";
import { SMS_MESSAGE_ACTIONS } from "./smsMessages";
import { VEHICLE_ACTIONS } from "./vehicles";

const ACTIONS = [
  ...BOOKING_ACTIONS,
  ...CUSTOMER_ACTIONS,
  ...DYNO_RUN_ACTIONS,
  ...INVOICE_ACTIONS,
  ...JOB_ACTIONS,
  ...LABOUR_ACTIONS,
  ...NOTE_ACTIONS,
  ...PART_ACTIONS,
  ...PHOTO_ACTIONS,
  ...REJECTED_MUTATION_ACTIONS,
  ...SHOP_ACTIONS,
  ...SMS_MESSAGE_ACTIONS,
  ...VEHICLE_ACTIONS,
];

export function listActions(role: Role): Action[] {
  return ACTIONS.filter(({ roles }) => !roles || roles.includes(role));
}
