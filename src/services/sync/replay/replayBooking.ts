import type { Booking, Job, MutationOf } from "../../../types/api";
import { type Author, createCommonFields } from "./recordFields";
import { replayJob } from "./replayJob";

export function replayBooking(
  booking: Booking | null,
  mutation: MutationOf<"booking">,
  author: Author,
): Booking | null {
  switch (mutation.type) {
    case "booking.create":
    case "booking.detach":
      return (
        booking ?? {
          ...createCommonFields(mutation, author),
          recurrenceRule: null,
          seriesId: null,
          originalDate: null,
          jobId: null,
          reminderSentAt: null,
          ...mutation.fields,
        }
      );
    case "booking.update":
    case "booking.linkJob":
      return booking && { ...booking, ...mutation.fields };
    case "booking.delete":
      return booking && { ...booking, deletedAt: mutation.updatedAt };
    case "booking.restore":
      return booking && { ...booking, deletedAt: null };
  }
}

export function replayBookingJob(
  job: Job | null,
  mutation: MutationOf<"bookingJob">,
  author: Author,
): Job | null {
  return replayJob(job, { ...mutation, type: "job.create" }, author);
}
