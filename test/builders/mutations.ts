import { randomUUID } from "node:crypto";

import type { Mutation, MutationInput } from "../../src/types/api";
import { getTimestamp } from "../clock";

export function buildMutation(input: MutationInput): Mutation {
  return { ...input, id: randomUUID(), updatedAt: getTimestamp() };
}
