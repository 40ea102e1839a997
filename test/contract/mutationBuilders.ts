import { randomUUID } from "node:crypto";

import { addMinutes } from "../../src/domain/labour";
import type { Mutation, MutationInput } from "../../src/types/api";
import { buildMutation } from "../builders/mutations";
import { getTimestamp, MINUTE_MS } from "../clock";

export function buildCreateCustomer(): Mutation {
  const fields = {
    name: "Priya Shah",
    phone: null,
    email: null,
    address: null,
  };
  return buildMutation({
    type: "customer.create",
    recordId: randomUUID(),
    fields,
  });
}

export function buildRenameCustomer(recordId: string, name: string): Mutation {
  return buildMutation({ type: "customer.update", recordId, fields: { name } });
}

/** Builds mutations that create and then change each kind of record on a job card. */
export function buildJobCardMutations(jobId: string): Mutation[] {
  const createCustomer = buildCreateCustomer();
  const customerId = createCustomer.recordId;
  const vehicleId = randomUUID();
  const lineId = randomUUID();
  const timerId = randomUUID();
  const noteId = randomUUID();
  const startedAt = getTimestamp(-10 * MINUTE_MS);
  const inputs: MutationInput[] = [
    {
      type: "vehicle.create",
      recordId: vehicleId,
      fields: {
        customerId,
        registration: "AB12CD",
        make: null,
        model: null,
        year: null,
        odometer: null,
      },
    },
    {
      type: "job.create",
      recordId: jobId,
      fields: {
        customerId,
        vehicleId,
        description: "Service",
        assignedMemberId: null,
        odometer: null,
      },
    },
    {
      type: "partLine.create",
      recordId: lineId,
      fields: {
        jobId,
        description: "Oil",
        partNo: null,
        qty: "4.5",
        unitPrice: null,
      },
    },
    {
      type: "partLine.update",
      recordId: lineId,
      fields: { unitPrice: "12.25" },
    },
    {
      type: "labourEntry.start",
      recordId: timerId,
      fields: { jobId, startedAt },
    },
    {
      type: "labourEntry.stop",
      recordId: timerId,
      fields: { endedAt: addMinutes(startedAt, 10) },
    },
    { type: "note.create", recordId: noteId, fields: { jobId, body: "Leaks" } },
    { type: "note.delete", recordId: noteId },
    { type: "job.complete", recordId: jobId },
  ];
  return [createCustomer, ...inputs.map(buildMutation)];
}
