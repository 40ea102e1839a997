import {
  deleteLine,
  type LineType,
  restoreLine,
} from "../../../src/services/jobLineService";
import type { ShopServices } from "../../../src/services/shopServices";
import type {
  Job,
  Role,
  SyncedRecord,
  SyncedTableName,
} from "../../../src/types/api";
import type { WriteLog } from "../invariants/WriteLog";
import type { Random } from "../Random";

/** The longest time between a user seeing a record and saving a change to it. */
export const MAX_INPUT_DELAY_MS = 300;

export const ADMIN_ROLES: Role[] = ["admin"];
export const FRONT_DESK_ROLES: Role[] = ["admin", "front_desk"];

export interface ActionContext {
  services: ShopServices;
  random: Random;
  writeLog: WriteLog;
}

/** Something that a user does on a device. */
export interface Action {
  /** Its frequency relative to other actions. */
  weight: number;
  /** Defaults to every role. */
  roles?: Role[];
  run(context: ActionContext): Promise<unknown>;
}

type RecordHandler<Item> = (
  record: Item,
  context: ActionContext,
) => Promise<unknown>;

/** Runs `handleRecord` on a random eligible record that the device has, if there is one. */
export function withRecord<Table extends SyncedTableName>(
  tableName: Table,
  handleRecord: RecordHandler<SyncedRecord<Table>>,
  isEligible: (record: SyncedRecord<Table>, memberId: string) => boolean = (
    record,
  ) => !record.deletedAt,
): Action["run"] {
  return async (context) => {
    const { services, random } = context;
    const records = await services.database
      .selectFrom<SyncedTableName>(tableName)
      .selectAll()
      .orderBy("id")
      .execute();
    const eligibleRecords = (records as SyncedRecord<Table>[]).filter(
      (record) => isEligible(record, services.memberId),
    );
    if (eligibleRecords.length === 0) return;
    await random.waitUpTo(MAX_INPUT_DELAY_MS);
    await handleRecord(random.pickItem(eligibleRecords), context);
  };
}

export function withEditableJob(handleJob: RecordHandler<Job>): Action["run"] {
  return withRecord(
    "jobs",
    handleJob,
    (job) => !job.deletedAt && job.status !== "invoiced",
  );
}

/** Deletes or restores one of the member's own records. */
export function toggleDeletion(
  tableName: SyncedTableName,
  lineType: LineType,
): Action["run"] {
  return withRecord(
    tableName,
    ({ id, deletedAt }, { services }) =>
      deletedAt
        ? restoreLine(services, lineType, id)
        : deleteLine(services, lineType, id),
    (record, memberId) => record.createdBy === memberId,
  );
}
