import type { Mutation, PartLine, SyncedRecord } from "../types/api";
import type { Formatters } from "./createFormatters";
import { describeBookingMutation } from "./describeBookingMutation";
import { formatDuration, formatVehicleName, joinDetails } from "./formatText";

function describePartLine(
  line: Partial<PartLine>,
  formatters: Formatters,
): string {
  const name = [
    line.qty && `${formatters.formatNumber(line.qty)}×`,
    line.description,
  ]
    .filter(Boolean)
    .join(" ");
  return joinDetails(
    name,
    line.partNo,
    line.unitPrice && formatters.formatMoney(line.unitPrice),
  );
}

/** Describes a mutation's content in enough detail for its user to enter it again. */
export function describeMutation(
  mutation: Mutation,
  record: SyncedRecord | null,
  formatters: Formatters,
): string {
  const partLine = record && "qty" in record ? record : {};
  switch (mutation.type) {
    case "shop.update":
      return `Shop settings: ${joinDetails(...Object.values(mutation.fields).map((value) => String(value ?? "")))}`;
    case "booking.create":
    case "booking.delete":
    case "booking.detach":
    case "booking.linkJob":
    case "booking.restore":
    case "booking.update":
      return describeBookingMutation(mutation, record, formatters);
    case "customer.create":
    case "customer.update": {
      const { name, phone, email, address } = mutation.fields;
      return `Customer: ${joinDetails(name, phone, email, address) || "details changed"}`;
    }
    case "vehicle.create":
    case "vehicle.update":
      return `Vehicle: ${joinDetails(mutation.fields.registration, formatVehicleName(mutation.fields)) || "details changed"}`;
    case "bookingJob.create":
    case "job.create":
    case "job.update": {
      const { description, odometer } = mutation.fields;
      const reading =
        typeof odometer === "number" && formatters.formatDistance(odometer);
      return `Job: ${joinDetails(description, reading) || "details changed"}`;
    }
    case "job.complete":
      return "Mark the job complete";
    case "job.reopen":
      return "Reopen the job";
    case "job.delete":
      return "Delete the job";
    case "partLine.create":
    case "partLine.update":
      return `Part: ${describePartLine({ ...partLine, ...mutation.fields }, formatters)}`;
    case "partLine.delete":
      return `Delete part: ${describePartLine(partLine, formatters)}`;
    case "partLine.restore":
      return `Restore part: ${describePartLine(partLine, formatters)}`;
    case "labourEntry.create":
    case "labourEntry.update": {
      const { minutes, note } = mutation.fields;
      return `Labour: ${joinDetails(minutes !== undefined && formatDuration(minutes), note) || "note removed"}`;
    }
    case "labourEntry.start":
      return `Timer started: ${formatters.formatDayAndTime(mutation.fields.startedAt)}`;
    case "labourEntry.stop":
      return `Timer stopped: ${formatters.formatDayAndTime(mutation.fields.endedAt)}`;
    case "labourEntry.delete":
      return "Delete labour";
    case "labourEntry.restore":
      return "Restore labour";
    case "dynoRun.create":
    case "dynoRun.update": {
      const { peakPowerKw, peakTorqueNm, atRpm, note } = mutation.fields;
      const details = joinDetails(
        peakPowerKw && formatters.formatPower(peakPowerKw),
        peakTorqueNm && formatters.formatTorque(peakTorqueNm),
        typeof atRpm === "number" && `${formatters.formatNumber(atRpm)} rpm`,
        note,
      );
      return `Dyno run: ${details || "details changed"}`;
    }
    case "dynoRun.delete":
      return "Delete a dyno run";
    case "dynoRun.restore":
      return "Restore a dyno run";
    case "note.create":
    case "note.update":
      return `Note: ${mutation.fields.body}`;
    case "note.delete":
      return "Delete a note";
    case "note.restore":
      return "Restore a note";
    case "photo.create":
      return `Photo: ${formatters.formatDayAndTime(mutation.fields.takenAt)}`;
    case "photo.delete":
      return "Delete a photo";
    case "photo.restore":
      return "Restore a photo";
    case "smsMessage.create":
      return `Text to ${mutation.fields.customerPhone}: ${mutation.fields.body}`;
    case "smsMessage.markRead":
      return "Mark a text read";
    case "smsMessage.retry":
      return "Retry a text";
  }
}
