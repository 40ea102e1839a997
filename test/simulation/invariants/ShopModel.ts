import type { Mutation, Shop } from "../../../src/types/api";
import { getTimestamp } from "../../clock";

type Fields = Record<string, unknown>;

interface Edit {
  timestamp: string;
  /** The device that queued the edit, or null for the server. */
  origin: object | null;
}

export interface ModelRecord {
  fields: Fields;
  lastEdits: Record<string, Edit>;
  isDeleted: boolean;
}

export function getFields(mutation: Mutation): Fields {
  return "fields" in mutation ? mutation.fields : {};
}

export function isInsertion({ type }: Mutation): boolean {
  return /\.(create|detach|start)$/.test(type);
}

export function isJobInsertion({ type }: Mutation): boolean {
  return type === "job.create" || type === "bookingJob.create";
}

/** The records that a shop's accepted writes must produce. It shares no logic with the product. */
export class ShopModel {
  readonly records = new Map<unknown, ModelRecord>();

  constructor(
    shopId: string,
    readonly plan: Shop["plan"],
  ) {
    this.insertRecord(shopId, {});
  }

  applyMutation(mutation: Mutation, origin: object): void {
    const { type, recordId, updatedAt } = mutation;
    if (isJobInsertion(mutation)) {
      this.insertRecord(recordId, { ...getFields(mutation), status: "open" });
    } else if (isInsertion(mutation)) {
      this.insertRecord(recordId, getFields(mutation));
    } else if (/\.(delete|restore)$/.test(type)) {
      this.getRecord(recordId).isDeleted = type.endsWith(".delete");
    } else {
      const timestamp = updatedAt < getTimestamp() ? updatedAt : getTimestamp();
      this.patchRecord(recordId, this.getPatch(mutation), {
        timestamp,
        origin,
      });
    }
  }

  setJobStatus(jobId: string, status: "invoiced" | "open"): void {
    this.patchRecord(
      jobId,
      { status },
      { timestamp: getTimestamp(), origin: null },
    );
  }

  private getPatch(mutation: Mutation): Fields {
    switch (mutation.type) {
      case "job.complete":
        return { status: "complete" };
      case "job.reopen":
        return { status: "open" };
      case "labourEntry.stop":
        // The earliest stop wins, not the latest. `checkTimers` covers it.
        return {};
      case "booking.linkJob": {
        const { customerId, vehicleId } = this.getRecord(
          mutation.fields.jobId,
        ).fields;
        return { ...mutation.fields, customerId, vehicleId };
      }
      default:
        return getFields(mutation);
    }
  }

  /** Two devices can insert the same derived id. The first one wins. */
  private insertRecord(recordId: string, fields: Fields): void {
    if (this.records.has(recordId)) return;
    this.records.set(recordId, {
      fields: { ...fields },
      lastEdits: {},
      isDeleted: false,
    });
  }

  private patchRecord(recordId: string, patch: Fields, edit: Edit): void {
    const { fields, lastEdits } = this.getRecord(recordId);
    for (const [name, value] of Object.entries(patch)) {
      const lastEdit = lastEdits[name];
      if (!lastEdit || lastEdit.timestamp <= edit.timestamp) {
        fields[name] = value;
        lastEdits[name] = edit;
      } else if (lastEdit.origin === edit.origin) {
        throw new Error(
          `An edit of field=${name} in recordId=${recordId} lost to an earlier edit from the same device`,
        );
      }
    }
  }

  private getRecord(recordId: string): ModelRecord {
    const record = this.records.get(recordId);
    if (!record) throw new Error(`recordId=${recordId} is not in the model`);
    return record;
  }
}
