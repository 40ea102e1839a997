import type { Job, MutationOf } from "../../../types/api";
import { type Author, createCommonFields } from "./recordFields";

export function replayJob(
  job: Job | null,
  mutation: MutationOf<"job">,
  author: Author,
): Job | null {
  switch (mutation.type) {
    case "job.create":
      return (
        job ?? {
          ...createCommonFields(mutation, author),
          ...mutation.fields,
          status: "open",
          completedAt: null,
          invoiceNo: null,
          invoicedAt: null,
          lockedTotals: null,
          version: 0,
        }
      );
    case "job.update":
      return job && { ...job, ...mutation.fields };
    case "job.complete":
      return job?.status === "open"
        ? { ...job, status: "complete", completedAt: mutation.updatedAt }
        : job;
    case "job.reopen":
      return job?.status === "complete"
        ? { ...job, status: "open", completedAt: null }
        : job;
    case "job.delete":
      return job && { ...job, deletedAt: mutation.updatedAt };
  }
}
