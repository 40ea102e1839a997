import type { ActivityEntry, Member } from "../types/api";
import type { Formatters } from "./createFormatters";
import { formatDuration, getFirstName } from "./formatText";

const FIXED_DESCRIPTIONS: Record<string, string> = {
  "job.complete": "Marked the job complete",
  "job.create": "Created the job",
  "job.update": "Edited the job’s details",
  "labourEntry.delete": "Deleted a labour entry",
  "labourEntry.restore": "Restored a labour entry",
  "labourEntry.start": "Started a timer",
  "labourEntry.update": "Edited a labour entry",
  "note.create": "Added a note",
  "note.delete": "Deleted a note",
  "note.restore": "Restored a note",
  "note.update": "Edited a note",
  "photo.create": "Added a photo",
  "photo.delete": "Deleted a photo",
  "photo.restore": "Restored a photo",
};

/** Describes a change in the past tense. An `action` from a newer server gets general text. */
export function describeActivity(
  { action, details }: ActivityEntry,
  members: readonly Member[],
  {
    formatMoney,
    formatNumber,
  }: Pick<Formatters, "formatMoney" | "formatNumber">,
): string {
  const { description, invoiceNo, runNo, unitPrice } = details;
  const partLine = `${formatNumber(details.qty ?? 0)}× ${description}`;
  const duration = formatDuration(details.minutes ?? 0);
  switch (action) {
    case "dynoRun.create":
      return `Logged dyno run ${runNo}`;
    case "dynoRun.delete":
      return `Deleted dyno run ${runNo}`;
    case "dynoRun.restore":
      return `Restored dyno run ${runNo}`;
    case "dynoRun.update":
      return `Edited dyno run ${runNo}`;
    case "job.assign": {
      const assignee = members.find(
        ({ id }) => id === details.assignedMemberId,
      );
      return assignee
        ? `Assigned the job to ${getFirstName(assignee.name)}`
        : "Unassigned the job";
    }
    case "job.invoice":
      return `Invoiced the job as ${invoiceNo}`;
    case "job.reopen":
      return invoiceNo ? `Reopened invoice ${invoiceNo}` : "Reopened the job";
    case "labourEntry.create":
      return `Added ${duration} of labour`;
    case "labourEntry.stop":
      return `Stopped a timer after ${duration}`;
    case "partLine.create":
      return `Added ${partLine}`;
    case "partLine.delete":
      return `Deleted ${partLine}`;
    case "partLine.price":
      return unitPrice
        ? `Priced ${description} at ${formatMoney(unitPrice)}`
        : `Removed the price of ${description}`;
    case "partLine.restore":
      return `Restored ${partLine}`;
    case "partLine.update":
      return `Edited ${partLine}`;
    default:
      return FIXED_DESCRIPTIONS[action] ?? "Changed the job card";
  }
}
