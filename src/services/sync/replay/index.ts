/** Predicts a mutation's effect on its own record. Effects on others come from the server. */
import type {
  Mutation,
  MutationInput,
  SyncedRecord,
  SyncedTableName,
} from "../../../types/api";
import type { Author } from "./recordFields";
import { replayBooking, replayBookingJob } from "./replayBooking";
import { replayCustomer } from "./replayCustomer";
import { replayDynoRun } from "./replayDynoRun";
import { replayJob } from "./replayJob";
import { replayLabourEntry } from "./replayLabourEntry";
import { replayNote } from "./replayNote";
import { replayPartLine } from "./replayPartLine";
import { replayPhoto } from "./replayPhoto";
import { replayShop } from "./replayShop";
import { replaySmsMessage } from "./replaySmsMessage";
import { replayVehicle } from "./replayVehicle";

export interface RecordReference {
  tableName: SyncedTableName;
  recordId: string;
}

/** The part of a mutation's `type` before the dot. */
type RecordType<Type = Mutation["type"]> =
  Type extends `${infer Prefix}.${string}` ? Prefix : never;

interface RecordHandler {
  tableName: SyncedTableName;
  replay(
    record: SyncedRecord | null,
    mutation: Mutation,
    author: Author,
  ): SyncedRecord | null;
}

const HANDLERS: Record<RecordType, RecordHandler> = {
  booking: { tableName: "bookings", replay: replayBooking },
  bookingJob: { tableName: "jobs", replay: replayBookingJob },
  customer: { tableName: "customers", replay: replayCustomer },
  dynoRun: { tableName: "dynoRuns", replay: replayDynoRun },
  job: { tableName: "jobs", replay: replayJob },
  labourEntry: { tableName: "labourEntries", replay: replayLabourEntry },
  note: { tableName: "notes", replay: replayNote },
  partLine: { tableName: "partLines", replay: replayPartLine },
  photo: { tableName: "photos", replay: replayPhoto },
  shop: { tableName: "shops", replay: replayShop },
  smsMessage: { tableName: "smsMessages", replay: replaySmsMessage },
  vehicle: { tableName: "vehicles", replay: replayVehicle },
};

function getHandler({ type }: MutationInput): RecordHandler {
  return HANDLERS[type.split(".")[0] as RecordType];
}

export function getMutationTarget(mutation: MutationInput): RecordReference {
  return {
    tableName: getHandler(mutation).tableName,
    recordId: mutation.recordId,
  };
}

export function replayMutation(
  record: SyncedRecord | null,
  mutation: Mutation,
  author: Author,
): SyncedRecord | null {
  const result = getHandler(mutation).replay(record, mutation, author);
  if (!result || result.updatedAt > mutation.updatedAt) return result;
  return {
    ...result,
    updatedAt: mutation.updatedAt,
    updatedBy: author.memberId,
  };
}
