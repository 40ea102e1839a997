import type { components } from "./api.generated";

export type Schemas = components["schemas"];

export type Account = Schemas["Account"];
export type ActivityEntry = Schemas["ActivityEntry"];
export type ActivityPage = Schemas["ActivityPage"];
export type BrokerCredentials = Schemas["BrokerCredentials"];
export type ErrorCode = Schemas["ErrorCode"];
export type JobStatus = Schemas["JobStatus"];
export type Role = Schemas["Role"];
export type Totals = Schemas["Totals"];

export type Booking = Schemas["BookingRecord"];
export type BookingReminder = Schemas["BookingReminderRecord"];
export type Customer = Schemas["CustomerRecord"];
export type DynoRun = Schemas["DynoRunRecord"];
export type Invoice = Schemas["InvoiceRecord"];
export type InvoiceEmail = Schemas["InvoiceEmailRecord"];
export type Job = Schemas["JobRecord"];
export type LabourEntry = Schemas["LabourEntryRecord"];
export type Member = Schemas["MemberRecord"];
export type Note = Schemas["NoteRecord"];
export type PartLine = Schemas["PartLineRecord"];
export type Photo = Schemas["PhotoRecord"];
export type Shop = Schemas["ShopRecord"];
export type SmsMessage = Schemas["SmsMessageRecord"];
export type Vehicle = Schemas["VehicleRecord"];

export type ChangedRecords = Schemas["ChangedRecords"];
export type SyncedTableName = keyof ChangedRecords;
export type SyncedRecord<Table extends SyncedTableName = SyncedTableName> =
  ChangedRecords[Table][number];

export type Mutation = Schemas["PushRequest"]["mutations"][number];
export type MutationResult = Schemas["MutationResult"];
export type PullResponse = Schemas["PullResponse"];

/** The mutations of one record type, such as `MutationOf<"partLine">`. */
export type MutationOf<RecordType extends string> = Extract<
  Mutation,
  { type: `${RecordType}.${string}` }
>;

/** A mutation before the sync engine assigns its `id` and `updatedAt`. */
export type MutationInput<Each = Mutation> = Each extends Mutation
  ? Omit<Each, "id" | "updatedAt">
  : never;
