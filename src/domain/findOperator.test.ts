import { buildMember } from "../../test/builders/members";
import vectors from "../../test/vectors/operator.json";
import type { Member } from "../types/api";
import { findOperator } from "./planLimits";

test.each(vectors)("operator: $name", ({ input, expected }) => {
  const members = input.map((fields) => buildMember(fields as Partial<Member>));

  expect(findOperator(members)?.id ?? null).toBe(expected);
});
